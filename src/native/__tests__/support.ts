import { Platform } from 'react-native';

export function setPlatform(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}

export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
