import type { AlertPrefs, ApiSchemas } from '../../types';
import type { HttpClient } from './httpClient';

export function createPrefsApi({ requestBody }: HttpClient) {
  return {
    fetchPrefs: () => requestBody<AlertPrefs>('GET', '/prefs'),

    updatePrefs: (data: ApiSchemas['AlertPrefsUpdateRequest']) =>
      requestBody<AlertPrefs>('PUT', '/prefs', { data }),
  };
}
