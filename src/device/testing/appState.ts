import { AppState, type AppStateStatus } from 'react-native';

/** Replaces `AppState` with an active one, and returns the function that changes its state. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}
