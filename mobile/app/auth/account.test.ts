import {aSession} from '../../test/scriptedServer';
import {
  definePreference,
  readPreference,
  writePreference,
} from '../common/preferences';
import {loadValues} from '../services/storage/savedValues';
import {expireAccount, leaveAccount, receiveUser} from './account';

const draft = definePreference('draft', null, {personal: true});
const topics = definePreference('topics', []);
const signIn = userId => receiveUser(aSession(1, {userId}).user);

beforeEach(() => {
  leaveAccount();
  writePreference(draft, 'Chat perdu');
  writePreference(topics, ['alerts']);
});

test('a guest’s draft survives signing up', () => {
  signIn('marie');
  expect(readPreference(draft)).toBe('Chat perdu');
});

test('a draft waits through an expired session for the same person only', () => {
  signIn('marie');
  expireAccount();
  signIn('marie');
  expect(readPreference(draft)).toBe('Chat perdu');

  expireAccount();
  signIn('paul');
  expect(readPreference(draft)).toBeNull();
});

test('signing out takes the user and the drafts off the device, and no more', async () => {
  signIn('marie');
  leaveAccount();
  expect(await loadValues()).toEqual({
    account: {user: null, ownerId: null},
    topics: ['alerts'],
  });
});
