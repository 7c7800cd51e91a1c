import { useCallback } from 'react';
import { useServices, useToast } from '../../contexts';
import type { WatchItem } from '../../types';
import { formatCount } from '../../utils';

/** Turns alerts on or off from the list, with a haptic and a toast that offers Undo. */
export function useAlertToggles() {
  const { adapters, editQueue } = useServices();
  const { showToast } = useToast();

  const confirmEdit = useCallback(
    (alertsEnabled: boolean, subject: string, undoEdit?: () => void) => {
      adapters.haptics.triggerImpact();
      showToast({
        message: `Alerts ${alertsEnabled ? 'on' : 'off'} for ${subject}`,
        action: undoEdit && { label: 'Undo', onPress: undoEdit },
      });
    },
    [adapters, showToast],
  );

  const toggleItemAlerts = useCallback(
    ({ id, alertsEnabled }: WatchItem) => {
      editQueue.editItem(id, { alertsEnabled: !alertsEnabled });
      confirmEdit(!alertsEnabled, 'this item', () =>
        editQueue.editItem(id, { alertsEnabled }),
      );
    },
    [confirmEdit, editQueue],
  );

  function setAlertsForItems(items: WatchItem[], alertsEnabled: boolean) {
    const itemIds = items.map(item => item.id);
    const changedItemIds = items
      .filter(item => item.alertsEnabled !== alertsEnabled)
      .map(item => item.id);
    const undoEdit = () => editQueue.editItems(changedItemIds, !alertsEnabled);

    editQueue.editItems(itemIds, alertsEnabled);
    confirmEdit(
      alertsEnabled,
      formatCount(items.length, 'item'),
      changedItemIds.length > 0 ? undoEdit : undefined,
    );
  }

  return { toggleItemAlerts, setAlertsForItems };
}
