import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {writeOsm} from '../osm/writeOsm';
import {readHours} from '../readHours';

function asOsm(text) {
  const schedule = readHours(text);
  return schedule && writeOsm(schedule.rules);
}

const BOOKED = '"sur rendez-vous"';

const UNDERSTOOD = {
  'days and times': [
    [
      'Garage : L-V 9h-18h, pause déjeuner 12h-13h',
      'Mo-Fr 09:00-18:00; Mo-Su 12:00-13:00 off',
    ],
    ['Ts les jours sf lundi 9h-12h', 'Tu-Su 09:00-12:00'],
    ['Mar 9h-12h, Sa 9h-11h', 'Tu 09:00-12:00; Sa 09:00-11:00'],
    ['Samedi 19h-22h, dimanche midi 12h-14h', 'Sa 19:00-22:00; Su 12:00-14:00'],
    [
      'Matin : lun-ven 9h-12h. Après-midi : lundi et jeudi 14h-17h',
      'Mo-Fr 09:00-12:00, Mo,Th 14:00-17:00',
    ],
    [
      'Du mardi au samedi 7h-13h et 15h30-19h, dimanche 7h-12h30',
      'Tu-Sa 07:00-13:00,15:30-19:00; Su 07:00-12:30',
    ],
    [
      'Le Lundi : de 09h00 à 12h00 de 14h00 à 17h00\r\nDu Jeudi au Vendredi : de 09h00 à 12h00',
      'Th-Fr 09:00-12:00; Mo 09:00-12:00,14:00-17:00',
    ],
    ['LUN-VEN 8H30/12H - 14H/18H', 'Mo-Fr 08:30-12:00,14:00-18:00'],
    ['lun. – ven. : 9 h 30 – 12 h', 'Mo-Fr 09:30-12:00'],
    ['Mar 09:00-12:00', 'Tu 09:00-12:00'],
    [
      'lundi - mardi - jeudi 9h 12h 14h 18h',
      'Mo-Tu,Th 09:00-12:00,14:00-18:00',
    ],
    [
      'Les lundis, mercredis et vendredis de 9 à 12 heures',
      'Mo,We,Fr 09:00-12:00',
    ],
    ['Ouvert 7j/7 de 7h à minuit', 'Mo-Su 07:00-24:00'],
    ['24h/24 et 7j/7', 'Mo-Su 00:00-24:00'],
    ['Vendredi 18h-2h', 'Fr 18:00-02:00'],
    ['Du vendredi au lundi de 9h à midi', 'Mo,Fr-Su 09:00-12:00'],
    ['9-12 et 14-19', 'Mo-Su 09:00-12:00,14:00-19:00'],
    [
      '9h-12h du lundi au vendredi, 9h-11h le samedi',
      'Mo-Fr 09:00-12:00; Sa 09:00-11:00',
    ],
    [
      '9h-19h du lundi au vendredi, samedi 9h-12h',
      'Mo-Fr 09:00-19:00; Sa 09:00-12:00',
    ],
    [
      'Lundi\n9h-12h\n14h-18h\nMardi\nFermé\nMercredi\n9h-12h',
      'Mo 09:00-12:00,14:00-18:00; We 09:00-12:00; Tu off',
    ],
    [
      'En semaine 8h-19h non-stop, le week-end 9h-13h',
      'Mo-Fr 08:00-19:00; Sa-Su 09:00-13:00',
    ],
    [
      'Lundi : le matin de 9h à 12h et l’après-midi de 14h à 17h',
      'Mo 09:00-12:00,14:00-17:00',
    ],
    [
      'Horaires d’ouverture au public : mardi entre 14h et 18h.',
      'Tu 14:00-18:00',
    ],
    ['Le 1er et 3ème samedi du mois de 9h à 12h', 'Sa[1,3] 09:00-12:00'],
    ['Samedi 9h-12h (semaines paires)', 'week 02-52/2 Sa 09:00-12:00'],
  ],
  'the particular over the general': [
    [
      'Mercredi 9h-12h. Du lundi au samedi 9h-19h',
      'Mo-Sa 09:00-19:00; We 09:00-12:00',
    ],
    ['9h-19h, dimanche 9h-12h', 'Mo-Su 09:00-19:00; Su 09:00-12:00'],
    ['Lundi 9h-12h\nLundi 14h-17h', 'Mo 09:00-12:00, Mo 14:00-17:00'],
    [
      'Du lundi au vendredi 9h-12h et le mardi 14h-17h',
      'Mo-Fr 09:00-12:00, Tu 14:00-17:00',
    ],
    [
      'Dimanche et jours fériés 8h-12h, du mardi au samedi 8h-19h',
      'Tu-Sa 08:00-19:00; Su 08:00-12:00; PH 08:00-12:00',
    ],
    [
      'Tous les jours 8h-20h, y compris les jours fériés',
      'Mo-Su 08:00-20:00; PH 08:00-20:00',
    ],
  ],
  closings: [
    ['Fermé le lundi, du mardi au samedi 9h-19h', 'Tu-Sa 09:00-19:00; Mo off'],
    ['7h-19h30, fermé le mercredi', 'Mo-Su 07:00-19:30; We off'],
    [
      'lundi fermé mardi 9h-12h dimanche fermé',
      'Tu 09:00-12:00; Mo off; Su off',
    ],
    [
      'Lun-sam 9h-19h. Fermé dimanche et jours fériés',
      'Mo-Sa 09:00-19:00; Su off; PH off',
    ],
    ['Tous les jours sauf le lundi de 9h à 19h', 'Tu-Su 09:00-19:00'],
    [
      'Tous les jours 9h-19h sauf le dimanche 9h-12h',
      'Mo-Sa 09:00-19:00; Su 09:00-12:00',
    ],
    [
      'Lun-ven 9h-12h sauf mercredi, samedi 9h-11h',
      'Mo-Tu,Th-Fr 09:00-12:00; Sa 09:00-11:00',
    ],
    [
      'Du lundi au vendredi 9h-12h sauf jours fériés',
      'Mo-Fr 09:00-12:00; PH off',
    ],
    [
      'Tlj 7h-13h 15h-19h, fermé le dimanche après-midi et le lundi',
      'Mo-Su 07:00-13:00,15:00-19:00; Su 15:00-19:00 off; Mo off',
    ],
    [
      'Mar-dim 12h-14h et 19h-22h sauf dimanche soir',
      'Tu-Su 12:00-14:00,19:00-22:00; Su 19:00-22:00 off',
    ],
    [
      'Lun-ven 8h-18h, fermé entre 12h et 14h',
      'Mo-Fr 08:00-18:00; Mo-Su 12:00-14:00 off',
    ],
    [
      'Lun-ven 9h-12h. Fermé en août, le 1er mai et le lundi de Pâques',
      'Mo-Fr 09:00-12:00; Aug off; May 01 off; easter +1 day off',
    ],
    [
      'Lun-ven 9h-12h. Fermeture annuelle du 24 décembre au 2 janvier',
      'Mo-Fr 09:00-12:00; Dec 24-Jan 02 off',
    ],
    [
      '9h-19h, fermé le lundi sauf en juillet et août',
      'Mo-Su 09:00-19:00; Mo off; Jul,Aug Mo unknown',
    ],
  ],
  seasons: [
    [
      'Lun-ven 9h-12h 14h-17h. En août : fermé l’après-midi',
      'Mo-Fr 09:00-12:00,14:00-17:00; Aug 14:00-17:00 off',
    ],
    [
      'Juillet-août : tlj 10h-19h. Le reste de l’année : samedi 14h-18h',
      'Sa 14:00-18:00; Jul-Aug 10:00-19:00',
    ],
    [
      'Mai-juin :\nLundi : fermé\nMardi : 9h-12h',
      'May-Jun Tu 09:00-12:00; May-Jun Mo off',
    ],
    [
      'Du 1er avril au 30 septembre : lun-ven 9h-19h, samedi 9h-12h. D’octobre à mars : lun-ven 10h-17h',
      'Oct-Mar Mo-Fr 10:00-17:00; Apr-Sep Mo-Fr 09:00-19:00; Apr-Sep Sa 09:00-12:00',
    ],
    [
      'Été (du 15/06 au 15/09) : tous les jours 10h-19h',
      'Jun 15-Sep 15 10:00-19:00',
    ],
    [
      'Du mardi au samedi 9h-18h, juillet-août 9h-20h',
      'Tu-Sa 09:00-18:00; Jul-Aug Tu-Sa 09:00-20:00',
    ],
    [
      'Mar-sam 9h-19h, dimanche 9h-12h en juillet et août',
      'Tu-Sa 09:00-19:00; Jul,Aug Su 09:00-12:00',
    ],
    [
      'Mar-sam 9h-18h. En août : lun-ven 9h-12h',
      'Tu-Sa 09:00-18:00; Aug Sa unknown; Aug Mo-Fr 09:00-12:00',
    ],
    [
      '9h-19h d’avril à septembre, 9h-17h d’octobre à mars. Fermé le lundi',
      'Oct-Mar 09:00-17:00; Apr-Sep 09:00-19:00; Mo off',
    ],
  ],
  appointments: [
    ['Uniquement sur rendez-vous', `Mo-Su ${BOOKED}`],
    ['Du lundi au vendredi 9h-19h sur RDV', `Mo-Fr 09:00-19:00 ${BOOKED}`],
    [
      'Lun-ven 9h-19h, samedi 9h-12h. Sur rendez-vous',
      `Mo-Fr 09:00-19:00 ${BOOKED}; Sa 09:00-12:00 ${BOOKED}`,
    ],
    [
      'Lun-ven 9h-12h, samedi sur rendez-vous',
      `Mo-Fr 09:00-12:00; Sa ${BOOKED}`,
    ],
    [
      'Lun-ven 9h-12h sur rendez-vous le samedi',
      `Mo-Fr 09:00-12:00; Sa ${BOOKED}`,
    ],
    [
      'Lun-ven 9h-12h sans rdv, 14h-18h sur rdv',
      `Mo-Fr 09:00-12:00, Mo-Fr 14:00-18:00 ${BOOKED}`,
    ],
    [
      'Lun-ven 9h-12h, l’après-midi sur rendez-vous',
      `Mo-Fr 09:00-12:00, Mo-Fr ${BOOKED}`,
    ],
    ['Mardi 9h-12h et sur rendez-vous', `Mo-Su ${BOOKED}, Tu 09:00-12:00`],
  ],
};

