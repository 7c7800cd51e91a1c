import type { ScheduledAlert, WatchItem } from '../../types';
import { MINUTE_MS, SECOND_MS } from '../../utils';
import type { EditedData } from '../edits';
import type { Trigger } from './alertLedger';

/** A trigger this close to its time is left alone: changing it could race with its firing. */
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

/** Whether the user has turned `alert` off, which the server may not know yet. */
export function isAlertDisabled(
  alert: Alert,
  { itemsById, prefs }: EditedData,
): boolean {
  if (alert.watchItemId === null) {
    return false;
  }
  const item = itemsById.get(alert.watchItemId);
  const offsetsMinutes = item && (item.offsetsMinutes ?? prefs?.offsetsMinutes);
  const isOffsetRemoved =
    alert.offsetMinutes !== null &&
    offsetsMinutes?.includes(alert.offsetMinutes) === false;

  return (
    prefs?.enabled === false || item?.alertsEnabled === false || isOffsetRemoved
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
  data: EditedData,
  currentTimeMs: number,
): boolean {
  return (
    !hasEnded(trigger, currentTimeMs) &&
    !isAlertExpired(trigger, currentTimeMs) &&
    !isAlertDisabled(trigger, data)
  );
}
