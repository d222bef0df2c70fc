import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../api/ApiError';
import { useDevice } from '../device/DeviceContext';

const VISIBILITY_MS = { success: 3_000, error: 6_000 };

/** Reports an outcome with a toast, a haptic and a screen reader announcement. */
export function useFeedback() {
  const device = useDevice();

  return useMemo(() => {
    function showToast(type: 'success' | 'error', message: string) {
      Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
      AccessibilityInfo.announceForAccessibility(message);
      device.playHaptic(type);
    }

    return {
      showSuccess: (message: string) => showToast('success', message),
      /** Takes a translated message or a caught error. */
      showError: (error: unknown) =>
        showToast('error', typeof error === 'string' ? error : getErrorMessage(error)),
    };
  }, [device]);
}
