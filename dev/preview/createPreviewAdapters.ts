import { version } from '../../package.json';
import type { Adapters } from '../../src/services';
import { createStandIns } from '../standIns';
import {
  BrowserLinkHandler,
  browserNetworkMonitor,
  browserRegionalSettingsReader,
  fileInputImagePicker,
  localStorageTokenStore,
} from './browserAdapters';
import { BrowserPushGateway } from './BrowserPushGateway';
import { BrowserTimePicker } from './BrowserTimePicker';
import { popupAuthBrowser } from './popupAuthBrowser';
import type { PreviewOptions } from './previewOptions';

export function createPreviewAdapters(apiUrl: string, options: PreviewOptions) {
  return {
    ...createStandIns(),
    config: { apiUrl, appVersion: version, platform: options.platform },
    authBrowser: popupAuthBrowser,
    crashReporter: { recordError: console.error },
    imagePicker: fileInputImagePicker,
    linkHandler: new BrowserLinkHandler(),
    networkMonitor: browserNetworkMonitor,
    pushGateway: new BrowserPushGateway(options),
    regionalSettingsReader: browserRegionalSettingsReader,
    tokenStore: localStorageTokenStore,
    TimePicker: BrowserTimePicker,
  } satisfies Adapters;
}
