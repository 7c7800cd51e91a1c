import { AlarmType, TriggerType } from '@notifee/react-native';
import type { TimestampTrigger } from '@notifee/react-native';
import type { LocalAlert } from '../../services/adapters';

/** Notifee rejects a timestamp that has passed by the time it is validated. */
const MINIMUM_DELAY_MS = 1000;
/** Doze rate-limits other exact alarms. An alarm clock is exempt, but shows a status bar icon. */
const MAXIMUM_ALARM_CLOCK_OFFSET_MINUTES = 15;

function selectAlarmType(
  { offsetMinutes }: LocalAlert,
  canScheduleExactAlarms: boolean,
): AlarmType {
  // Without the permission, Notifee discards an exact alarm and reports no error.
  if (!canScheduleExactAlarms) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  return offsetMinutes !== null &&
    offsetMinutes <= MAXIMUM_ALARM_CLOCK_OFFSET_MINUTES
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export function buildTrigger(
  alert: LocalAlert,
  canScheduleExactAlarms: boolean,
): TimestampTrigger {
  const timeMs = Math.max(alert.triggerTimeMs, Date.now() + MINIMUM_DELAY_MS);
  return {
    type: TriggerType.TIMESTAMP,
    // iOS truncates to seconds, and never fires a trigger whose second has passed.
    timestamp: Math.ceil(timeMs / 1000) * 1000,
    alarmManager: { type: selectAlarmType(alert, canScheduleExactAlarms) },
  };
}
