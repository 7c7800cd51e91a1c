import type { ScheduledAlert } from '../../types';
import { formatCount, MINUTE_MS, SECOND_MS } from '../../utils';

/** The text is rounded to minutes, so a shorter delay does not change it. */
const MAX_UNCORRECTED_DELAY_MS = 30 * SECOND_MS;
// The server renders "3 hours left · $40.00" and "<listing> — $40.00 — 3 hours left".
const TITLE_TIME_LEFT_PATTERN = /^[\w ]+ left/;
const BODY_TIME_LEFT_PATTERN = /\d[\w ]+ left(?=[^—]*$)/;

function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  if (totalMinutes <= 0) {
    return formatCount(
      Math.max(1, Math.floor(durationMs / SECOND_MS)),
      'second',
    );
  }
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && formatCount(minutes, 'minute'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a countdown `alert` whose text states the time left at `currentTimeMs`. */
export function correctTimeLeft<
  Alert extends Pick<ScheduledAlert, 'fireAt' | 'title' | 'body'>,
>(alert: Alert, endTime: string, currentTimeMs: number): Alert {
  if (currentTimeMs - Date.parse(alert.fireAt) <= MAX_UNCORRECTED_DELAY_MS) {
    return alert;
  }
  const remainingMs = Date.parse(endTime) - currentTimeMs;
  const timeLeft = `${formatDuration(remainingMs)} left`;
  return {
    ...alert,
    title: alert.title.replace(TITLE_TIME_LEFT_PATTERN, timeLeft),
    body: alert.body.replace(BODY_TIME_LEFT_PATTERN, timeLeft),
  };
}
