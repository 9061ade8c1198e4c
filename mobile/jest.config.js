const path = require('node:path');

const platform = process.env.PHONE_PLATFORM ?? 'ios';

// Keeps Node's `fetch`, which Expo's runtime would replace with a native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@notifee',
  '@sentry',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: 'jest-expo',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: ['<rootDir>/{app,test}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/test/setup.js', '<rootDir>/../contract/test/seed.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.js'),
        plugins: ['dynamic-import-node'],
        caller: {name: 'metro', bundler: 'metro', platform},
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    // Its React Native build gets empty replies from a real server under Jest.
    '^axios$': require.resolve('axios'),
    '^@village/contract/(.*)$': '<rootDir>/../contract/src/$1',
    '^phone-app-settings$': '<rootDir>/test/settings.json',
  },
  maxWorkers: '100%',
  clearMocks: true,
  testTimeout: 30_000,
};
