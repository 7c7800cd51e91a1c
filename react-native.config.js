const { existsSync } = require('node:fs');
const path = require('node:path');

// Crashlytics's Xcode build phase fails without this file, so iOS links Firebase only when it exists.
const hasIosFirebaseFile = existsSync(
  path.join(__dirname, 'ios', 'GoogleService-Info.plist'),
);
const firebaseLinking = hasIosFirebaseFile ? {} : { platforms: { ios: null } };

module.exports = {
  project: { ios: { automaticPodsInstallation: true } },
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
