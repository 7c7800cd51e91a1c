import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';
import DeviceInfo from 'react-native-device-info';
import type { AppConfig } from '../services/adapters';

const DEV_API_PORT = 8000;

/** Metro's host is the one address that a simulator, an emulator and a phone each already reach. */
function getDevApiUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname || 'localhost'}:${DEV_API_PORT}`;
}

function getApiUrl(): string {
  const configuredUrl = Config.API_URL?.trim().replace(/\/+$/, '');
  if (__DEV__) {
    return configuredUrl || getDevApiUrl();
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `A release build requires an https API_URL in .env; got "${configuredUrl ?? ''}".`,
    );
  }
  return configuredUrl;
}

export function readAppConfig(): AppConfig {
  return {
    apiUrl: getApiUrl(),
    appVersion: DeviceInfo.getVersion(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  };
}
