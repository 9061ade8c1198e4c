import fc from 'fast-check';
import Joi from 'joi';
import {expect, test} from 'vitest';

import {check} from './check';
import * as field from './fields';
import {formatPhone, phoneLink, readPhone} from './phone';

const accepts = (schema, value) => !check(schema, value).faults;

test.each([
  ['title', 3, 80],
  ['description', 10, 2000],
])('a %s has %i to %i characters, counted after trimming', (name, min, max) => {
  const fits = length => accepts(field[name], `  ${'🐈'.repeat(length)}\n`);
  expect([min - 1, min, max, max + 1].map(fits)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a blank field is cleared, and an absent one stays absent', () => {
  const schema = Joi.object({
    phone: field.clearable(field.phone),
    note: field.optionalText(5),
    age: field.clearable(Joi.number()).default(null),
  });
  expect(check(schema, {phone: ' ', note: null, age: '8'}).value).toEqual({
    phone: null,
    note: '',
    age: 8,
  });
  expect(check(schema, {}).value).toStrictEqual({age: null});
});

test.each([
  ['+33 (0)2 61 91 00 03', '0261910003'],
  ['0033 6 39 98 00 04', '0639980004'],
  ['0693 00 00 01', '0693000001'],
  ['+262 693 00 00 01', '+262693000001'],
  ['+590 (0)690 00 00 01', '+590690000001'],
  ['+508 41 00 01', '+508410001'],
  ['026191000', null],
  ['02619100011', null],
  ['+44 20 7946 0000', null],
  ['15', null],
])('reads the phone %s as %s', (typed, phone) => {
  expect(readPhone(typed)).toBe(phone);
});

test.each(['15', '17', '18', '112', '114', '3237', '116 117'])(
  '%s is a short number',
  number => {
    expect(formatPhone(readPhone(number, {short: true}))).toBe(number);
  },
);

test('114 is reached by text', () => {
  expect([phoneLink('114'), phoneLink('112')]).toEqual(['sms:114', 'tel:112']);
});

test('a phone reads the same whatever separates its digits', () => {
  const number = fc.stringMatching(/^0[1-9]\d{8}$/);
  const separator = fc.constantFrom('', ' ', '.', '-', '\u00a0', '\u202f');
  fc.assert(
    fc.property(number, separator, (phone, between) => {
      const typed = formatPhone(phone).replaceAll(' ', between);
      expect([
        readPhone(typed),
        readPhone(`+33${between}${typed.slice(1)}`),
      ]).toEqual([phone, phone]);
    }),
  );
});

test('a web address is http or https, never another scheme', () => {
  expect(check(field.webAddress, 'www.example.org/a?b').value).toBe(
    'https://www.example.org/a?b',
  );
  const refused = [
    'java' + 'script:alert(1)',
    'data:text/html,a.b',
    'ftp://example.org',
    'a@example.org',
    'à venir',
  ];
  expect(refused.filter(address => accepts(field.webAddress, address))).toEqual(
    [],
  );
});

test('days and instants must exist, and an instant needs its offset', () => {
  expect(
    ['2028-02-29', '2027-02-29', '06/01/2027'].map(day =>
      accepts(field.day, day),
    ),
  ).toEqual([true, false, false]);
  expect(check(field.instant, '2027-03-28T20:00+02:00').value).toBe(
    '2027-03-28T18:00:00.000Z',
  );
  expect(
    ['2027-02-30T10:00:00Z', '2027-03-28T20:00:00'].filter(text =>
      accepts(field.instant, text),
    ),
  ).toEqual([]);
});

test('a list is cleaned item by item, and refused whole past its limit', () => {
  const schema = field.list(field.phone, 2);
  expect(check(schema, ['02 61 91 00 01']).value).toEqual(['0261910001']);
  expect(Object.keys(check(schema, ['a', 'b', 'c']).faults)).toEqual(['']);
});
