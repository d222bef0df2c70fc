import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Re-renders once a second until `deadlineMs`. */
export function useSecondsLeft(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(Math.ceil((deadlineMs - Date.now()) / 1000), 0),
  );
}

/** Re-renders once, at `deadlineMs`. */
export function useHasPassed(deadlineMs: number): boolean {
  const subscribe = useCallback(
    (onDeadline: () => void) => {
      // A timer can fire a moment early.
      const timer = setTimeout(onDeadline, deadlineMs - Date.now() + TICK_INTERVAL_MS);
      return () => clearTimeout(timer);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribe, () => deadlineMs <= Date.now());
}
