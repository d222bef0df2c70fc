import { useEffect, useRef, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import type { PermissionStatus } from '../../device/types';

/**
 * Reads the permission whenever `isVisible` becomes true, which includes a return from Settings,
 * and prompts once if it is undetermined. `status` is `null` until the first answer.
 */
export function useCameraPermission(isVisible: boolean) {
  const { scanner } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  // The system prompt makes the app inactive, so without this its dismissal would reopen it.
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    async function resolveStatus() {
      const currentStatus = await scanner.getPermission();
      if (currentStatus !== 'undetermined' || hasPromptedRef.current) return currentStatus;
      hasPromptedRef.current = true;
      return scanner.requestPermission();
    }
    if (isVisible) void resolveStatus().then(setStatus);
  }, [isVisible, scanner]);

  return { status, requestPermission: () => scanner.requestPermission().then(setStatus) };
}
