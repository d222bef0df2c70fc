import { useIsFocused } from '@react-navigation/native';

import { useIsOnline } from './useIsOnline';

/**
 * A `refetchInterval` that is on only while the screen is focused and the app is online. React
 * Query's focus manager pauses it while the app is not active.
 */
export function usePollingInterval(intervalMs: number): number | false {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return isFocused && isOnline ? intervalMs : false;
}
