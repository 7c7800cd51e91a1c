import type {
  AlertPrefs,
  AlertPrefsChanges,
  ItemChanges,
  WatchItem,
} from '../../types';
import type { Edit } from './edit';

export function mergeChangesByItemId(edits: Edit[]): Map<string, ItemChanges> {
  const changesByItemId = new Map<string, ItemChanges>();
  for (const edit of edits) {
    if (edit.type === 'prefs') {
      continue;
    }
    for (const itemId of edit.type === 'item' ? [edit.itemId] : edit.itemIds) {
      changesByItemId.set(itemId, {
        ...changesByItemId.get(itemId),
        ...edit.changes,
      });
    }
  }
  return changesByItemId;
}

export function mergePrefsChanges(edits: Edit[]): AlertPrefsChanges {
  return edits
    .filter(edit => edit.type === 'prefs')
    .reduce((changes, edit) => ({ ...changes, ...edit.changes }), {});
}

function applyItemChanges(item: WatchItem, changes: ItemChanges): WatchItem {
  const editedItem = { ...item, ...changes };
  if (changes.targetPrice !== undefined) {
    editedItem.targetCurrency = changes.targetPrice ? item.currency : null;
  }
  return editedItem;
}

export function overlayItemEdits(
  items: WatchItem[],
  edits: Edit[],
): WatchItem[] {
  const changesByItemId = mergeChangesByItemId(edits);
  return items.map(item => {
    const changes = changesByItemId.get(item.id);
    return changes ? applyItemChanges(item, changes) : item;
  });
}

export function overlayPrefsEdits(
  prefs: AlertPrefs,
  edits: Edit[],
): AlertPrefs {
  return { ...prefs, ...mergePrefsChanges(edits) };
}
