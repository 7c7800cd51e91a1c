import type { ComponentType } from 'react';
import type {
  AppConfig,
  AuthBrowser,
  BackgroundScheduler,
  CrashReporter,
  Haptics,
  ImagePicker,
  LinkHandler,
  NetworkMonitor,
  RegionalSettingsReader,
  TimePickerProps,
  TokenStore,
} from './deviceServices';
import type { LiveActivityController } from './liveActivityController';
import type { PushGateway } from './pushGateway';
import type { WidgetStore } from './widgetStore';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Adapters {
  config: AppConfig;
  authBrowser: AuthBrowser;
  backgroundScheduler: BackgroundScheduler;
  crashReporter: CrashReporter;
  haptics: Haptics;
  imagePicker: ImagePicker;
  linkHandler: LinkHandler;
  liveActivityController: LiveActivityController;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  regionalSettingsReader: RegionalSettingsReader;
  tokenStore: TokenStore;
  widgetStore: WidgetStore;
  TimePicker: ComponentType<TimePickerProps>;
}
