import type { AlertStatus, ApiSchemas, ScheduledAlert } from '../../types';
import type { HttpClient } from './httpClient';

export function createAlertsApi({ requestBody }: HttpClient) {
  return {
    async fetchAlerts(
      statuses: readonly AlertStatus[],
    ): Promise<ScheduledAlert[]> {
      const { alerts } = await requestBody<ApiSchemas['AlertListResponse']>(
        'GET',
        '/alerts',
        { params: { status: statuses } },
      );
      return alerts;
    },

    fetchLocalSchedule: () =>
      requestBody<ApiSchemas['LocalScheduleResponse']>(
        'GET',
        '/alerts/local-schedule',
      ),

    createTestAlert: () => requestBody<ScheduledAlert>('POST', '/alerts/test'),
  };
}
