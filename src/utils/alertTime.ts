import type { ScheduledAlert } from '../types';

/** Returns when `alert` was sent or, if it was not, when it was due. */
export function getAlertTimeMs(alert: ScheduledAlert): number {
  return Date.parse(alert.sentAt ?? alert.fireAt);
}
