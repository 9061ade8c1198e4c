/* global jest */
// Stand-ins for the native modules: each library's own, where it ships one.
require('react-native-gesture-handler/jestSetup');

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{languageTag: 'en-GB'}]),
}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

jest.mock('react-native-keychain', () => {
  const saved = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      saved.set(service, {username, password});
    }),
    getGenericPassword: jest.fn(
      async ({service}) => saved.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({service}) => saved.delete(service)),
  };
});

jest.mock('react-native-maps', () => {
  const {Component, createElement} = require('react');
  class NativeMap extends Component {
    animateToRegion = jest.fn();
    render() {
      return createElement('NativeMap', this.props);
    }
  }
  return {__esModule: true, default: NativeMap, Marker: 'Marker'};
});
