import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import type { SessionStatus } from '../../services';

export function useSessionStatus(): SessionStatus {
  const { sessionState } = useServices();
  return useStore(sessionState.statusStore, state => state.status);
}
