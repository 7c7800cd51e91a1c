import { useAlerts, useClockSelector } from '../data';

/** Null when no alert is scheduled, undefined while that is unknown. */
export function useNextAlertTime(): string | null | undefined {
  const pendingAlerts = useAlerts(['pending']).data;
  // A cached list can begin with alerts whose time has passed.
  const nextAlertTime = useClockSelector(
    currentTimeMs =>
      pendingAlerts?.find(alert => Date.parse(alert.fireAt) > currentTimeMs)
        ?.fireAt ?? null,
  );
  return pendingAlerts && nextAlertTime;
}
