import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '../crashReporter';
import { NativeDeviceModule } from '../specs';

jest.mock('../specs', () => require('./specsMock'));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('a build without Firebase does not start Crashlytics', () => {
  NativeDeviceModule.isFirebaseConfigured.mockReturnValue(false);

  createCrashReporter();

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a build with Firebase sends a non-fatal error to Crashlytics', () => {
  NativeDeviceModule.isFirebaseConfigured.mockReturnValue(true);

  createCrashReporter().recordError(new Error('ApiError 503'));

  expect(recordError).toHaveBeenCalledWith(
    expect.anything(),
    new Error('ApiError 503'),
  );
});

test("an uncaught error reaches Crashlytics's handler without its message", () => {
  NativeDeviceModule.isFirebaseConfigured.mockReturnValue(true);
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('collector@example.com'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test("an uncaught non-fatal error bypasses Crashlytics's handler, which would end the process", () => {
  NativeDeviceModule.isFirebaseConfigured.mockReturnValue(true);
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('collector@example.com'), false);

  expect(crashlyticsHandler).not.toHaveBeenCalled();
  expect(recordError).toHaveBeenCalledWith(
    expect.anything(),
    new Error('TypeError'),
  );
});
