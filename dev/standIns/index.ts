export { createStandIns } from './createStandIns';
export {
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
export { Emitter } from './Emitter';
export { FakeLiveActivityController } from './FakeLiveActivityController';
export { FakePushGateway, type PushGatewayCall } from './FakePushGateway';
