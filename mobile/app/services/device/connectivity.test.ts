import {NativeModules} from 'react-native';

// The real library, on a phone that reports a working connection.
jest.unmock('@react-native-community/netinfo');
jest.useFakeTimers();
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => ({
    type: 'cellular',
    isConnected: true,
    isInternetReachable: true,
  }),
});

test('online means that our own server answers, and nothing else is probed', async () => {
  const probe = jest.fn().mockResolvedValue({status: 502});
  global.fetch = probe;
  const listener = jest.fn();

  const stop = require('./connectivity').watchConnectivity(listener);
  await jest.advanceTimersByTimeAsync(100);
  expect(listener.mock.calls).toEqual([[false]]);

  probe.mockResolvedValue({status: 200});
  await jest.advanceTimersByTimeAsync(5000);
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://village.example.org/api/v1/health']),
  );
  stop();
});
