import { createStore } from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';
import { chunkedStorage } from './chunkedStorage';

// Increment this, and give `persist` a `migrate` function, when a store's shape changes.
const FORMAT_VERSION = 1;

export type Persistence = ReturnType<typeof createPersistence>;

/** Creates the stores that survive a restart, and restores or resets them together. */
export function createPersistence(reportError: (error: unknown) => void) {
  const restoreFunctions: (() => Promise<void>)[] = [];
  const resetFunctions: (() => unknown)[] = [];
  const stateStorage: StateStorage = {
    ...chunkedStorage,
    setItem: (name, value) =>
      chunkedStorage.setItem(name, value).catch(reportError),
  };

  function createPersistedStore<State>(name: string, initialState: State) {
    let hydrationError: unknown;
    const store = createStore<State>()(
      persist(() => initialState, {
        name,
        version: FORMAT_VERSION,
        storage: createJSONStorage(() => stateStorage),
        skipHydration: true,
        onRehydrateStorage: () => (_state, error) => {
          hydrationError = error;
        },
      }),
    );
    restoreFunctions.push(async () => {
      await store.persist.rehydrate();
      // A failed read can succeed later, whereas malformed JSON would block every start.
      if (hydrationError instanceof SyntaxError) {
        reportError(hydrationError);
      } else if (hydrationError) {
        throw hydrationError;
      }
    });
    return store;
  }

  /** Creates a persisted store that `resetUserStores` returns to `initialState`. */
  function createUserStore<State>(name: string, initialState: State) {
    const store = createPersistedStore(name, initialState);
    resetFunctions.push(() => store.setState(initialState, true));
    return store;
  }

  async function restoreStores(): Promise<void> {
    await Promise.all(restoreFunctions.map(restoreStore => restoreStore()));
  }

  async function resetUserStores(): Promise<void> {
    await Promise.all(resetFunctions.map(resetStore => resetStore()));
  }

  return {
    createPersistedStore,
    createUserStore,
    restoreStores,
    resetUserStores,
  };
}
