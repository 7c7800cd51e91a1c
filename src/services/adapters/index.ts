export type { Adapters } from './adapters';
export type {
  AppConfig,
  AuthBrowser,
  BackgroundScheduler,
  CrashReporter,
  Haptics,
  ImagePicker,
  LinkHandler,
  NetworkMonitor,
  PickedImage,
  RegionalSettingsReader,
  TimePickerProps,
  TokenStore,
} from './deviceServices';
export type {
  LiveActivityContent,
  LiveActivityController,
  LiveActivityState,
} from './liveActivityController';
export type {
  AlertContent,
  AlertEvent,
  AlertPermissions,
  LocalAlert,
  PushGateway,
  PushRegistration,
} from './pushGateway';
export type { Unsubscribe } from './unsubscribe';
export type { WidgetAuction, WidgetSnapshot, WidgetStore } from './widgetStore';
