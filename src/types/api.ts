import type { components } from './api.generated';

export type ApiSchemas = components['schemas'];

export type Account = ApiSchemas['AccountResponse'];
export type MarketplaceLink = ApiSchemas['MarketplaceLinkResponse'];
export type WatchItem = ApiSchemas['WatchItemResponse'];
export type ItemChanges = Omit<ApiSchemas['ItemUpdateRequest'], 'editedAt'>;
export type AlertPrefs = ApiSchemas['AlertPrefsResponse'];
export type AlertPrefsChanges = Omit<
  ApiSchemas['AlertPrefsUpdateRequest'],
  'editedAt'
>;
export type ScheduledAlert = ApiSchemas['AlertResponse'];
export type LocalScheduleEntry = ApiSchemas['LocalAlertResponse'];
export type LiveActivity = ApiSchemas['LiveActivityResponse'];
export type AlertKind = ApiSchemas['AlertKind'];
export type AlertStatus = ApiSchemas['AlertStatus'];
export type FeedbackCategory = ApiSchemas['FeedbackCategory'];
