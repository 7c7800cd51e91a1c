import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import type { RegionalSettings } from '../../types';

export function useRegionalSettings(): RegionalSettings {
  return useStore(useServices().regionalSettings.store);
}
