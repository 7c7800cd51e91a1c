import type { LocalScheduleEntry } from '../../types';
import type { AlertContext } from './alertContext';
import type { Trigger } from './alertLedger';
import {
  isTriggerDisabled,
  isTriggerDue,
  isTriggerRelevant,
} from './alertRules';

/** A smaller skew correction does not recreate a trigger. */
const SKEW_TOLERANCE_MS = 500;
const COMPARED_FIELDS = [
  'fireAt',
  'title',
  'body',
  'isSilent',
  'threadId',
] as const;

function areTriggersEquivalent(first: Trigger, second: Trigger): boolean {
  return (
    Math.abs(first.triggerTimeMs - second.triggerTimeMs) <= SKEW_TOLERANCE_MS &&
    COMPARED_FIELDS.every(field => first[field] === second[field])
  );
}

async function cancelObsoleteTriggers(
  context: AlertContext,
  entries: LocalScheduleEntry[],
  scheduledIds: string[],
): Promise<void> {
  const { clock, ledger, pushGateway } = context;
  const currentTimeMs = clock.getCurrentTimeMs();
  const triggers = ledger.getTriggers();
  // The server stops listing an alert at its time, which can precede the firing on this phone.
  const dueTriggers = triggers.filter(
    trigger =>
      (isTriggerDue(trigger) || Date.parse(trigger.fireAt) <= currentTimeMs) &&
      isTriggerRelevant(trigger, context),
  );

  const obsoleteIds = new Set([
    ...scheduledIds,
    ...triggers.map(({ id }) => id),
  ]);
  for (const { id } of [...entries, ...dueTriggers]) {
    obsoleteIds.delete(id);
  }
  if (obsoleteIds.size > 0) {
    await pushGateway.cancelScheduledAlerts([...obsoleteIds]);
    await ledger.removeTriggers([...obsoleteIds]);
  }
}

/** Keeps the OS's local triggers equal to the server's local schedule. */
export function createTriggerScheduler() {
  // Empty in a new process, so every trigger is recreated: Android still lists the triggers
  // whose alarms a force stop has deleted.
  const validTriggerIds = new Set<string>();

  async function scheduleEntry(
    { clock, ledger, pushGateway }: AlertContext,
    entry: LocalScheduleEntry,
    isScheduled: boolean,
  ): Promise<void> {
    const trigger = {
      ...entry,
      triggerTimeMs: clock.convertToDeviceTimeMs(entry.triggerAt),
    };
    const existingTrigger = ledger.findTrigger(entry.id);
    const shownAlert = ledger.findShownAlert(entry.id);

    // After `fireAt`, a missing trigger is one that the alert's push has cancelled.
    const isPublished = Date.parse(entry.fireAt) <= clock.getCurrentTimeMs();
    // The server never moves a sent alert, so another `fireAt` of it is from an older schedule.
    const isShown =
      shownAlert?.status === 'sent' || shownAlert?.fireAt === entry.fireAt;
    const isFiring =
      existingTrigger?.fireAt === entry.fireAt && isTriggerDue(existingTrigger);
    const isUpToDate =
      isScheduled &&
      validTriggerIds.has(entry.id) &&
      existingTrigger !== undefined &&
      areTriggersEquivalent(existingTrigger, trigger);
    if (isPublished || isShown || isFiring || isUpToDate) {
      return;
    }

    await pushGateway.schedule(trigger);
    await ledger.recordTrigger(trigger);
    validTriggerIds.add(entry.id);
  }

  async function applySchedule(
    context: AlertContext,
    schedule: LocalScheduleEntry[],
  ): Promise<void> {
    const entries = schedule.filter(
      entry => !isTriggerDisabled(entry, context),
    );
    const scheduledIds = await context.pushGateway.listScheduledAlertIds();

    await cancelObsoleteTriggers(context, entries, scheduledIds);
    for (const entry of entries) {
      const isScheduled = scheduledIds.includes(entry.id);
      await scheduleEntry(context, entry, isScheduled).catch(
        context.reportError,
      );
    }
  }

  /** Makes the next `applySchedule` recreate every trigger. */
  function invalidateTriggers(): void {
    validTriggerIds.clear();
  }

  return { applySchedule, invalidateTriggers };
}
