import { useStore } from 'zustand';
import { useServices } from '../../contexts';

export interface ConnectionStatus {
  isOffline: boolean;
  pendingEditCount: number;
}

export function useConnectionStatus(): ConnectionStatus {
  const { connectionStore, editQueue } = useServices();
  return {
    isOffline: useStore(connectionStore, state => state.isOffline),
    pendingEditCount: useStore(editQueue.store, state => state.edits.length),
  };
}
