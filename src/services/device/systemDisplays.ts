import { createMutex } from '../../utils';
import type { ErrorReporter } from '../runtime';
import {
  createLiveActivities,
  type LiveActivityDependencies,
} from './liveActivities';
import { buildWidgetSnapshot } from './widgetSnapshot';

interface Dependencies extends LiveActivityDependencies {
  reportError: ErrorReporter;
}

export type SystemDisplays = ReturnType<typeof createSystemDisplays>;

/** The widgets and live activities. Operations run one at a time and never reject. */
export function createSystemDisplays(dependencies: Dependencies) {
  const { adapters, cache, clock, reportError } = dependencies;
  const { queryClient, queries } = cache;
  const liveActivities = createLiveActivities(dependencies);
  const mutex = createMutex();

  async function updateWidgets(): Promise<void> {
    const account = queryClient.getQueryData(queries.account.queryKey);
    const watchlist = queryClient.getQueryData(queries.watchlist.queryKey);
    if (!watchlist) {
      return;
    }
    const source = {
      items: watchlist.items,
      lastSyncAt: account?.marketplaceLink?.lastSyncAt ?? null,
      locale: adapters.regionalSettingsReader.getRegionalSettings().locale,
    };
    await adapters.widgetStore.writeSnapshot(
      buildWidgetSnapshot(source, clock),
    );
  }

  function updateDisplays(): Promise<void> {
    return mutex.runExclusive(async () => {
      await updateWidgets().catch(reportError);
      await liveActivities.reconcileActivities().catch(reportError);
    });
  }

  function clearDisplays(): Promise<void> {
    return mutex.runExclusive(async () => {
      await adapters.widgetStore.clearSnapshot().catch(reportError);
      await liveActivities.clearActivities().catch(reportError);
    });
  }

  function resetActivity(watchItemId: string): Promise<void> {
    return mutex.runExclusive(() =>
      liveActivities.resetActivity(watchItemId).catch(reportError),
    );
  }

  return { updateDisplays, clearDisplays, resetActivity };
}
