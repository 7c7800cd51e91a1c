import { createStore } from 'zustand';
import type { TokenStore } from '../adapters';

export type Credentials = ReturnType<typeof createCredentials>;

/** The session token, and the signal that aborts a session's requests when it ends. */
export function createCredentials(tokenStore: TokenStore) {
  // Undefined until the keychain has been read, so that a failed read is repeated.
  let token: string | null | undefined;
  let abortController = new AbortController();
  const store = createStore(() => ({ isTokenUnreadable: false }));

  async function readStoredToken(): Promise<string | null> {
    try {
      const storedToken = await tokenStore.readToken();
      store.setState({ isTokenUnreadable: false });
      return storedToken;
    } catch (error) {
      store.setState({ isTokenUnreadable: token === undefined });
      throw error;
    }
  }

  async function loadToken(): Promise<string | null> {
    if (token === undefined) {
      const storedToken = await readStoredToken();
      // A sign-out during the read takes precedence.
      token = token === undefined ? storedToken : token;
    }
    return token;
  }

  function replaceToken(newToken: string | null): void {
    token = newToken;
    store.setState({ isTokenUnreadable: false });
    abortController.abort();
    abortController = new AbortController();
  }

  async function saveToken(newToken: string): Promise<void> {
    await tokenStore.writeToken(newToken);
    replaceToken(newToken);
  }

  async function clearToken(): Promise<void> {
    replaceToken(null);
    await tokenStore.clearToken();
  }

  function getSessionSignal(): AbortSignal {
    return abortController.signal;
  }

  return { store, loadToken, saveToken, clearToken, getSessionSignal };
}
