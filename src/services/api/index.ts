export { createAccountApi } from './accountApi';
export { createAlertsApi } from './alertsApi';
export {
  ApiError,
  convertToApiError,
  ignoreApiError,
  isInvalidSessionError,
  isPermanentError,
  type ErrorBody,
} from './apiError';
export { createAuthApi } from './authApi';
export { createApi, type Api } from './createApi';
export { createCredentials, type Credentials } from './credentials';
export { createDeviceApi } from './deviceApi';
export { createFeedbackApi, type FeedbackSubmission } from './feedbackApi';
export { createHttpClient, type HttpClient } from './httpClient';
export { createMarketplaceApi } from './marketplaceApi';
export { createPrefsApi } from './prefsApi';
export {
  UPDATE_TOPICS,
  createUpdatesSocket,
  type UpdateTopic,
} from './updatesSocket';
export { createWatchlistApi, type Watchlist } from './watchlistApi';
