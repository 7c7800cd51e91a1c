import type { ScheduledAlert } from '../../types';
import { getAlertTimeMs, SECOND_MS } from '../../utils';
import type { AlertContext } from './alertContext';
import { isPublishedAlertRelevant, isTriggerDue } from './alertRules';

/** A push that has not arrived by then counts as lost: APNs keeps only one for an offline phone. */
const PUSH_TIMEOUT_MS = 30 * SECOND_MS;

interface PublishedAlerts {
  /** Newest first. */
  alerts: ScheduledAlert[];
  isPushEnabled: boolean;
  signInTimeMs: number;
}

async function displayMissedAlert(
  { ledger, pushGateway }: AlertContext,
  alert: ScheduledAlert,
): Promise<void> {
  const trigger = ledger.findTrigger(alert.id);
  if (trigger) {
    if (isTriggerDue(trigger)) {
      return;
    }
    await pushGateway.cancelScheduledAlerts([alert.id]);
  }
  await pushGateway.displayAlert(alert);
  await ledger.recordShownAlert(alert);
}

/** Displays the alerts that the server has published and that no push or local trigger covers. */
export async function displayPublishedAlerts(
  context: AlertContext,
  { alerts, isPushEnabled, signInTimeMs }: PublishedAlerts,
): Promise<void> {
  const { clock, data, ledger, reportError } = context;
  const currentTimeMs = clock.getCurrentTimeMs();

  const missedAlerts = alerts.filter(alert => {
    const publishTimeMs = getAlertTimeMs(alert);
    const isPushExpected =
      isPushEnabled && currentTimeMs < publishTimeMs + PUSH_TIMEOUT_MS;
    return (
      publishTimeMs >= signInTimeMs &&
      !isPushExpected &&
      !ledger.findShownAlert(alert.id) &&
      isPublishedAlertRelevant(alert, data, currentTimeMs)
    );
  });

  for (const alert of missedAlerts.reverse()) {
    await displayMissedAlert(context, alert).catch(reportError);
  }
}
