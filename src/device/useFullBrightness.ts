import { useEffect } from 'react';

import { useDevice } from './DeviceContext';
import { useIsAppActive } from './useIsAppActive';

/**
 * Keeps the display at full brightness while `isActive` and the app is in the foreground.
 * Brightness on iOS is system-wide, so it is restored as soon as the app becomes inactive.
 */
export function useFullBrightness(isActive: boolean): void {
  const { fullBrightness } = useDevice();
  const isEnabled = useIsAppActive() && isActive;
  useEffect(() => (isEnabled ? fullBrightness.acquire() : undefined), [isEnabled, fullBrightness]);
}
