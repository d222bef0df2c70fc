import { useEffect } from 'react';

import { useDevice } from './DeviceContext';

/**
 * Blocks screenshots and recordings while `isActive`. The protection stays on in the background,
 * where it also hides the thumbnail in Android's app switcher.
 */
export function useScreenProtection(isActive: boolean): void {
  const { screenProtection } = useDevice();
  useEffect(
    () => (isActive ? screenProtection.acquire() : undefined),
    [isActive, screenProtection],
  );
}
