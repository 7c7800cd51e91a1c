import type { Account, ApiSchemas } from '../../types';
import type { HttpClient } from './httpClient';

export function createAccountApi({ requestBody }: HttpClient) {
  return {
    fetchAccount: () => requestBody<Account>('GET', '/account'),

    updateAccount: (data: ApiSchemas['AccountUpdateRequest']) =>
      requestBody<Account>('PATCH', '/account', { data }),

    deleteAccount: () => requestBody('DELETE', '/account'),
  };
}
