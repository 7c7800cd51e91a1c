import { Platform } from 'react-native';
import type { Adapters } from '../services/adapters';
import { createErrorReporter } from '../services/runtime';
import { readAppConfig } from './appConfig';
import { authBrowser } from './authBrowser';
import { createBackgroundScheduler } from './backgroundScheduler';
import { createCrashReporter } from './crashReporter';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { createLinkHandler } from './linkHandler';
import { liveActivityController } from './liveActivityController';
import { createNetworkMonitor } from './networkMonitor';
import { createPushGateway } from './push';
import { regionalSettingsReader } from './regionalSettingsReader';
import { TimePickerDialog, TimePickerSheet } from './timePicker';
import { tokenStore } from './tokenStore';
import { widgetStore } from './widgetStore';

export function createNativeAdapters(): Adapters {
  const crashReporter = createCrashReporter();
  const reportError = createErrorReporter(crashReporter);
  return {
    config: readAppConfig(),
    authBrowser,
    backgroundScheduler: createBackgroundScheduler(reportError),
    crashReporter,
    haptics,
    imagePicker,
    linkHandler: createLinkHandler(reportError),
    liveActivityController,
    networkMonitor: createNetworkMonitor(),
    pushGateway: createPushGateway(reportError),
    regionalSettingsReader,
    tokenStore,
    widgetStore,
    TimePicker: Platform.OS === 'ios' ? TimePickerSheet : TimePickerDialog,
  };
}
