import {expect, test} from 'vitest';

import {aClub, anEntry} from '../../test/entries';
import {readHours} from '../hours/readHours';
import {entriesToReview} from './gaps';

const NOW = Date.parse('2027-07-04T10:00:00Z');

const aShop = (name, fields = {}) =>
  anEntry({
    name,
    phone: '0261910001',
    address: '3 place de l’Église',
    hours: 'Mo-Fr 09:00-12:00',
    schedule: readHours('Mo-Fr 09:00-12:00'),
    hoursConfirmedAt: '2027-01-05T10:00:00Z',
    ...fields,
  });

test('lists what each entry lacks, the neediest first', () => {
  const entries = [
    aShop('Complete, confirmed 180 days ago'),
    aShop('Old', {hoursConfirmedAt: '2027-01-05T09:59:00Z'}),
    aShop('Imported', {hoursConfirmedAt: null, hours: 'varie', schedule: null}),
    anEntry({name: 'Bare'}),
    aClub({name: 'A club needs no hours', description: 'Judo pour tous'}),
    aClub({name: 'Silent club'}),
  ];
  expect(entriesToReview(entries, NOW).map(({id, gaps}) => [id, gaps])).toEqual(
    [
      ['Bare', ['noHours', 'noContact', 'noAddress']],
      ['Imported', ['unreadHours', 'staleHours']],
      ['Old', ['staleHours']],
      ['Silent club', ['noDescription']],
    ],
  );
});
