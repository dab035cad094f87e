const preset = require('@react-native/jest-preset');

// These packages ship ES modules or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@dr.pogodin',
  'autolinker',
  'nanoid',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/__tests__/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
  testTimeout: 90_000,
};
