import type {
  ImagePicker,
  NetworkMonitor,
  RegionalSettingsReader,
  TokenStore,
} from '../../src/services';
import { FakeLinkHandler } from '../standIns';

const TOKEN_KEY = 'sessionToken';
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';

export const localStorageTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  readSignedOutTokens: async () =>
    JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]'),
  writeSignedOutTokens: async tokens =>
    localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};

export const browserNetworkMonitor: NetworkMonitor = {
  subscribeToConnectivity(listener) {
    const handleChange = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', handleChange, {
      signal: controller.signal,
    });
    window.addEventListener('offline', handleChange, {
      signal: controller.signal,
    });
    handleChange();
    return () => controller.abort();
  },
};

export const browserRegionalSettingsReader: RegionalSettingsReader = {
  getRegionalSettings() {
    const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    return { locale, timeZone, uses24HourClock: !hour12 };
  },
};

export const fileInputImagePicker: ImagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/png,image/jpeg';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        // The result stays a File, which the browser's FormData requires.
        resolve(
          file ? Object.assign(file, { uri: URL.createObjectURL(file) }) : null,
        );
      };
      input.click();
    }),
};

export class BrowserLinkHandler extends FakeLinkHandler {
  async openExternalUrl(url: string) {
    await super.openExternalUrl(url);
    window.open(url, '_blank', 'noopener');
  }
}
