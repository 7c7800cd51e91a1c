import { useStore } from 'zustand';
import { useServices } from '../../contexts';

export interface ConnectionStatus {
  isOffline: boolean;
  isTokenUnreadable: boolean;
  pendingEditCount: number;
}

export function useConnectionStatus(): ConnectionStatus {
  const { connectionStore, credentials, editQueue } = useServices();
  return {
    isOffline: useStore(connectionStore, state => state.isOffline),
    isTokenUnreadable: useStore(
      credentials.store,
      state => state.isTokenUnreadable,
    ),
    pendingEditCount: useStore(editQueue.store, state => state.edits.length),
  };
}
