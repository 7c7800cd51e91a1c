import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/adapters';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo polls a Google address by default. The app's own requests show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity: listener =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
