import type { Tone } from '../config';
import { formatCount } from './count';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';

const FINAL_MINUTES_MS = 5 * MINUTE_MS;

interface DurationParts {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

/** Rounds up, so that a running auction never reads "0s". */
function splitDuration(durationMs: number): DurationParts {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  return {
    days: Math.floor(totalSeconds / 86_400),
    hours: Math.floor(totalSeconds / 3600) % 24,
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function formatCountdown(remainingMs: number): string {
  if (remainingMs <= 0) {
    return 'Ending…';
  }
  const { days, hours, minutes, seconds } = splitDuration(remainingMs);
  if (days > 0) {
    return `${days}d ${hours}h`;
  }
  if (hours > 0) {
    return `${hours}h ${minutes}m`;
  }
  if (minutes > 0) {
    return `${minutes}m ${String(seconds).padStart(2, '0')}s`;
  }
  return `${seconds}s`;
}

/** For screen readers. It omits seconds, which would change faster than they are spoken. */
export function formatSpokenCountdown(remainingMs: number): string {
  if (remainingMs <= 0) {
    return 'Ending';
  }
  const { days, hours, minutes } = splitDuration(remainingMs);
  if (days > 0) {
    return `${formatCount(days, 'day')} ${formatCount(hours, 'hour')} left`;
  }
  if (hours > 0) {
    return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')} left`;
  }
  if (minutes > 0) {
    return `${formatCount(minutes, 'minute')} left`;
  }
  return 'Less than a minute left';
}

export function getUrgencyTone(remainingMs: number): Tone {
  if (remainingMs < FINAL_MINUTES_MS) {
    return 'danger';
  }
  return remainingMs < HOUR_MS ? 'warning' : 'neutral';
}
