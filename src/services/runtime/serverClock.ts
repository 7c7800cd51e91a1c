import { SECOND_MS } from '../../utils';
import type { Unsubscribe } from '../adapters';
import type { Persistence } from '../storage';
import { createTimer } from './timers';

export type ServerClock = ReturnType<typeof createServerClock>;

export function createServerClock(persistence: Persistence) {
  // Server time minus device time.
  const store = persistence.createPersistedStore('clock', { skewMs: 0 });
  const tickListeners = new Set<() => void>();
  const tickTimer = createTimer(() => {
    scheduleTick();
    tickListeners.forEach(listener => listener());
  });

  function getCurrentTimeMs(): number {
    return Date.now() + store.getState().skewMs;
  }

  /** Converts an ISO 8601 time from the server to epoch milliseconds on the device clock. */
  function convertToDeviceTimeMs(serverTime: string): number {
    return Date.parse(serverTime) - store.getState().skewMs;
  }

  /**
   * The server read its clock between `requestTimeMs` and now, which bounds the skew. The
   * estimate moves only when it is outside those bounds, so a slow response cannot disturb it.
   */
  function recordServerTime(serverTimeMs: number, requestTimeMs: number): void {
    const minSkewMs = serverTimeMs - Date.now();
    const maxSkewMs = serverTimeMs - requestTimeMs;
    const { skewMs } = store.getState();
    if (skewMs < minSkewMs) {
      store.setState({ skewMs: minSkewMs });
    } else if (skewMs > maxSkewMs) {
      store.setState({ skewMs: maxSkewMs });
    }
  }

  function scheduleTick(): void {
    tickTimer.start(SECOND_MS - (getCurrentTimeMs() % SECOND_MS));
  }

  /** Calls `listener` at each whole second of server time. All listeners share one timer. */
  function subscribeToTicks(listener: () => void): Unsubscribe {
    if (tickListeners.size === 0) {
      scheduleTick();
    }
    tickListeners.add(listener);

    return () => {
      tickListeners.delete(listener);
      if (tickListeners.size === 0) {
        tickTimer.cancel();
      }
    };
  }

  return {
    getCurrentTimeMs,
    convertToDeviceTimeMs,
    recordServerTime,
    subscribeToTicks,
  };
}
