import type { ApiSchemas } from '../../types';
import { coalesceCalls } from '../../utils';
import { ApiError, type Api, type Credentials } from '../api';
import type { ServerCache } from '../cache';
import type { ErrorReporter, ServerClock } from '../runtime';
import type { Persistence } from '../storage';
import type { SessionState } from './sessionState';
import type { SignOutQueue } from './signOutQueue';

interface Dependencies {
  api: Api;
  cache: ServerCache;
  clock: ServerClock;
  credentials: Credentials;
  persistence: Persistence;
  reportError: ErrorReporter;
  sessionState: SessionState;
  signOutQueue: SignOutQueue;
  clearDeviceState: () => Promise<void>;
}

export function createSession({
  api,
  cache,
  clock,
  credentials,
  persistence,
  reportError,
  sessionState: { statusStore, signInStore },
  signOutQueue,
  clearDeviceState,
}: Dependencies) {
  let cleanup: Promise<unknown> = Promise.resolve();

  /** Removes everything of the user from this phone. Needs no network and never rejects. */
  async function endSession(): Promise<void> {
    statusStore.setState({ status: 'signedOut' });
    const steps = [
      credentials.clearToken(),
      persistence.resetUserStores(),
      cache.clearCache(),
      clearDeviceState(),
    ];
    cleanup = Promise.all(steps.map(step => step.catch(reportError)));
    await cleanup;
  }

  /** Ends the session on this phone at once, and on the server when that is reachable. */
  async function signOut(): Promise<void> {
    await signOutQueue.enqueueCurrentToken().catch(reportError);
    await endSession();
    signOutQueue.flushQueue();
  }

  async function startSession({
    token,
  }: ApiSchemas['TokenResponse']): Promise<void> {
    await cleanup;
    await credentials.saveToken(token);
    await signInStore.setState({ signInTimeMs: clock.getCurrentTimeMs() });
    statusStore.setState({ status: 'signedIn' });
  }

  /** False when the keychain cannot be read, as on a locked phone. */
  function isTokenMissing(): Promise<boolean> {
    return credentials.loadToken().then(
      token => token === null,
      () => false,
    );
  }

  async function loadStoredSession(): Promise<void> {
    await persistence.restoreStores();
    // The iOS keychain survives a reinstall, so a token without a sign-in time is signed out.
    if (
      signInStore.getState().signInTimeMs === null ||
      (await isTokenMissing())
    ) {
      await signOut();
      return;
    }
    await cache.restoreCache();
    statusStore.setState({ status: 'signedIn' });
  }

  /** While storage is unreadable the status stays 'loading', and the next call tries again. */
  const restoreSession = coalesceCalls(async () => {
    if (statusStore.getState().status === 'loading') {
      await loadStoredSession().catch(reportError);
    }
  });

  async function deleteAccount(): Promise<void> {
    try {
      await api.account.deleteAccount();
      await endSession();
    } catch (error) {
      // The deletion closes the updates socket, which can end the session before the response.
      if (!(error instanceof ApiError && error.code === 'session_ended')) {
        throw error;
      }
    }
  }

  return {
    signUp: (request: ApiSchemas['SignUpRequest']) =>
      api.auth.signUp(request).then(startSession),
    signIn: (request: ApiSchemas['SignInRequest']) =>
      api.auth.signIn(request).then(startSession),
    resetPassword: (request: ApiSchemas['ResetPasswordRequest']) =>
      api.auth.resetPassword(request).then(startSession),
    signOut,
    deleteAccount,
    restoreSession,
    endSession,
  };
}
