import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import type { LinkingState } from '../../services';

export function useLinkingState(): LinkingState {
  return useStore(useServices().marketplace.store);
}
