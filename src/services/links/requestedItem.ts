import { createStore } from 'zustand';
import type { SessionState } from '../session';

/** The item that a notification press or a deep link asks to open, until navigation opens it. */
export function createRequestedItem(sessionState: SessionState) {
  const store = createStore<{ itemId: string | null }>(() => ({
    itemId: null,
  }));

  function requestItem(itemId: string | null): void {
    if (itemId !== null) {
      store.setState({ itemId });
    }
  }

  function clearRequestedItem(): void {
    store.setState({ itemId: null });
  }

  sessionState.statusStore.subscribe(clearRequestedItem);

  return { store, requestItem, clearRequestedItem };
}
