import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/query-persist-client-core';
import { matchQuery, QueryClient, type Query } from '@tanstack/react-query';
import type { Api } from '../api';
import type { ErrorReporter } from '../runtime';
import { chunkedStorage } from '../storage';
import { createQueries } from './queries';

// Increment this when a cached response changes incompatibly. An older cache is then refetched.
const FORMAT_VERSION = '1';

// TanStack's AsyncStorage persister throttles with timers, which stop in a background process.
function createPersister(storageKey: string): Persister {
  return {
    persistClient: client =>
      chunkedStorage.setItem(storageKey, JSON.stringify(client)),
    async restoreClient() {
      const storedJson = await chunkedStorage.getItem(storageKey);
      return storedJson ? JSON.parse(storedJson) : undefined;
    },
    removeClient: () => chunkedStorage.removeItem(storageKey),
  };
}

const mainPersister = createPersister('queryCache');
const schedulePersister = createPersister('scheduleCache');

export type ServerCache = ReturnType<typeof createServerCache>;

/** The server's data on this phone: in memory for the screens, and stored with no expiry. */
export function createServerCache(api: Api, reportError: ErrorReporter) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Hooks only observe: a fetch of their own could race with an edit.
        enabled: false,
        gcTime: Infinity,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
      },
    },
  });
  const queries = createQueries(api);
  const persistOptions = { queryClient, buster: FORMAT_VERSION };

  function isScheduleQuery(query: Query): boolean {
    return matchQuery({ queryKey: queries.localSchedule.queryKey }, query);
  }

  function restoreQueries(persister: Persister): Promise<void> {
    return persistQueryClientRestore({
      ...persistOptions,
      persister,
      maxAge: Infinity,
    }).catch(reportError);
  }

  function saveQueries(
    persister: Persister,
    isIncluded: (query: Query) => boolean,
  ): Promise<void> {
    return persistQueryClientSave({
      ...persistOptions,
      persister,
      // The default omits a query whose last fetch failed, which is every query when offline.
      dehydrateOptions: {
        shouldDehydrateQuery: query =>
          isIncluded(query) && query.state.data !== undefined,
      },
    }).catch(reportError);
  }

  /** An unreadable cache is discarded. */
  async function restoreCache(): Promise<void> {
    await Promise.all([
      restoreQueries(mainPersister),
      restoreQueries(schedulePersister),
    ]);
  }

  /** Saves the local schedule without the watchlist, which can take megabytes. */
  function saveSchedule(): Promise<void> {
    return saveQueries(schedulePersister, isScheduleQuery);
  }

  async function saveCache(): Promise<void> {
    await Promise.all([
      saveSchedule(),
      saveQueries(mainPersister, query => !isScheduleQuery(query)),
    ]);
  }

  async function clearCache(): Promise<void> {
    queryClient.clear();
    await Promise.all([
      mainPersister.removeClient(),
      schedulePersister.removeClient(),
    ]);
  }

  return {
    queryClient,
    queries,
    restoreCache,
    saveSchedule,
    saveCache,
    clearCache,
  };
}
