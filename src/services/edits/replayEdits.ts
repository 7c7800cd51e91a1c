import {
  isInvalidSessionError,
  isPermanentError,
  type Api,
  type ApiError,
} from '../api';
import type { ServerCache } from '../cache';
import { LIMIT_REACHED_NOTICE, type UserNotices } from '../runtime';
import type { QueuedEdit } from './edit';
import type { EditQueue } from './editQueue';
import { overlayItemEdits, overlayPrefsEdits } from './overlay';

interface Dependencies {
  api: Api;
  cache: ServerCache;
  editQueue: EditQueue;
  notices: UserNotices;
}

function sendEdit(api: Api, edit: QueuedEdit): Promise<unknown> {
  const { editedAt } = edit;
  switch (edit.type) {
    case 'item':
      return api.watchlist.updateItem(edit.itemId, {
        ...edit.changes,
        editedAt,
      });
    case 'items':
      return api.watchlist.updateItems({
        ...edit.changes,
        itemIds: edit.itemIds,
        editedAt,
      });
    case 'prefs':
      return api.prefs.updatePrefs({ ...edit.changes, editedAt });
  }
}

/** Keeps an acknowledged edit in effect between its removal from the queue and the next fetch. */
function applyEditToCache(
  { queryClient, queries }: ServerCache,
  edit: QueuedEdit,
): void {
  queryClient.setQueryData(
    queries.localSchedule.queryKey,
    schedule =>
      schedule && {
        ...schedule,
        laterEdits: [...(schedule.laterEdits ?? []), edit],
      },
  );
  if (edit.type === 'prefs') {
    queryClient.setQueryData(
      queries.prefs.queryKey,
      prefs => prefs && overlayPrefsEdits(prefs, [edit]),
    );
  } else {
    queryClient.setQueryData(
      queries.watchlist.queryKey,
      watchlist =>
        watchlist && {
          items: overlayItemEdits(watchlist.items, [edit]),
          etag: null,
        },
    );
  }
}

function describeRefusal(error: ApiError): string {
  if (error.code === 'pin_limit_reached') {
    return LIMIT_REACHED_NOTICE;
  }
  const [fieldError] = Object.values(error.fieldErrors);
  return `A change wasn’t saved. ${fieldError ?? error.message}`;
}

/** Sends the queued edits in order. Rejects, keeping the rest, at the first temporary failure. */
export async function replayEdits({
  api,
  cache,
  editQueue,
  notices,
}: Dependencies): Promise<void> {
  const getOldestEdit = () => editQueue.store.getState().edits[0];

  for (let edit = getOldestEdit(); edit; edit = getOldestEdit()) {
    try {
      await sendEdit(api, edit);
      applyEditToCache(cache, edit);
      await cache.saveSchedule();
    } catch (error) {
      // A 401 has ended the session, so no user remains to notify.
      if (!isPermanentError(error) || isInvalidSessionError(error)) {
        throw error;
      }
      notices.publishNotice(describeRefusal(error));
    }
    editQueue.removeEdit(edit.id);
  }
}
