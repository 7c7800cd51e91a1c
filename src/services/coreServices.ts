import type { Adapters } from './adapters';
import { createApi, createCredentials, createHttpClient } from './api';
import { createServerCache } from './cache';
import { createRegionalSettingsTracker } from './device';
import {
  createConnectionStore,
  createErrorReporter,
  createForegroundStore,
  createServerClock,
  createUserNotices,
} from './runtime';
import { createSessionState } from './session';
import { createPersistence } from './storage';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

/** Creates the state, clock, API client and cache that the other services share. */
export function createCoreServices(
  adapters: Adapters,
  onSessionInvalid: () => void,
) {
  const reportError = createErrorReporter(adapters.crashReporter);
  const persistence = createPersistence(reportError);
  const clock = createServerClock(persistence);
  const connectionStore = createConnectionStore(adapters.networkMonitor);
  const credentials = createCredentials(adapters.tokenStore);
  const api = createApi(
    createHttpClient({
      apiUrl: adapters.config.apiUrl,
      clock,
      connectionStore,
      credentials,
      reportError,
      onSessionInvalid,
    }),
  );

  return {
    adapters,
    api,
    cache: createServerCache(api, reportError),
    clock,
    connectionStore,
    credentials,
    foregroundStore: createForegroundStore(),
    // The server stores no times while quiet hours are off.
    lastQuietHoursStore: persistence.createUserStore(
      'lastQuietHours',
      DEFAULT_QUIET_HOURS,
    ),
    notices: createUserNotices(persistence),
    persistence,
    regionalSettings: createRegionalSettingsTracker(
      adapters.regionalSettingsReader,
      api,
    ),
    reportError,
    sessionState: createSessionState(persistence),
  };
}
