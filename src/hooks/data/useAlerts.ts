import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts';
import type { AlertStatus, ScheduledAlert } from '../../types';
import { useServerData, type ServerData } from './useServerData';

/** Returns pending alerts soonest first, and any other selection newest first. */
export function useAlerts(
  statuses: readonly AlertStatus[],
): ServerData<ScheduledAlert[]> {
  const { cache } = useServices();
  return useServerData(
    'alerts',
    useQuery(cache.queries.getAlertList(statuses)),
  );
}
