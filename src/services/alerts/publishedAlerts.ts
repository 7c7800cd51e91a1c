import type { ScheduledAlert } from '../../types';
import type { AlertContext } from './alertContext';
import { isAlertRelevant, isTriggerDue } from './alertRules';

interface PublishedAlerts {
  /** Newest first. */
  alerts: ScheduledAlert[];
  isPushEnabled: boolean;
  signInTimeMs: number;
}

async function displayOnce(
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
  const newAlerts = alerts.filter(
    alert =>
      Date.parse(alert.sentAt ?? alert.fireAt) >= signInTimeMs &&
      isAlertRelevant(alert, data, clock.getCurrentTimeMs()) &&
      !ledger.findShownAlert(alert.id),
  );

  for (const alert of newAlerts.reverse()) {
    if (!isPushEnabled) {
      await displayOnce(context, alert).catch(reportError);
    } else if (alert.status === 'sent' && !ledger.findTrigger(alert.id)) {
      // Recorded so that it is not displayed again if push becomes unavailable.
      await ledger.recordShownAlert(alert);
    }
  }
}
