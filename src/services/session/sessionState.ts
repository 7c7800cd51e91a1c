import { createStore } from 'zustand';
import type { Persistence } from '../storage';

export type SessionStatus = 'loading' | 'signedOut' | 'signedIn';

export type SessionState = ReturnType<typeof createSessionState>;

export function createSessionState(persistence: Persistence) {
  const statusStore = createStore<{ status: SessionStatus }>(() => ({
    status: 'loading',
  }));
  const signInStore = persistence.createUserStore<{
    /** Server time; null while signed out. */
    signInTimeMs: number | null;
  }>('session', { signInTimeMs: null });

  function isSignedIn(): boolean {
    return statusStore.getState().status === 'signedIn';
  }

  return { statusStore, signInStore, isSignedIn };
}
