import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {
  aSession,
  answerWith,
  noSignal,
  refusal,
} from '../../../test/scriptedServer';
import {leaveAccount} from '../../auth/account';
import {store} from '../../redux/store';
import {loadReply, saveReply} from '../storage/savedReplies';
import {callApi} from './callApi';
import {keepSession} from './sessionTokens';
import {usePages} from './usePages';
import {useRead} from './useRead';

jest.mock('../../ui/showToast');
jest.useFakeTimers();

const wrapper = ({children}) => <Provider store={store}>{children}</Provider>;
const never = () => new Promise(() => {});
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

const readVillage = slug =>
  renderHook(params => useRead('GET /villages/:slug', {params}), {
    wrapper,
    initialProps: {slug},
  });

const saveVillage = slug =>
  saveReply(
    `/villages/${slug}`,
    {body: {slug}, etag: 'W/"1"', savedAt: 1, personal: false},
    () => 0,
  );

beforeEach(async () => {
  leaveAccount();
  await AsyncStorage.clear();
});

test('saved data shows before any reply, and never under another village', async () => {
  await saveVillage('a');
  answerWith(never);
  const {result, rerender} = readVillage('a');
  await waitFor(() => expect(result.current.data).toEqual({slug: 'a'}));

  rerender({slug: 'b'});
  expect(result.current).toMatchObject({data: undefined, isLoading: true});
});

test('a 304 keeps the same object and renews the copy’s date', async () => {
  await saveVillage('a');
  const calls = answerWith(() => ({status: 304}));
  const {result} = readVillage('a');
  await settle();
  const {data} = result.current;
  await act(result.current.refresh);

  expect(calls.map(call => call.headers['If-None-Match'])).toEqual([
    'W/"1"',
    'W/"1"',
  ]);
  expect(result.current.data).toBe(data);
  expect((await loadReply('/villages/a')).savedAt).toBeGreaterThan(1);
});

test('the copy outlasts a lost signal, but not a 404', async () => {
  await saveVillage('a');
  answerWith(noSignal);
  const {result} = readVillage('a');
  await settle();
  expect(result.current).toMatchObject({data: {slug: 'a'}, error: {status: 0}});

  answerWith(() => refusal(404));
  await act(result.current.refresh);
  await settle();
  expect(result.current).toMatchObject({data: undefined, error: {status: 404}});
  expect(await loadReply('/villages/a')).toBeUndefined();
});

test('a write refreshes what is on screen, unless it is quiet', async () => {
  let name = 'Before';
  answerWith(() => ({data: {name}}));
  const {result} = readVillage('a');
  await settle();
  name = 'After';
  const write = {params: {slug: 'a'}, body: {name}};

  await callApi('PATCH /villages/:slug', {...write, quiet: true});
  await settle();
  expect(result.current.data.name).toBe('Before');
  await act(() => callApi('PATCH /villages/:slug', write));
  await waitFor(() => expect(result.current.data.name).toBe('After'));
});

test('private data leaves the screen and the device when another account signs in', async () => {
  await keepSession(aSession(1));
  answerWith(() => ({
    data: {secret: 1},
    headers: {'cache-control': 'private, no-cache'},
  }));
  const {result} = readVillage('a');
  await settle();
  expect(await loadReply('/villages/a')).toMatchObject({personal: true});

  answerWith(noSignal);
  await act(() => keepSession(aSession(2, {userId: 'paul'})));
  await settle();
  expect(result.current).toMatchObject({data: undefined, error: {status: 0}});
  expect(await loadReply('/villages/a')).toBeUndefined();
});

test('a private reply that arrives after signing out is not saved', async () => {
  await keepSession(aSession(1));
  let answer;
  answerWith(() => new Promise(resolve => (answer ??= resolve)));
  const {result} = readVillage('a');
  await settle();
  act(leaveAccount);
  answer({data: {secret: 1}, headers: {'cache-control': 'private'}});
  await settle();

  expect(result.current.data).toBeUndefined();
  expect(await loadReply('/villages/a')).toBeUndefined();
});

test('pages add up until the cursor runs out', async () => {
  answerWith(({url}) => ({
    data: url.endsWith('?cursor=two')
      ? {items: [3], nextCursor: null}
      : {items: [1, 2], nextCursor: 'two'},
  }));
  const {result} = renderHook(() => usePages('GET /villages'), {wrapper});
  await settle();
  act(() => {
    result.current.loadMore();
  });
  await settle();

  expect(result.current.data).toEqual({items: [1, 2, 3], nextCursor: null});
  expect(result.current.loadMore).toBeUndefined();
});
