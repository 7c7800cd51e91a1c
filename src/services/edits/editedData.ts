import type { AlertPrefs, WatchItem } from '../../types';
import type { ServerCache } from '../cache';
import type { EditQueue } from './editQueue';
import { overlayItemEdits, overlayPrefsEdits } from './overlay';

export interface EditedData {
  itemsById: Map<string, WatchItem>;
  prefs: AlertPrefs | undefined;
}

/** Reads the cached items and preferences as the user sees them, with queued edits overlaid. */
export function readEditedData(
  { queryClient, queries }: ServerCache,
  editQueue: EditQueue,
): EditedData {
  const { edits } = editQueue.store.getState();
  const watchlist = queryClient.getQueryData(queries.watchlist.queryKey);
  const prefs = queryClient.getQueryData(queries.prefs.queryKey);
  const items = overlayItemEdits(watchlist?.items ?? [], edits);

  return {
    itemsById: new Map(items.map(item => [item.id, item])),
    prefs: prefs && overlayPrefsEdits(prefs, edits),
  };
}
