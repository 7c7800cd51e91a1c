import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { Api } from '../api';
import type { ErrorReporter } from '../runtime';
import { chunkedStorage } from '../storage';
import { createQueries } from './queries';

// Increment this when a cached response changes incompatibly. An older cache is then refetched.
const FORMAT_VERSION = '1';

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
  const persister = createAsyncStoragePersister({
    storage: chunkedStorage,
    key: 'queryCache',
    // A background process can be suspended before a throttled write runs.
    throttleTime: 0,
    retry: ({ error }) => {
      reportError(error);
      return undefined;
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
    });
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
