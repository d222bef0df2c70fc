import { waitFor } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { mockAppState } from '../testing/appState';
import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: jest.fn(),
}));

function subscribeToNetwork(initialState: object) {
  const setAppState = mockAppState();
  const listener = jest.fn();
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  network.subscribe(listener);
  return { listener, setAppState };
}

test('reports a connected network without internet access as online', async () => {
  const { listener } = subscribeToNetwork({ isConnected: true, isInternetReachable: false });

  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
});

test('discards the initial state when an event arrives first', async () => {
  const { listener } = subscribeToNetwork({ isConnected: true });

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reads the state again when the app returns to the foreground', async () => {
  const { listener, setAppState } = subscribeToNetwork({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  setAppState('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});
