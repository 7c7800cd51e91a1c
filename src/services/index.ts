export type {
  Adapters,
  AlertContent,
  AlertEvent,
  AlertPermissions,
  AppConfig,
  AuthBrowser,
  BackgroundScheduler,
  CrashReporter,
  Haptics,
  ImagePicker,
  LinkHandler,
  LiveActivityContent,
  LiveActivityController,
  LiveActivityState,
  LocalAlert,
  NetworkMonitor,
  PickedImage,
  PushGateway,
  PushRegistration,
  RegionalSettingsReader,
  TimePickerProps,
  TokenStore,
  Unsubscribe,
  WidgetAuction,
  WidgetSnapshot,
  WidgetStore,
} from './adapters';
export { ApiError, type UpdateTopic, type Watchlist } from './api';
export type { Services } from './composeServices';
export { createServices } from './createServices';
export { overlayItemEdits, overlayPrefsEdits } from './edits';
export type { LinkingState } from './marketplace';
export type { SessionStatus } from './session';
