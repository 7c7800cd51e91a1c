import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services/adapters';
import { sanitizeError } from '../services/runtime';
import { NativeDeviceModule } from './specs';

/** Crashlytics adds the app version to each report, and queues reports while offline. */
export function createCrashReporter(): CrashReporter {
  if (!NativeDeviceModule.isFirebaseConfigured()) {
    return { recordError: error => console.warn(error) };
  }

  // Importing the package throws in a build that does not link Firebase.
  const {
    getCrashlytics,
    recordError,
  }: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // `getCrashlytics` installs a global handler that would upload an uncaught error's message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(sanitizeError(error), isFatal),
    );
  }

  return {
    recordError: error =>
      recordError(
        crashlytics,
        error instanceof Error ? error : sanitizeError(error),
      ),
  };
}
