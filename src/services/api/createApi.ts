import { createAccountApi } from './accountApi';
import { createAlertsApi } from './alertsApi';
import { createAuthApi } from './authApi';
import { createDeviceApi } from './deviceApi';
import { createFeedbackApi } from './feedbackApi';
import type { HttpClient } from './httpClient';
import { createMarketplaceApi } from './marketplaceApi';
import { createPrefsApi } from './prefsApi';
import { createWatchlistApi } from './watchlistApi';

export type Api = ReturnType<typeof createApi>;

export function createApi(httpClient: HttpClient) {
  return {
    account: createAccountApi(httpClient),
    alerts: createAlertsApi(httpClient),
    auth: createAuthApi(httpClient),
    device: createDeviceApi(httpClient),
    feedback: createFeedbackApi(httpClient),
    marketplace: createMarketplaceApi(httpClient),
    prefs: createPrefsApi(httpClient),
    watchlist: createWatchlistApi(httpClient),
  };
}
