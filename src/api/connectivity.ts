import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '../device/types';
import { isConnectionError, toApiError } from './ApiError';
import { http } from './http';

const PROBE_INTERVAL_MS = 2_000;

/** Sets the online state from whether `GET /health` reaches the server. */
async function probeServer(): Promise<void> {
  const isReachable = await http.get('/health').then(
    () => true,
    (error: unknown) => !isConnectionError(toApiError(error)),
  );
  // A failed probe changes nothing, because a later request may have succeeded meanwhile.
  if (isReachable) onlineManager.setOnline(true);
}

/**
 * Connects React Query to the app state and the network. While offline and in the foreground it
 * probes the server, so the app recovers without user action. Returns the function that stops it.
 */
export function monitorConnectivity(network: Network): () => void {
  let isDeviceConnected = true;
  let isProbing = false;

  async function probeIfOffline() {
    if (onlineManager.isOnline() || !isDeviceConnected || !focusManager.isFocused()) return;
    if (isProbing) return;
    isProbing = true;
    await probeServer();
    isProbing = false;
  }

  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  const probeTimer = setInterval(() => void probeIfOffline(), PROBE_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    void probeIfOffline();
  });
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    isDeviceConnected = isConnected;
    if (isConnected) void probeIfOffline();
    else onlineManager.setOnline(false);
  });

  return () => {
    clearInterval(probeTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}
