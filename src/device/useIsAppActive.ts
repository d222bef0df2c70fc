import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The `unknown` state at launch counts as active. */
function isAppActive() {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** False in the background, and on iOS also in the app switcher and under system dialogs. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
