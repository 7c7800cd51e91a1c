import type { LiveActivity } from '../../types';
import type { Adapters, LiveActivityContent } from '../adapters';
import { hasEnded } from '../alerts';
import type { ServerCache } from '../cache';
import { readEditedData, type EditQueue } from '../edits';
import {
  LIMIT_REACHED_NOTICE,
  type ForegroundStore,
  type ServerClock,
  type UserNotices,
} from '../runtime';
import type { Persistence } from '../storage';
import { convertToDeviceSeconds } from './widgetSnapshot';

export interface LiveActivityDependencies {
  adapters: Adapters;
  cache: ServerCache;
  clock: ServerClock;
  editQueue: EditQueue;
  foregroundStore: ForegroundStore;
  notices: UserNotices;
  persistence: Persistence;
}

/** Keeps the running live activities equal to the server's selection. */
export function createLiveActivities({
  adapters: { config, liveActivityController: controller, pushGateway },
  cache,
  clock,
  editQueue,
  foregroundStore,
  notices,
  persistence,
}: LiveActivityDependencies) {
  const refusalStore = persistence.createUserStore<{ itemIds: string[] }>(
    'refusedActivities',
    {
      itemIds: [],
    },
  );

  function buildContent({
    endTime,
    ...text
  }: LiveActivity): LiveActivityContent {
    return {
      ...text,
      endTimeEpochSeconds: convertToDeviceSeconds(endTime, clock),
    };
  }

  /** iOS starts an activity only in the foreground. Android's equivalent is a notification. */
  async function canStartActivities(): Promise<boolean> {
    return config.platform === 'ios'
      ? foregroundStore.getState().isForeground
      : (await pushGateway.getPermissions()).notifications === 'granted';
  }

  /** Notifies when refusals begin, and again only for an item that the user has pinned. */
  function recordRefusals(itemIds: string[]): void {
    const previousItemIds = refusalStore.getState().itemIds;
    const { itemsById } = readEditedData(cache, editQueue);
    const shouldNotify = itemIds
      .filter(itemId => !previousItemIds.includes(itemId))
      .some(
        itemId => previousItemIds.length === 0 || itemsById.get(itemId)?.pinned,
      );
    if (shouldNotify) {
      notices.publishNotice(LIMIT_REACHED_NOTICE);
    }
    refusalStore.setState({ itemIds });
  }

  async function startActivities(activities: LiveActivity[]): Promise<void> {
    const refusedItemIds: string[] = [];
    for (const activity of activities) {
      if (
        (await controller.startActivity(buildContent(activity))) === 'refused'
      ) {
        refusedItemIds.push(activity.watchItemId);
      }
    }
    recordRefusals(refusedItemIds);
  }

  async function applySelection(selection: LiveActivity[]): Promise<void> {
    const { runningActivities, dismissedItemIds } = await controller.getState();
    const runningItemIds = runningActivities.map(
      activity => activity.watchItemId,
    );
    const selectionByItemId = new Map(
      selection.map(activity => [activity.watchItemId, activity]),
    );

    for (const itemId of runningItemIds) {
      const activity = selectionByItemId.get(itemId);
      if (activity) {
        await controller.updateActivity(buildContent(activity));
      } else {
        await controller.endActivity(itemId);
      }
    }
    // iOS also reports an activity that a push has ended as dismissed.
    for (const itemId of dismissedItemIds) {
      if (!selectionByItemId.has(itemId)) {
        await controller.clearDismissal(itemId);
      }
    }

    const missingActivities = selection.filter(
      ({ watchItemId }) =>
        !runningItemIds.includes(watchItemId) &&
        !dismissedItemIds.includes(watchItemId),
    );
    if (missingActivities.length > 0 && (await canStartActivities())) {
      await startActivities(missingActivities);
    }
  }

  async function endExpiredActivities(): Promise<void> {
    const { itemsById } = readEditedData(cache, editQueue);
    const { runningActivities } = await controller.getState();
    for (const { watchItemId } of runningActivities) {
      const item = itemsById.get(watchItemId);
      if (item && hasEnded(item, clock.getCurrentTimeMs())) {
        await controller.endActivity(watchItemId);
      }
    }
  }

  async function reconcileActivities(): Promise<void> {
    const selection = cache.queryClient.getQueryState(
      cache.queries.liveActivities.queryKey,
    );
    if (selection?.status === 'success' && selection.data) {
      const currentTimeMs = clock.getCurrentTimeMs();
      await applySelection(
        selection.data.items.filter(
          activity => !hasEnded(activity, currentTimeMs),
        ),
      );
    } else {
      // An outdated selection would end the activities that pushes have started since.
      await endExpiredActivities();
    }
  }

  /** Discards an item's earlier dismissal and refusal, because the user has just pinned it. */
  async function resetActivity(watchItemId: string): Promise<void> {
    refusalStore.setState(({ itemIds }) => ({
      itemIds: itemIds.filter(itemId => itemId !== watchItemId),
    }));
    await controller.clearDismissal(watchItemId);
  }

  return {
    reconcileActivities,
    resetActivity,
    clearActivities: () => applySelection([]),
  };
}
