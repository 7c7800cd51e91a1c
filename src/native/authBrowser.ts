import InAppBrowser from 'react-native-inappbrowser-reborn';
import { colors } from '../config';
import type { AuthBrowser } from '../services/adapters';

const REDIRECT_URL = 'goingtwice://marketplace';

export const authBrowser: AuthBrowser = {
  async openAuthorization(authorizationUrl) {
    const result = await InAppBrowser.openAuth(authorizationUrl, REDIRECT_URL, {
      // Sharing Safari's cookies saves a user who is signed in to eBay from typing the password.
      ephemeralWebSession: false,
      // The tab must survive a switch to another app for eBay's verification code.
      forceCloseOnRedirection: false,
      showInRecents: true,
      showTitle: true,
      toolbarColor: colors.background,
    });
    return result.type === 'success' ? result.url : null;
  },
};
