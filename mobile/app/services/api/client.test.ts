import {createServer} from 'node:http';

import {resetGenericPassword} from 'react-native-keychain';

import {
  aSession,
  answerWith,
  noSignal,
  refusal,
} from '../../../test/scriptedServer';
import {openSignIn} from '../../auth/openSignIn';
import {currentUser, signOut} from '../../auth/session';
import {store} from '../../redux/store';
import {showToast} from '../../ui/showToast';
import {loadTokens, saveTokens} from '../device/tokens';
import {callApi} from './callApi';
import {http} from './client';
import {keepSession} from './sessionTokens';
import {showFailure} from './showFailure';
import {uploadFile} from './uploadFile';

jest.mock('../../auth/openSignIn');
jest.mock('../../ui/showToast');
jest.mock('../device/formPart');

const isRefresh = ({url}) => url === '/auth/refresh';
const isOffline = () => store.getState().connection.isOffline;
const next = aSession(2);

/** Accepts only the token that its refresh route gives. */
const acceptingNext = config => {
  if (isRefresh(config)) {
    return {data: next};
  }
  return config.headers.Authorization === `Bearer ${next.accessToken}`
    ? {data: 'ok'}
    : refusal(401);
};

beforeEach(() => keepSession(aSession(1)));
afterEach(() => jest.useRealTimers());

test('four calls that get 401 at once share one refresh, and all succeed', async () => {
  const calls = answerWith(acceptingNext);
  const replies = await Promise.all([1, 2, 3, 4].map(() => callApi('GET /me')));

  expect(replies).toEqual(['ok', 'ok', 'ok', 'ok']);
  expect(calls.filter(isRefresh)).toHaveLength(1);
  expect((await loadTokens()).refreshToken).toBe('refresh-2');
});

test('a token about to expire is renewed before the call', async () => {
  await keepSession(aSession(1, {seconds: 10}));
  const calls = answerWith(acceptingNext);
  await callApi('GET /me');

  expect(calls.map(({url}) => url)).toEqual(['/auth/refresh', '/me']);
  expect(calls[1].headers['Accept-Language']).toBe('en');
});

test('the refresh uses the token that another tab has stored since', async () => {
  await saveTokens(aSession(7));
  const calls = answerWith(acceptingNext);
  await callApi('GET /me');

  expect(JSON.parse(calls.find(isRefresh).data)).toEqual({
    refreshToken: 'refresh-7',
  });
});

test('a call is never sent again under another account', async () => {
  const paul = aSession(3, {userId: 'paul'});
  const calls = answerWith(config =>
    isRefresh(config) ? {data: paul} : refusal(401),
  );
  await expect(callApi('PATCH /me', {body: {}})).rejects.toThrow();

  expect(calls.map(({url}) => url)).toEqual(['/me', '/auth/refresh']);
});

test('a second 401 is the answer', async () => {
  const calls = answerWith(config =>
    isRefresh(config) ? {data: next} : refusal(401),
  );
  await expect(callApi('GET /me')).rejects.toMatchObject({status: 401});
  expect(calls).toHaveLength(3);
});

test('a refused refresh signs out', async () => {
  answerWith(() => refusal(401));
  await expect(callApi('GET /me')).rejects.toMatchObject({status: 401});

  expect(currentUser()).toBeNull();
  expect(await loadTokens()).toBeNull();
});

test.each([
  ['the signal drops', noSignal],
  ['the server fails', () => refusal(500)],
  ['the server asks to slow down', () => refusal(429)],
])('the user stays signed in when %s during the refresh', async (_, fault) => {
  answerWith(config => (isRefresh(config) ? fault(config) : refusal(401)));
  await expect(callApi('GET /me')).rejects.toThrow();

  expect(currentUser().id).toBe('marie');
  expect((await loadTokens()).refreshToken).toBe('refresh-1');
});

test('a write refused with 401 leads to the sign-in screen', async () => {
  answerWith(() => refusal(401));
  await callApi('PATCH /me', {body: {}}).catch(showFailure);
  expect(openSignIn).toHaveBeenCalledWith('SignIn');
});

test('a wrong password starts no refresh', async () => {
  const calls = answerWith(() => refusal(401));
  await expect(callApi('POST /auth/sign-in', {body: {}})).rejects.toThrow();
  expect(calls).toHaveLength(1);
});

test('a proxy’s 502 means offline, and any reply of ours means online', async () => {
  answerWith(() => ({status: 502, data: '<html>'}));
  await expect(callApi('GET /health')).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(isOffline()).toBe(true);

  answerWith(() => refusal(404));
  await expect(callApi('GET /health')).rejects.toMatchObject({status: 404});
  expect(isOffline()).toBe(false);
});

test('a silent server times out, with a toast that offers to retry', async () => {
  const server = createServer(() => {});
  await new Promise(listening => server.listen(0, '127.0.0.1', listening));
  const error = await http
    .get(`http://127.0.0.1:${server.address().port}`, {
      adapter: 'http',
      proxy: false,
      timeout: 50,
    })
    .catch(cause => cause);
  server.close();
  const retry = jest.fn();
  showFailure(error, retry);

  expect(http.defaults.timeout).toBe(15_000);
  expect(showToast).toHaveBeenCalledWith(
    'The server is taking too long to answer.',
    {
      tone: 'danger',
      action: {label: 'Retry', onPress: retry},
    },
  );
});

test('Android’s timeout, which comes as a network fault, is a timeout', async () => {
  jest.useFakeTimers();
  const failingAfter = ms => {
    answerWith(config => {
      jest.advanceTimersByTime(ms);
      return noSignal(config);
    });
    return callApi('GET /me').catch(cause => cause.code);
  };
  expect(await failingAfter(14_000)).toBe('unreachable');
  expect(await failingAfter(15_000)).toBe('timeout');
});

test('a keychain that refuses to forget does not stop a sign-out', async () => {
  answerWith(() => ({}));
  resetGenericPassword.mockRejectedValueOnce(new Error('Keystore is busy'));
  await signOut();
  expect(currentUser()).toBeNull();
});

test('an upload times out only after 15 s without progress', async () => {
  jest.useFakeTimers();
  const calls = answerWith(
    ({signal}) =>
      new Promise(stop => signal.addEventListener('abort', () => stop({}))),
  );
  const upload = uploadFile(
    'POST /villages/:slug/photos',
    {},
    {params: {slug: 'a'}},
  ).catch(cause => cause);

  for (let step = 0; step < 4; step++) {
    await jest.advanceTimersByTimeAsync(14_000);
    calls[0].onUploadProgress({});
  }
  expect(calls[0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await upload).toMatchObject({code: 'timeout'});
});
