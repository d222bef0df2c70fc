import { type PermissionResponse, PermissionStatus as ExpoStatus } from 'expo';

import type { PermissionStatus } from '../types';

/** What Expo's modules return for each of the app's permission statuses. */
export const PERMISSION_RESPONSES: Record<PermissionStatus, PermissionResponse> = {
  undetermined: {
    status: ExpoStatus.UNDETERMINED,
    granted: false,
    canAskAgain: true,
    expires: 'never',
  },
  granted: { status: ExpoStatus.GRANTED, granted: true, canAskAgain: true, expires: 'never' },
  denied: { status: ExpoStatus.DENIED, granted: false, canAskAgain: true, expires: 'never' },
  blocked: { status: ExpoStatus.DENIED, granted: false, canAskAgain: false, expires: 'never' },
};
