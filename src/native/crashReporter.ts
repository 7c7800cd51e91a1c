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

  // `getCrashlytics` installs a global handler that uploads an error's message, and that ends the
  // process also for a non-fatal error.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      if (isFatal) {
        reportCrash(sanitizeError(error), isFatal);
      } else {
        recordError(crashlytics, sanitizeError(error));
      }
    });
  }

  return { recordError: error => recordError(crashlytics, error) };
}
