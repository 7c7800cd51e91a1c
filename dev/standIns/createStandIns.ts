import {
  FakeAuthBrowser,
  FakeBackgroundScheduler,
  FakeCrashReporter,
  FakeHaptics,
  FakeImagePicker,
  FakeLinkHandler,
  FakeNetworkMonitor,
  FakeRegionalSettingsReader,
  FakeTokenStore,
  FakeWidgetStore,
} from './deviceStandIns';
import { FakeLiveActivityController } from './FakeLiveActivityController';
import { FakePushGateway } from './FakePushGateway';

/** Creates an in-memory stand-in for every adapter except `config` and `TimePicker`. */
export function createStandIns() {
  return {
    authBrowser: new FakeAuthBrowser(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    crashReporter: new FakeCrashReporter(),
    haptics: new FakeHaptics(),
    imagePicker: new FakeImagePicker(),
    linkHandler: new FakeLinkHandler(),
    liveActivityController: new FakeLiveActivityController(),
    networkMonitor: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(),
    regionalSettingsReader: new FakeRegionalSettingsReader(),
    tokenStore: new FakeTokenStore(),
    widgetStore: new FakeWidgetStore(),
  };
}
