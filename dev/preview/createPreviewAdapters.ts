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

/** The preview acts as an iPhone, or with `?platform=android` as a phone without push. */
export function createPreviewAdapters(apiUrl: string) {
  const query = new URLSearchParams(window.location.search);
  const platform = query.get('platform') === 'android' ? 'android' : 'ios';
  return {
    ...createStandIns(),
    config: { apiUrl, appVersion: version, platform },
    authBrowser: popupAuthBrowser,
    crashReporter: { recordError: console.error },
    imagePicker: fileInputImagePicker,
    linkHandler: new BrowserLinkHandler(),
    networkMonitor: browserNetworkMonitor,
    pushGateway: new BrowserPushGateway(platform),
    regionalSettingsReader: browserRegionalSettingsReader,
    tokenStore: localStorageTokenStore,
    TimePicker: BrowserTimePicker,
  } satisfies Adapters;
}