describe.each(Object.entries(UNDERSTOOD))('%s', (_, cases) => {
  test.each(cases)('%s', (text, osm) => {
    expect(asOsm(text)).toBe(osm);
  });
});

test.each([
  'Samedi 9h-17h, du lundi au vendredi 9h-18h (fermé de 12h à 14h)',
  'Magasin du lundi au samedi 9h-19h, atelier du lundi au vendredi 8h-12h',
  '',
  'à venir',
  'Fermé le lundi',
  'Du mardi au samedi',
  'Ouvert 7j/7',
  'Le samedi matin',
  'Lundi à partir de 9h',
  'Messe le dimanche à 9h et 11h',
  'Lundi 9h-5h',
  'Lundi 9h-12h et 2h-6h',
  'Lundi 9h-25h',
  '02 61 91 00 01',
  'Été : 9h-19h, hiver : 9h-17h',
  'Mercredi 14h-17h hors vacances scolaires',
  'Lundi\nMardi 9h-12h',
  'Lundi 9h-12h, 14h-18h le mardi',
  'Lundi matin et jeudi 14h-17h',
  'Lundi 25 décembre 9h-12h',
  'Du lundi au vendredi 9h-12h, mardi 14h-17h',
  'Du mardi au samedi 9h-19h et le dimanche matin',
  'Lun-sam 9h-19h, fermé le mercredi après-midi',
  'Tlj 9h-12h 14h-19h, fermé dimanche et lundi matin',
  'Tous les jours 9h-19h sauf le lundi de 12h à 14h',
  'Tous les jours, fermé le lundi, 9h-19h',
  'Lundi 9h-12h, fermé le lundi',
  'Fermé dimanche, lundi, mardi 9h-12h',
  'Avril-septembre : tlj 9h-19h. Octobre-mars : tlj 9h-17h. Fermé le lundi',
  'Lundi 2h-6h',
  'Lundi : fermé / 14h-18h\nMardi : 9h-12h',
  'Du mardi au dimanche matin 7h-13h et 15h-19h',
  'Oct - mar : lun-ven 9h-17h',
  'Du 31 avril au 3 mai 9h-12h',
])('makes no claim for "%s"', text => {
  expect(asOsm(text)).toBeNull();
});

