import { createStore } from 'zustand';
import type { NetworkMonitor } from '../adapters';

export type ConnectionStore = ReturnType<typeof createConnectionStore>;

/** `isOffline` follows the latest evidence: a connectivity change or the outcome of a request. */
export function createConnectionStore(networkMonitor: NetworkMonitor) {
  const store = createStore(() => ({ isOffline: false }));
  networkMonitor.subscribeToConnectivity(isConnected =>
    store.setState({ isOffline: !isConnected }),
  );
  return store;
}
