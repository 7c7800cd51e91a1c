import type { AlertPrefsChanges, ItemChanges } from '../../types';
import type { ServerCache } from '../cache';
import type { EditQueue } from './editQueue';
import { mergeChangesByItemId, mergePrefsChanges } from './overlay';

export interface UnscheduledChanges {
  changesByItemId: Map<string, ItemChanges>;
  prefsChanges: AlertPrefsChanges;
}

/** Reads this phone's changes that the cached local schedule does not reflect yet. */
export function readUnscheduledChanges(
  { queryClient, queries }: ServerCache,
  editQueue: EditQueue,
): UnscheduledChanges {
  const schedule = queryClient.getQueryData(queries.localSchedule.queryKey);
  const edits = [
    ...(schedule?.laterEdits ?? []),
    ...editQueue.store.getState().edits,
  ];
  return {
    changesByItemId: mergeChangesByItemId(edits),
    prefsChanges: mergePrefsChanges(edits),
  };
}
