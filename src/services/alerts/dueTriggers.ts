import { HOUR_MS, SECOND_MS } from '../../utils';
import type { AlertContext } from './alertContext';
import type { Trigger } from './alertLedger';
import { isTriggerRelevant } from './alertRules';
import { correctTimeLeft } from './alertText';

/** How long the OS has to fire a trigger before the app displays the alert itself. */
const GRACE_PERIOD_MS = 5 * SECOND_MS;
// An auction can last 30 days, which overflows the delay of `setTimeout`.
const MAX_CHECK_DELAY_MS = HOUR_MS;

function getRemainingGraceMs(trigger: Trigger): number {
  return trigger.triggerTimeMs + GRACE_PERIOD_MS - Date.now();
}

/** Returns the delay after which `settleDueTriggers` should run again. */
export function getNextCheckDelayMs(triggers: Trigger[]): number {
  const delayMs = Math.min(
    ...triggers.map(getRemainingGraceMs),
    MAX_CHECK_DELAY_MS,
  );
  // An overdue trigger remains only when settling it has failed.
  return delayMs > 0 ? delayMs : GRACE_PERIOD_MS;
}

/**
 * Settles each trigger whose time has passed. One that the OS no longer lists has fired,
 * possibly with no event. One that it still lists is an inexact alarm or was lost to a force stop.
 */
export async function settleDueTriggers(context: AlertContext): Promise<void> {
  const { clock, ledger, pushGateway } = context;
  const dueTriggers = ledger
    .getTriggers()
    .filter(trigger => trigger.triggerTimeMs <= Date.now());
  const scheduledIds = await pushGateway.listScheduledAlertIds();

  for (const trigger of dueTriggers) {
    if (scheduledIds.includes(trigger.id)) {
      if (getRemainingGraceMs(trigger) > 0) {
        continue;
      }
      await pushGateway.cancelScheduledAlerts([trigger.id]);
      if (isTriggerRelevant(trigger, context)) {
        await pushGateway.displayAlert(
          correctTimeLeft(trigger, trigger.endTime, clock.getCurrentTimeMs()),
        );
      }
    }
    await ledger.recordShownAlert(trigger);
  }
}
