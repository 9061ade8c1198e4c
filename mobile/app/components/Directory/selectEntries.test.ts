import {readHours} from '@village/contract/hours/readHours';

import {anEntry} from '../../../../contract/test/entries';
import {NO_NARROWING} from './filters';
import {findEntries, narrowEntries} from './selectEntries';

const place = (slug, offset) => ({slug, insee: '72999', clock: [[0, offset]]});
const village = {
  ...place('home', 60),
  neighbours: [place('near', 60), place('east', 240)],
};

const bakery = (name, slug) =>
  anEntry({
    name,
    village: slug,
    category: 'bakery',
    schedule: readHours('Mo-Su 07:00-13:00'),
  });
const entries = [
  bakery('A', 'east'),
  bakery('B', 'unlinked'),
  bakery('C', 'near'),
  bakery('D', 'home'),
];
const names = list => list.map(entry => entry.name);

test.each(['', 'pain'])(
  'the nearest come first for "%s", and a former neighbour not at all',
  query =>
    expect(names(findEntries(entries, query, village))).toEqual([
      'D',
      'C',
      'A',
    ]),
);

test('each entry is open or closed by its own village’s clock', () => {
  const filters = {...NO_NARROWING, kind: 'merchant', openNow: true};
  const openAt = instant =>
    names(narrowEntries(entries, filters, {village, now: Date.parse(instant)}));
  expect(openAt('2027-01-06T04:00:00Z')).toEqual(['A']);
  expect(openAt('2027-01-06T11:00:00Z')).toEqual(['C', 'D']);
});
