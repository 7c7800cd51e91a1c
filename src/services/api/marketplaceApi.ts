import type { ApiSchemas, MarketplaceLink } from '../../types';
import type { HttpClient } from './httpClient';

export function createMarketplaceApi({ requestBody }: HttpClient) {
  return {
    startAuthorization: () =>
      requestBody<ApiSchemas['AuthorizationResponse']>(
        'POST',
        '/marketplace/authorization',
      ),

    createLink: (data: ApiSchemas['LinkRequest']) =>
      requestBody<MarketplaceLink>('POST', '/marketplace/link', { data }),

    deleteLink: () => requestBody('DELETE', '/marketplace/link'),

    syncWatchlist: () => requestBody<MarketplaceLink>('POST', '/sync'),
  };
}
