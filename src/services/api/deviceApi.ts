import type { ApiSchemas } from '../../types';
import type { HttpClient } from './httpClient';

export function createDeviceApi({ requestBody }: HttpClient) {
  return {
    updateDevice: (data: ApiSchemas['DeviceUpdateRequest']) =>
      requestBody('PUT', '/device', { data }),

    fetchLiveActivities: () =>
      requestBody<ApiSchemas['LiveActivityListResponse']>(
        'GET',
        '/live-activities',
      ),
  };
}
