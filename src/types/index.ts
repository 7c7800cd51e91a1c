export type {
  Account,
  AlertKind,
  AlertPrefs,
  AlertPrefsChanges,
  AlertStatus,
  ApiSchemas,
  FeedbackCategory,
  ItemChanges,
  LiveActivity,
  LocalScheduleEntry,
  MarketplaceLink,
  ScheduledAlert,
  WatchItem,
} from './api';
export type { Confirmation, ConfirmedAction } from './confirmation';
export type {
  RootStackParamList,
  RootStackScreenProps,
  TabParamList,
  TabScreenProps,
} from './navigation';
export type { RegionalSettings } from './regionalSettings';
