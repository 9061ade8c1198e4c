import {openState} from '@village/contract/hours/openState';
import {readHours} from '@village/contract/hours/readHours';

import {useHoursTexts} from '../../locales/hours';
import {i18n} from '../../locales/i18n';
import {describeState} from './describeState';

const VILLAGE = {clock: [[0, 0]], insee: '72068'};
const BAKERY = 'Tu-Sa 07:00-12:30';

test.each([
  ['fr', BAKERY, '01-09T08:00', 'Ouvert · ferme à 12 h 30'],
  ['en', BAKERY, '01-09T08:00', 'Open · closes at 12:30'],
  ['fr', BAKERY, '01-09T12:10', 'Ferme bientôt · à 12 h 30'],
  ['fr', BAKERY, '01-08T13:00', 'Fermé · ouvre demain à 7 h'],
  ['en', BAKERY, '01-09T13:00', 'Closed · opens Tuesday at 07:00'],
  [
    'en',
    BAKERY,
    '07-14T08:00',
    'Open · closes at 12:30 · public holiday, hours may differ',
  ],
  ['fr', 'Fr 18:00-02:00', '01-08T20:00', 'Ouvert · ferme à 2 h'],
  ['fr', 'Fr 18:00-24:00', '01-08T20:00', 'Ouvert · ferme à minuit'],
  ['fr', 'Sa[1] 09:00-12:00', '01-09T10:00', 'Fermé · ouvre le 6 févr.'],
  ['fr', 'sur rendez-vous', '01-09T10:00', 'Sur rendez-vous'],
  ['fr', 'selon la météo', '01-09T10:00', undefined],
])('in %s, "%s" on %s', async (language, hours, time, text) => {
  await i18n.changeLanguage(language);
  const entry = {schedule: readHours(hours), closure: null};
  const state = openState(entry, VILLAGE, `2027-${time}Z`);
  const wording = {t: useHoursTexts.t, language};
  const status = describeState(state, `2027-${time.slice(0, 5)}`, wording);
  expect(status?.text.replace(/\s/g, ' ')).toBe(text);
});
