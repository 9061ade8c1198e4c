import {aSession, answerWith, noSignal} from '../../../../test/scriptedServer';
import {leaveAccount} from '../../../auth/account';
import {currentUser} from '../../../auth/session';
import {readPreference} from '../../../common/preferences';
import {keepSession} from '../../../services/api/sessionTokens';
import {
  pendingFavourites,
  setFavourite,
  syncFavourites,
} from './pendingFavourites';

const session = aSession(1);
const holding = favourites => ({data: {...session.user, favourites}});
const summary = calls => calls.map(({method, url}) => `${method} ${url}`);

beforeEach(leaveAccount);

test('a heart that a guest took back is not taken from the account', async () => {
  setFavourite('garage', true);
  setFavourite('garage', false);
  setFavourite('bakery', true);
  const calls = answerWith(() => holding(['bakery', 'garage']));
  await keepSession(session);
  await syncFavourites();

  expect(summary(calls)).toEqual(['post /me/favourites']);
  expect(JSON.parse(calls[0].data)).toEqual({entryIds: ['bakery']});
  expect(currentUser().favourites).toEqual(['bakery', 'garage']);
  expect(readPreference(pendingFavourites)).toEqual({});
});

test('a change that could not be sent waits for the next try', async () => {
  await keepSession(session);
  setFavourite('bakery', true);
  answerWith(noSignal);
  await syncFavourites();
  expect(readPreference(pendingFavourites)).toEqual({bakery: true});

  answerWith(() => holding(['bakery']));
  await syncFavourites();
  expect(readPreference(pendingFavourites)).toEqual({});
});

test('the last tap wins when it comes while the first is on its way', async () => {
  await keepSession(session);
  setFavourite('bakery', true);
  const calls = answerWith(({method}) => {
    setFavourite('bakery', false);
    return holding(method === 'post' ? ['bakery'] : []);
  });
  await syncFavourites();

  expect(summary(calls)).toEqual([
    'post /me/favourites',
    'delete /me/favourites/bakery',
  ]);
  expect(currentUser().favourites).toEqual([]);
});
