import type { ScheduledAlert } from '../../types';
import type { AlertEvent } from '../adapters';
import { hasEnded } from '../alerts';
import { ignoreApiError, type Api } from '../api';
import { PUBLISHED_STATUSES } from '../cache';
import type { Services } from '../composeServices';

function getItemStatus({ cache, clock }: Services, watchItemId: string) {
  const watchlist = cache.queryClient.getQueryState(
    cache.queries.watchlist.queryKey,
  );
  const item = watchlist?.data?.items.find(({ id }) => id === watchItemId);
  if (item) {
    return hasEnded(item, clock.getCurrentTimeMs()) ? 'ended' : 'active';
  }
  return watchlist?.status === 'success' ? 'absent' : 'unknown';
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

  if (getItemStatus(services, watchItemId) === 'ended') {
    await pushGateway.removeDisplayedAlert(alertId);
  }
  await Promise.all([
    refreshAlertText(services, alertId).catch(ignoreApiError),
    services.refreshDeviceState(),
  ]);
  // Only a list that was just fetched shows that an item has gone.
  if (getItemStatus(services, watchItemId) === 'absent') {
    await pushGateway.removeDisplayedAlert(alertId);
  }
}
