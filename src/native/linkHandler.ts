import { Linking, Platform } from 'react-native';
import type { LinkHandler } from '../services/adapters';
import type { ErrorReporter } from '../services/runtime';
import { NativeDeviceModule } from './specs';

function getLaunchUrl(): Promise<string | null> {
  return Platform.OS === 'ios'
    ? NativeDeviceModule.getSceneUrl()
    : Linking.getInitialURL();
}

export function createLinkHandler(reportError: ErrorReporter): LinkHandler {
  return {
    openExternalUrl: url => Linking.openURL(url),

    subscribeToDeepLinks(listener) {
      // When a background task started the process, the launch link also arrives as an event.
      let isLaunchUrlSuperseded = false;

      const subscription = Linking.addEventListener('url', ({ url }) => {
        isLaunchUrlSuperseded = true;
        listener(url);
      });
      getLaunchUrl()
        .then(launchUrl => {
          if (launchUrl && !isLaunchUrlSuperseded) {
            listener(launchUrl);
          }
        })
        .catch(reportError);

      return () => {
        isLaunchUrlSuperseded = true;
        subscription.remove();
      };
    },
  };
}
