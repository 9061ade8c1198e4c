import {dutyAt} from '@village/contract/numbers/number';
import {expect, test} from 'vitest';

import {useSite} from '../../test/site';

const site = useSite();

const doctor = {
  group: 'Santé',
  label: 'Médecin de garde',
  phone: '02 61 91 00 05',
};

test('the list starts empty, and the national numbers are added once', async () => {
  const {guest, operator} = await site.village();
  expect(await guest.items('numbers')).toEqual([]);
  await operator.create('numbers', {
    group: 'emergency',
    label: 'Nos pompiers',
    phone: '18',
  });
  await Promise.all([
    operator.post('national-numbers'),
    operator.post('national-numbers'),
  ]);
  const phones = (await guest.items('numbers')).map(number => number.phone);
  expect(phones).toEqual(['18', '15', '17', '112', '114', '116117', '3237']);
});

test('numbers come by group, then in the operator’s order', async () => {
  const {guest, operator} = await site.village();
  const add = (group, label) =>
    operator.create('numbers', {...doctor, group, label});
  const [, first, second] = [
    await add('Écoles', 'Cantine'),
    await add('Santé', 'Cabinet'),
    await add('health', 'Pharmacie'),
  ];
  await add('town_hall', 'Accueil');
  await add('Urgences', 'Gendarmerie');
  await operator.put('number-order', {ids: [second.id, first.id]});
  expect(
    (await guest.items('numbers')).map(
      number => `${number.group}: ${number.label}`,
    ),
  ).toEqual([
    'emergency: Gendarmerie',
    'health: Pharmacie',
    'health: Cabinet',
    'town hall: Accueil',
    'Écoles: Cantine',
  ]);
});

test('an on-duty number is current inside its window only', async () => {
  const {operator} = await site.village();
  const window = {
    validFrom: '2027-01-09T12:00:00+01:00',
    validTo: '2027-01-11T08:00:00+01:00',
  };
  const number = await operator.create('numbers', {...doctor, ...window});
  const [from, to] = [Date.parse(window.validFrom), Date.parse(window.validTo)];
  expect([from - 1, from, to, to + 1].map(now => dutyAt(number, now))).toEqual([
    'checkDates',
    'current',
    'current',
    'checkDates',
  ]);
  expect(
    (
      await operator.patch(`numbers/${number.id}`, {
        validTo: '2027-01-09T10:59:00Z',
      })
    ).status,
  ).toBe(422);
  const cleared = await operator.patch(`numbers/${number.id}`, {
    validFrom: null,
    validTo: null,
  });
  expect(dutyAt(cleared.body, from)).toBe('always');
});

test('an operator cannot reach another village’s numbers', async () => {
  const [village, other] = [await site.village(), await site.village()];
  const {id} = await village.operator.create('numbers', doctor);
  expect((await other.operator.delete(`numbers/${id}`)).status).toBe(404);
  expect((await village.operator.delete(`numbers/${id}`)).status).toBe(204);
  expect((await village.guest.get(`numbers/${id}`)).status).toBe(404);
});
