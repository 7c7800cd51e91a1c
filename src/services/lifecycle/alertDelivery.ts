import type { ScheduledAlert } from '../../types';
import type { AlertEvent } from '../adapters';
import { correctTimeLeft, hasEnded } from '../alerts';
import { ignoreApiError, type Api } from '../api';
import { PUBLISHED_STATUSES } from '../cache';
import type { Services } from '../composeServices';

/** Call this after a refresh: it is false when the watchlist request has failed. */
function isItemInactive(
  { cache, clock }: Services,
  watchItemId: string,
): boolean {
  const watchlist = cache.queryClient.getQueryState(
    cache.queries.watchlist.queryKey,
  );
  if (watchlist?.status !== 'success') {
    return false;
  }
  const item = watchlist.data?.items.find(({ id }) => id === watchItemId);
  return !item || hasEnded(item, clock.getCurrentTimeMs());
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
  { adapters, api, clock }: Services,
  alertId: string,
  endTime: string | null,
): Promise<void> {
  const alert = await fetchAlert(api, alertId);
  if (alert) {
    await adapters.pushGateway.updateDisplayedAlert(
      endTime
        ? correctTimeLeft(alert, endTime, clock.getCurrentTimeMs())
        : alert,
    );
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

  // The cached item can be older than the trigger, and so predate an extension.
  const endTime =
    services.alertReconciler.findShownAlert(alertId)?.endTime ?? null;
  if (hasEnded({ endTime }, services.clock.getCurrentTimeMs())) {
    await pushGateway.removeDisplayedAlert(alertId);
  }
  await Promise.all([
    refreshAlertText(services, alertId, endTime).catch(ignoreApiError),
    services.refreshDeviceState(),
    services.pollDueAlerts(),
  ]);
  if (isItemInactive(services, watchItemId)) {
    await pushGateway.removeDisplayedAlert(alertId);
  }
}
