import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { Api } from '../api';
import type { ErrorReporter } from '../runtime';
import { chunkedStorage } from '../storage';
import { createQueries } from './queries';

// Increment this when a cached response changes incompatibly. An older cache is then refetched.
const FORMAT_VERSION = '1';
const STORAGE_KEY = 'queryCache';

// TanStack's AsyncStorage persister throttles with timers, which stop in a background process.
const persister: Persister = {
  persistClient: client =>
    chunkedStorage.setItem(STORAGE_KEY, JSON.stringify(client)),
  async restoreClient() {
    const storedJson = await chunkedStorage.getItem(STORAGE_KEY);
    return storedJson ? JSON.parse(storedJson) : undefined;
  },
  removeClient: () => chunkedStorage.removeItem(STORAGE_KEY),
};

export type ServerCache = ReturnType<typeof createServerCache>;

/** The server's data on this phone: in memory for the screens, and stored with no expiry. */
export function createServerCache(api: Api, reportError: ErrorReporter) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Hooks only observe: a fetch of their own could overtake an edit.
        enabled: false,
        gcTime: Infinity,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
      },
    },
  });
  const persistOptions = { queryClient, persister, buster: FORMAT_VERSION };

  /** An unreadable cache is discarded. */
  function restoreCache(): Promise<void> {
    return persistQueryClientRestore({
      ...persistOptions,
      maxAge: Infinity,
    }).catch(reportError);
  }

  function saveCache(): Promise<void> {
    return persistQueryClientSave({
      ...persistOptions,
      // The default omits a query whose last fetch failed, which is every query when offline.
      dehydrateOptions: {
        shouldDehydrateQuery: query => query.state.data !== undefined,
      },
    }).catch(reportError);
  }

  async function clearCache(): Promise<void> {
    queryClient.clear();
    await persister.removeClient();
  }

  return {
    queryClient,
    queries: createQueries(api),
    restoreCache,
    saveCache,
    clearCache,
  };
}
