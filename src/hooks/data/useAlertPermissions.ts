import { useStore } from 'zustand';
import { useServices } from '../../contexts';

/** `permissions` is undefined until first read, and is read again on each foreground. */
export function useAlertPermissions() {
  const { store, actions } = useServices().alertPermissions;
  const permissions = useStore(store, state => state.permissions);
  return { permissions, ...actions };
}
