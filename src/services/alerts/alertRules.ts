import type { ScheduledAlert, WatchItem } from '../../types';
import { MINUTE_MS, SECOND_MS } from '../../utils';
import type { EditedData } from '../edits';
import type { AlertContext } from './alertContext';
import type { AlertLedger, Trigger } from './alertLedger';

/** A trigger this close to its time is not rescheduled: that could race with its firing. */
const IMMINENT_TRIGGER_MS = 2 * SECOND_MS;
const MAX_COUNTDOWN_AGE_MS = 2 * MINUTE_MS;

type Alert = Pick<
  ScheduledAlert,
  'watchItemId' | 'kind' | 'offsetMinutes' | 'fireAt'
>;

export function isTriggerDue(trigger: Trigger): boolean {
  return trigger.triggerTimeMs <= Date.now() + IMMINENT_TRIGGER_MS;
}

export function hasEnded(
  { endTime }: Pick<WatchItem, 'endTime'>,
  currentTimeMs: number,
): boolean {
  return endTime !== null && Date.parse(endTime) <= currentTimeMs;
}

function isOffsetRemoved(
  { offsetMinutes }: Alert,
  offsetsMinutes: number[] | undefined,
): boolean {
  return (
    offsetMinutes !== null && offsetsMinutes?.includes(offsetMinutes) === false
  );
}

/** Whether the user has turned `alert` off, which the server may not know yet. */
function isAlertDisabled(
  alert: Alert,
  { itemsById, prefs }: EditedData,
): boolean {
  if (alert.watchItemId === null) {
    return false;
  }
  const item = itemsById.get(alert.watchItemId);
  const offsetsMinutes = item && (item.offsetsMinutes ?? prefs?.offsetsMinutes);

  return (
    prefs?.enabled === false ||
    item?.alertsEnabled === false ||
    isOffsetRemoved(alert, offsetsMinutes)
  );
}

/**
 * Whether this phone has turned a scheduled `alert` off since the schedule was fetched. Cached
 * settings do not count, because they can be older than the schedule.
 */
export function isTriggerDisabled(
  alert: Alert,
  { data, unscheduledChanges: { changesByItemId, prefsChanges } }: AlertContext,
): boolean {
  if (alert.watchItemId === null) {
    return false;
  }
  const itemChanges = changesByItemId.get(alert.watchItemId) ?? {};
  const item = { ...data.itemsById.get(alert.watchItemId), ...itemChanges };
  const changedItemOffsets =
    itemChanges.offsetsMinutes === null
      ? data.prefs?.offsetsMinutes
      : itemChanges.offsetsMinutes;
  const changedDefaultOffsets =
    item.offsetsMinutes === null ? prefsChanges.offsetsMinutes : undefined;

  return (
    prefsChanges.enabled === false ||
    itemChanges.alertsEnabled === false ||
    isOffsetRemoved(alert, changedDefaultOffsets ?? changedItemOffsets)
  );
}

/** Whether a later countdown alert of the same item is due or was shown. */
function isTriggerSuperseded(trigger: Trigger, ledger: AlertLedger): boolean {
  const dueTriggers = ledger.getTriggers().filter(isTriggerDue);
  return [...dueTriggers, ...ledger.getShownAlerts()].some(
    ({ kind, watchItemId, fireAt }) =>
      kind === 'countdown' &&
      watchItemId === trigger.watchItemId &&
      Date.parse(fireAt) > Date.parse(trigger.fireAt),
  );
}

function isAlertExpired(alert: Alert, currentTimeMs: number): boolean {
  return (
    alert.kind === 'countdown' &&
    currentTimeMs - Date.parse(alert.fireAt) > MAX_COUNTDOWN_AGE_MS
  );
}

/** Whether an alert that the server has published should still be displayed. */
export function isPublishedAlertRelevant(
  alert: Alert,
  data: EditedData,
  currentTimeMs: number,
): boolean {
  if (alert.watchItemId === null) {
    return true;
  }
  const item = data.itemsById.get(alert.watchItemId);
  return (
    item !== undefined &&
    !hasEnded(item, currentTimeMs) &&
    !isAlertExpired(alert, currentTimeMs) &&
    !isAlertDisabled(alert, data)
  );
}

/**
 * Whether a due trigger should still be displayed. Its item need not be cached, because the
 * watchlist request can fail while the schedule's succeeds.
 */
export function isTriggerRelevant(
  trigger: Trigger,
  context: AlertContext,
): boolean {
  return (
    !hasEnded(trigger, context.clock.getCurrentTimeMs()) &&
    !isTriggerSuperseded(trigger, context.ledger) &&
    !isTriggerDisabled(trigger, context)
  );
}
