import {readHours} from '@village/contract/hours/readHours';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {entriesIn, stepsOf} from '../../../test/imports';
import {phonesIn} from './phones';

const read = async (header, cells, options = {}) =>
  (await stepsOf(`${header}\n${cells}`, options))[0];

test.each([
  [
    'Business name;Category;Street address;Phone number;E-mail;Website',
    'Jo;Bakery;1 High St;02 61 91 00 11;jo@example.org;example.org',
    {
      name: 'Jo',
      category: 'bakery',
      address: '1 High St',
      phone: '0261910011',
      email: 'jo@example.org',
      website: 'https://example.org',
    },
  ],
  [
    'Nom du gérant;Nom de l’établissement;N° de tél. (fixe);Adresse mail',
    'M. Exemple;Jo;0261910011;mailto:jo@example.org',
    {name: 'Jo', phone: '0261910011', email: 'jo@example.org'},
  ],
  [
    'Nom;N°;Rue;Complément;CP;Ville',
    'Jo;3 bis;rue Haute;Bât. A;1400;Pont',
    {address: '3 bis rue Haute, Bât. A, 01400 Pont'},
  ],
  [
    'N°;Nom;Adresse;Code postal;Commune',
    '7;Jo;rue Haute 72340 Val;72340;Val',
    {address: 'rue Haute 72340 Val'},
  ],
  [
    'Nom;Prénom;Profession',
    'Exemple;Anne;Infirmière',
    {name: 'Anne Exemple', category: 'nurse'},
  ],
  ['Nom;Latitude;Longitude', 'Jo;47,73;−0,57', {lat: 47.73, lng: -0.57}],
  ['Nom;Latitude;Longitude', 'Jo;0.57;47.73', {lat: 47.73, lng: 0.57}],
  ['Nom;Coordonnées GPS', 'Jo;47.73, 0.57', {lat: 47.73, lng: 0.57}],
  ['Nom;geom', 'Jo;POINT (2.35 48.85)', {lat: 48.85, lng: 2.35}],
  ['Nom;Portable;Tél', 'Jo;06 39 98 00 11;', {phone: '0639980011'}],
  [
    'Nom;Activité',
    'Jo;Souffleur de bulles',
    {category: 'other', trade: 'Souffleur de bulles'},
  ],
  ['Nom', 'Pharmacie du Pont', {category: 'pharmacy'}],
])('%s is understood', async (header, cells, values) => {
  expect(await read(header, cells)).toMatchObject({values, warnings: []});
});

test.each([
  [
    'Lundi;Mardi;Mercredi',
    'Fermé;9h-12h / 14h-18h;9h-12h',
    'Tu 09:00-12:00,14:00-18:00; We 09:00-12:00; Mo off',
  ],
  [
    'Mardi matin;Mardi après-midi;Samedi matin;Samedi après-midi',
    '9h-12h;14h-18h;9h-12h;fermé',
    'Tu 09:00-12:00,14:00-18:00; Sa 09:00-12:00',
  ],
  ['Monday opens;Monday closes', '09:00:00;17:30:00', 'Mo 09:00-17:30'],
  [
    'Horaires;Jour de fermeture',
    'Tous les jours 8h-19h;lundi',
    '08:00-19:00; Mo off',
  ],
])('the columns %s give one schedule', async (header, cells, syntax) => {
  const {values} = await read(`Nom;${header}`, `Jo;${cells}`);
  expect(readHours(values.hours)).toEqual(readHours(syntax));
});

test('each bad cell is a warning, and the row is kept', async () => {
  const step = await read(
    'Nom;Tél;Mail;Site;Lat;Lng;RNA;Description',
    `Jo;2,62E+08;jo@;bientôt;47,7;;W12;${'é'.repeat(4500)}`,
  );
  expect(step.warnings).toHaveLength(6);
  expect(step.values).toEqual({
    kind: 'merchant',
    category: 'other',
    trade: null,
    name: 'Jo',
    description: `${'é'.repeat(3999)}…`,
  });
});

test('a phone number survives any way of typing it, and a spreadsheet', () => {
  const spellings = [
    digits => digits.replace(/\d\d(?=\d)/g, '$&.'),
    digits => digits.replace(/\d\d(?=\d)/g, '$&/'),
    digits => `+33 (0)${digits.slice(1)}`,
    digits => String(Number(digits)),
    digits => `${Number(digits)}.0`,
    digits => `33${digits.slice(1)}`,
    digits => `Tél. : ${digits} (le soir)`,
    digits => `${digits} - 06 39 98 00 99`,
  ];
  fc.assert(
    fc.property(
      fc.stringMatching(/^026191\d{4}$/),
      fc.constantFrom(...spellings),
      (digits, spell) => {
        expect(phonesIn(spell(digits))[0]).toBe(digits);
      },
    ),
  );
});

test.each([
  ['the file’s name', 'Nom\nLes Verts', {name: 'associations-2027.csv'}],
  ['its title', 'Liste des associations\nNom;Tél\nLes Verts;', {}],
  ['a header', 'Nom de l’association\nLes Verts', {}],
  ['a column', 'Nom;Type\nLes Verts;Association', {}],
  [
    'its activities',
    'Nom;Activité\nLes Verts;Football\nLa Clé de Sol;Chorale',
    {},
  ],
  ['the operator', 'Nom\nLes Verts', {kind: 'association'}],
])('a row is an association going by %s', async (_, file, options) => {
  expect((await entriesIn(file, options))[0].kind).toBe('association');
});
