import { coalesceCalls, createMutex } from '../../utils';
import type { Adapters } from '../adapters';
import {
  ApiError,
  isInvalidSessionError,
  type Api,
  type Credentials,
} from '../api';
import {
  createBackoff,
  type ErrorReporter,
  type ForegroundStore,
} from '../runtime';

interface Dependencies {
  adapters: Adapters;
  api: Api;
  credentials: Credentials;
  foregroundStore: ForegroundStore;
  reportError: ErrorReporter;
}

export type SignOutQueue = ReturnType<typeof createSignOutQueue>;

/**
 * The sign-outs that have not reached the server, which pushes to this phone until they do.
 * Their tokens stay in the keychain and serve no other request.
 */
export function createSignOutQueue({
  adapters: { tokenStore },
  api,
  credentials,
  foregroundStore,
  reportError,
}: Dependencies) {
  const mutex = createMutex();
  /** Never rejects. In the foreground, a request that failed is retried with backoff. */
  const flushQueue = coalesceCalls(() => sendSignOuts().catch(handleError));
  const backoff = createBackoff(flushQueue);

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return mutex.runExclusive(async () => {
      const tokens = await tokenStore.readSignedOutTokens();
      await tokenStore.writeSignedOutTokens(update(tokens));
    });
  }

  async function enqueueCurrentToken(): Promise<void> {
    const token = await credentials.loadToken();
    if (token !== null) {
      await updateTokens(tokens => [...tokens, token]);
    }
  }

  async function sendSignOut(token: string): Promise<void> {
    try {
      await api.auth.signOut(token);
    } catch (error) {
      if (!isInvalidSessionError(error)) {
        throw error;
      }
    }
  }

  async function sendSignOuts(): Promise<void> {
    for (const token of await tokenStore.readSignedOutTokens()) {
      await sendSignOut(token);
      await updateTokens(tokens =>
        tokens.filter(queuedToken => queuedToken !== token),
      );
    }
    backoff.cancelRetry();
  }

  function handleError(error: unknown): void {
    if (!(error instanceof ApiError)) {
      reportError(error);
    } else if (foregroundStore.getState().isForeground) {
      backoff.scheduleRetry(error.retryAfterMs ?? 0);
    }
  }

  return { enqueueCurrentToken, flushQueue };
}
