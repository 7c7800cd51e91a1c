import { useStore } from 'zustand';
import { useServices } from '../../contexts';

/** Returns the item that a notification press or a deep link asks to open. */
export function useRequestedItem() {
  const { store, clearRequestedItem } = useServices().requestedItem;
  const requestedItemId = useStore(store, state => state.itemId);
  return { requestedItemId, clearRequestedItem };
}
