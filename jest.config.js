const ESM_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  '@shopify',
  'lucide-react-native',
  'react-error-boundary',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 30_000,
  // A worker otherwise grows to over 2 GB.
  workerIdleMemoryLimit: '700MB',
};
