import { SECOND_MS } from '../../utils';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * SECOND_MS;

/** A timeout that is replaced, not duplicated, when it is started again. */
export function createTimer(callback: () => void) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timeoutId);
  }

  function start(delayMs: number): void {
    cancel();
    timeoutId = setTimeout(callback, delayMs);
  }

  return { start, cancel };
}

export type Backoff = ReturnType<typeof createBackoff>;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export function createBackoff(retryOperation: () => void) {
  const timer = createTimer(retryOperation);
  let backoffMs = INITIAL_BACKOFF_MS;

  function scheduleRetry(minimumDelayMs = 0): void {
    const jitteredDelayMs = backoffMs * (0.5 + Math.random() / 2);
    timer.start(Math.max(jitteredDelayMs, minimumDelayMs));
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  function cancelRetry(): void {
    timer.cancel();
    backoffMs = INITIAL_BACKOFF_MS;
  }

  return { scheduleRetry, cancelRetry };
}