const DAYS = [
  'lundi',
  'mardi',
  'mercredi',
  'jeudi',
  'vendredi',
  'samedi',
  'dimanche',
];

const dayLines = fc.uniqueArray(
  fc.record({
    weekday: fc.nat(6),
    quarters: fc.uniqueArray(fc.integer({min: 20, max: 95}), {
      minLength: 4,
      maxLength: 4,
    }),
    hasBreak: fc.boolean(),
  }),
  {minLength: 1, selector: line => line.weekday},
);

const styles = fc.record({
  day: fc.constantFrom(
    name => name,
    name => `Le ${name} :`,
    name => `${name.slice(0, 3)}.`,
    name => name.toUpperCase(),
  ),
  mark: fc.constantFrom('h', 'H', ' h ', ':', '.'),
  to: fc.constantFrom('-', ' – ', ' à '),
  and: fc.constantFrom(' et ', ', ', ' / ', ' '),
  next: fc.constantFrom('\n', ', ', ' ; ', ' - ', ' '),
});

test('a week reads the same in every way of writing it', () => {
  fc.assert(
    fc.property(dayLines, styles, (lines, style) => {
      const rules = lines.map(({weekday, quarters, hasBreak}) => {
        const [a, b, c, d] = quarters.map(n => n * 15).sort((x, y) => x - y);
        const spans = hasBreak
          ? [
              [a, b],
              [c, d],
            ]
          : [[a, d]];
        return {on: [{weekdays: [weekday]}], state: 'open', spans};
      });
      const time = minutes =>
        `${Math.floor(minutes / 60)}${style.mark}${String(minutes % 60).padStart(2, '0')}`;
      const text = rules
        .map(
          ({on, spans}) =>
            `${style.day(DAYS[on[0].weekdays[0]])} ${spans.map(span => span.map(time).join(style.to)).join(style.and)}`,
        )
        .join(style.next);
      expect(readHours(text)).toEqual({rules});
    }),
    {numRuns: 500},
  );
});

test('one unknown word anywhere withdraws every claim', () => {
  const texts = Object.values(UNDERSTOOD).flatMap(cases =>
    cases.map(([text]) => text),
  );
  const strangers = fc.constantFrom(
    'parfois',
    'pas',
    'vers',
    'drive',
    'vacances',
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...texts),
      strangers,
      fc.nat(),
      (text, stranger, at) => {
        const words = text.split(' ');
        words.splice(at % (words.length + 1), 0, stranger);
        expect(readHours(words.join(' '))).toBeNull();
      },
    ),
  );
});

test('any jumble of known words is read or refused, and what is read can be written', () => {
  const words = fc.constantFrom(
    ...DAYS,
    'du',
    'au',
    'et',
    ',',
    '.',
    'sauf',
    'fermé',
    'matin',
    'sur rdv',
    'tlj',
    '9h-12h',
    '14h-2h',
    'août',
    '1er mai',
    'jours fériés',
  );
  fc.assert(
    fc.property(fc.array(words, {maxLength: 9}), jumble => {
      const osm = asOsm(jumble.join(' '));
      expect(osm === null || readHours(osm) !== null).toBe(true);
    }),
    {numRuns: 3000},
  );
});
