import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Network } from '../types';

/** Ignores `isInternetReachable`, because the server may be on a network without internet access. */
function isOnline({ isConnected }: NetworkState) {
  return isConnected !== false;
}

export const network: Network = {
  subscribe(listener) {
    // Incremented to discard a read that an event or the unsubscription has superseded.
    let revision = 0;

    async function readState() {
      const readRevision = revision;
      const state = await getNetworkStateAsync().catch(() => ({}));
      if (readRevision === revision) listener(isOnline(state));
    }

    const networkSubscription = addNetworkStateListener((state) => {
      revision += 1;
      listener(isOnline(state));
    });
    // A suspended app can miss network events.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readState();
    });
    void readState();

    return () => {
      revision += 1;
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
