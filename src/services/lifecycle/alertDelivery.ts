import type { ScheduledAlert } from '../../types';
import type { AlertEvent } from '../adapters';
import { hasEnded } from '../alerts';
import { ignoreApiError, type Api } from '../api';
import { PUBLISHED_STATUSES } from '../cache';
import type { Services } from '../composeServices';

function isItemInactive(
  { cache, clock }: Services,
  watchItemId: string,
): boolean {
  const watchlist = cache.queryClient.getQueryState(
    cache.queries.watchlist.queryKey,
  );
  const item = watchlist?.data?.items.find(({ id }) => id === watchItemId);
  // After a failed fetch, the list can lack an item that the local schedule already has.
  return item
    ? hasEnded(item, clock.getCurrentTimeMs())
    : watchlist?.status === 'success';
}

/** Reads the pending list first, so that an alert sent between the two requests is still found. */
async function fetchAlert(
  api: Api,
  alertId: string,
): Promise<ScheduledAlert | undefined> {
  const isRequestedAlert = ({ id }: ScheduledAlert) => id === alertId;
  return (
    (await api.alerts.fetchAlerts(['pending'])).find(isRequestedAlert) ??
    (await api.alerts.fetchAlerts(PUBLISHED_STATUSES)).find(isRequestedAlert)
  );
}

async function refreshAlertText(
  { adapters, api }: Services,
  alertId: string,
): Promise<void> {
  const alert = await fetchAlert(api, alertId);
  if (alert) {
    await adapters.pushGateway.updateDisplayedAlert(alert);
  }
}

/** Records a delivery and refills the local triggers. On Android it also corrects the alert. */
export async function handleAlertDelivery(
  services: Services,
  { alertId, watchItemId }: AlertEvent,
): Promise<void> {
  const { config, pushGateway } = services.adapters;
  await services.alertReconciler.recordDelivery(alertId);

  // On iOS, replacing a displayed notification sounds again.
  if (config.platform === 'ios' || watchItemId === null) {
    await services.refreshDeviceState();
    return;
  }

  const removeAlertOfInactiveItem = async () => {
    if (isItemInactive(services, watchItemId)) {
      await pushGateway.removeDisplayedAlert(alertId);
    }
  };
  await removeAlertOfInactiveItem();
  await Promise.all([
    refreshAlertText(services, alertId).catch(ignoreApiError),
    services.refreshDeviceState(),
  ]);
  await removeAlertOfInactiveItem();
}
