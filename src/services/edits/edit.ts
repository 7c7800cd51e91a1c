import type { AlertPrefsChanges, ItemChanges } from '../../types';

export type Edit =
  | { type: 'item'; itemId: string; changes: ItemChanges }
  | { type: 'items'; itemIds: string[]; changes: { alertsEnabled: boolean } }
  | { type: 'prefs'; changes: AlertPrefsChanges };

export type QueuedEdit = Edit & {
  id: string;
  /** Server-corrected ISO 8601 time, by which the server decides the last write. */
  editedAt: string;
};
