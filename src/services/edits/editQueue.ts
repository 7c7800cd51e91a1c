import { v4 as generateUuid } from 'uuid';
import type { AlertPrefsChanges, ItemChanges } from '../../types';
import type { ServerClock } from '../runtime';
import type { SessionState } from '../session';
import type { Persistence } from '../storage';
import type { Edit, QueuedEdit } from './edit';

interface Dependencies {
  clock: ServerClock;
  persistence: Persistence;
  sessionState: SessionState;
  onEditQueued: (edit: Edit) => void;
}

export type EditQueue = ReturnType<typeof createEditQueue>;

/** Edits that the server has not acknowledged, oldest first. */
export function createEditQueue({
  clock,
  persistence,
  sessionState,
  onEditQueued,
}: Dependencies) {
  const store = persistence.createUserStore<{ edits: QueuedEdit[] }>(
    'editQueue',
    { edits: [] },
  );

  function enqueueEdit(edit: Edit): void {
    // A toast's Undo action can outlive the session.
    if (!sessionState.isSignedIn()) {
      return;
    }
    const { edits } = store.getState();
    // The clock can move backwards, and an edit must still win over the one before it.
    const previousEdit = edits.at(-1);
    const editTimeMs = Math.max(
      clock.getCurrentTimeMs(),
      previousEdit ? Date.parse(previousEdit.editedAt) + 1 : 0,
    );
    const editedAt = new Date(editTimeMs).toISOString();
    store.setState({
      edits: [...edits, { ...edit, id: generateUuid(), editedAt }],
    });
    onEditQueued(edit);
  }

  function editItem(itemId: string, changes: ItemChanges): void {
    enqueueEdit({ type: 'item', itemId, changes });
  }

  function editItems(itemIds: string[], alertsEnabled: boolean): void {
    enqueueEdit({ type: 'items', itemIds, changes: { alertsEnabled } });
  }

  function editPrefs(changes: AlertPrefsChanges): void {
    enqueueEdit({ type: 'prefs', changes });
  }

  function removeEdit(editId: string): void {
    store.setState(({ edits }) => ({
      edits: edits.filter(edit => edit.id !== editId),
    }));
  }

  return { store, editItem, editItems, editPrefs, removeEdit };
}
