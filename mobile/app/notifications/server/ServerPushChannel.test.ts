import {aNotification, resetPhone} from '../../../test/notifications';
import {aSession, answerWith, noSignal} from '../../../test/scriptedServer';
import {signInWith} from '../../auth/session';
import {SILENCE_MS} from './openStream';
import {LAST_RETRY_MS, ServerPushChannel} from './ServerPushChannel';

const TOKEN = 'the secret of this device';
let streams, channel, arrived, calls;

/** Stands in for the stream's request, which a test feeds and cuts at will. */
class StreamRequest extends EventTarget {
  status = 200;
  responseText = '';
  isOpen = true;
  open = (_method, url) => (this.url = url);
  setRequestHeader() {}
  send = () => streams.push(this);
  abort = () => {
    this.isOpen = false;
    this.dispatchEvent(new Event('loadend'));
  };
  write(text) {
    this.responseText += text;
    this.dispatchEvent(new Event('progress'));
    return pass(0);
  }
}

const pass = ms => jest.advanceTimersByTimeAsync(ms);
const frame = sequence =>
  `event: notification\ndata: ${JSON.stringify(aNotification(sequence))}\n\n`;
const topicsSent = () => calls.map(({data}) => JSON.parse(data).topics);

beforeEach(async () => {
  jest.useFakeTimers();
  global.XMLHttpRequest = StreamRequest;
  resetPhone();
  [streams, arrived] = [[], []];
  calls = answerWith(() => ({data: {}}));
  channel = new ServerPushChannel();
  channel.onMessage(({id}) => arrived.push(id));
  await channel.register(TOKEN, ['valmoulin:alerts']);
});

afterEach(() => channel.close());

test('a cut stream resumes after the last whole notification, and repeats none', async () => {
  await streams[0].write(frame(1).slice(0, 40));
  await streams[0].write(frame(1).slice(40) + frame(2).slice(0, 40));
  streams[0].abort();
  await pass(2000);
  await streams[1].write(frame(1) + frame(2));

  expect(arrived).toEqual(['n1', 'n2']);
  expect(streams[1].url).toBe(
    'https://village.example.org/api/v1/devices/current/stream?after=1',
  );
});

test('a stream is kept while it beats, and reopened when it goes silent', async () => {
  await pass(SILENCE_MS - 1);
  await streams[0].write('event: heartbeat\ndata: {}\n\n');
  await pass(SILENCE_MS - 1);
  expect(streams).toHaveLength(1);

  await pass(2001);
  expect(streams.map(({isOpen}) => isOpen)).toEqual([false, true]);
});

test('tries are spaced out while the server is down, and a change made meanwhile is kept', async () => {
  calls = answerWith(noSignal);
  await channel.setTopics(['valmoulin:events']);
  await pass(10 * LAST_RETRY_MS);
  expect(calls.length).toBeGreaterThanOrEqual(10);
  expect(calls.length).toBeLessThanOrEqual(26);

  calls = answerWith(() => ({data: {}}));
  await pass(LAST_RETRY_MS);
  expect(topicsSent()).toEqual([['valmoulin:events']]);
  expect(streams.map(({isOpen}) => isOpen)).toEqual([false, true]);
});

test('registering twice at once leaves one stream', async () => {
  await Promise.all([channel.register(TOKEN, []), channel.register(TOKEN, [])]);
  expect(streams.filter(({isOpen}) => isOpen)).toHaveLength(1);
});

test('a tab whose stream was taken does not fight for it', async () => {
  await streams[0].write('event: replaced\ndata: {}\n\n');
  await pass(10 * LAST_RETRY_MS);
  expect(streams.map(({isOpen}) => isOpen)).toEqual([false]);
});

test('a new session is joined at the next heartbeat, once', async () => {
  const session = aSession(2);
  await signInWith(Promise.resolve(session));
  await streams[0].write('event: heartbeat\ndata: {}\n\n');
  await streams[0].write('event: heartbeat\ndata: {}\n\n');

  expect(calls.slice(1).map(({headers}) => headers.Authorization)).toEqual([
    `Bearer ${session.accessToken}`,
  ]);
});
