import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate } from '../domain/dates';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  // Timers stop in the background, where the app can stay for days.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's date as yyyy-MM-dd. A change re-renders, which updates labels such as "Today". */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(Date.now()));
}
