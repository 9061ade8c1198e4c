// Gives the app what it has on a phone in place of Node's globals and builds.
import {networking as mockNetworking} from './network';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: mockNetworking,
}));
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));
jest.mock('joi', () => jest.requireActual('joi/dist/joi-browser.min.js'));

Object.assign(globalThis, {
  self: globalThis,
  FormData: require('react-native/Libraries/Network/FormData').default,
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest')
    .default,
});
