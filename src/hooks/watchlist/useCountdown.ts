import {
  formatCountdown,
  formatSpokenCountdown,
  getUrgencyTone,
} from '../../utils';
import { useClockSelector } from '../data';

/** Re-renders its caller as often as every second, so call it in the smallest component possible. */
export function useCountdown(endTime: string) {
  const endTimeMs = Date.parse(endTime);
  return {
    text: useClockSelector(timeMs => formatCountdown(endTimeMs - timeMs)),
    spokenText: useClockSelector(timeMs =>
      formatSpokenCountdown(endTimeMs - timeMs),
    ),
    tone: useClockSelector(timeMs => getUrgencyTone(endTimeMs - timeMs)),
  };
}
