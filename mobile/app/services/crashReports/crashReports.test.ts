import * as Sentry from '@sentry/browser';
import fc from 'fast-check';

import * as config from '../../config';
import {
  reportError,
  reportFailedCall,
  setCrashUser,
  startCrashReports,
} from './crashReports';
import {scrubText} from './scrub';

const mockSent = [];

jest.mock('../../config', () => ({__esModule: true, sentryDsn: null}));
// The JavaScript SDK that the phone's is built on, sending to a list.
jest.mock('@sentry/react-native', () => {
  const sdk = require('@sentry/browser');
  const transport = () => ({
    send: async envelope => mockSent.push(envelope) && {},
    flush: async () => true,
  });
  return {...sdk, init: options => sdk.init({...options, transport})};
});

const EMAIL = 'lea@example.org';
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJ1MSJ9.Zm9vYmFyLXNpZ25hdHVyZQ';

async function sentEvents() {
  await Sentry.flush();
  return mockSent.splice(0).map(([, [[, event]]]) => event);
}

test('nothing starts without a DSN', () => {
  startCrashReports();
  reportError(new Error('Boom'));
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(() => {
    config.sentryDsn = 'https://key@sentry.example.org/1';
    startCrashReports();
  });

  test('an error carries the user’s id and nothing personal', async () => {
    Sentry.setUser({id: 'u1', email: EMAIL});
    Sentry.setExtra('body', {password: 'tournesol'});
    Sentry.addBreadcrumb({
      category: 'xhr',
      data: {url: '/entries?q=sage-femme'},
    });
    Sentry.getCurrentScope().addEventProcessor(event => ({
      ...event,
      request: {url: '/entries?q=sage-femme', data: 'tournesol'},
    }));
    reportError(new TypeError(`No ${EMAIL} with Bearer ${TOKEN}`));

    const [event] = await sentEvents();
    expect(event.user).toEqual({id: 'u1'});
    expect(event.exception.values[0]).toMatchObject({
      type: 'TypeError',
      value: 'No [e-mail] with Bearer [hidden]',
    });
    expect(JSON.stringify(event)).not.toMatch(/lea@|eyJ|tournesol|sage-femme/);
  });

  test('a failed call is reported without its query, and with no user once signed out', async () => {
    setCrashUser(null);
    reportFailedCall({
      method: 'get',
      path: '/villages/valmoulin/entries?q=sage-femme',
      status: 503,
    });

    const [event] = await sentEvents();
    expect(event.message).toBe('GET /villages/valmoulin/entries failed: 503');
    expect(event.user).toBeUndefined();
    expect(JSON.stringify(event)).not.toContain('sage-femme');
  });
});

test('no e-mail address, query or token survives in a text', () => {
  const token = fc
    .uint8Array({minLength: 24, maxLength: 48})
    .map(bytes => Buffer.from(bytes).toString('base64url'));
  const query = fc.webQueryParameters().map(text => `?q=${text}`);
  fc.assert(
    fc.property(
      fc.lorem(),
      fc.oneof(fc.emailAddress(), token, query),
      (words, secret) => {
        expect(scrubText(`${words} /path/${secret} ${words}`)).not.toContain(
          secret,
        );
      },
    ),
  );
});

test('names from the code stay readable', () => {
  const message =
    'Error #185: navigation.getParent is not a function in DirectoryEntryDetailScreen';
  expect(scrubText(message)).toBe(message);
});
