import {
  MAX_NUMBERS,
  NUMBER_GROUPS,
  type ImportantNumber,
  type NumberInput,
} from '@village/contract/numbers/number';

import type {Db, Trx} from '../db/tables';
import {newId, now} from '../db/values';
import {conflict, found} from '../http/refusals';

const GROUPS = Object.keys(NUMBER_GROUPS);

const rankOf = (group: string) =>
  GROUPS.includes(group) ? GROUPS.indexOf(group) : GROUPS.length;

/** By group, then in the operator's order. */
export async function numbersOf(
  db: Db,
  village: string,
): Promise<ImportantNumber[]> {
  const rows = await db
    .selectFrom('numbers')
    .selectAll()
    .where('village', '=', village)
    .orderBy('order')
    .orderBy('createdAt')
    .execute();
  return rows
    .map(({createdAt, ...number}) => number)
    .sort(
      (a, b) =>
        rankOf(a.group) - rankOf(b.group) ||
        a.group.localeCompare(b.group, 'fr'),
    );
}

export async function requireNumber(
  db: Db,
  village: string,
  id: string,
): Promise<ImportantNumber> {
  return found((await numbersOf(db, village)).find(number => number.id === id));
}

export async function addNumber(
  trx: Trx,
  village: string,
  input: NumberInput,
): Promise<ImportantNumber> {
  const listed = await numbersOf(trx, village);
  if (listed.length >= MAX_NUMBERS) {
    throw conflict('too_many_numbers', {
      fr: `La liste compte au plus ${MAX_NUMBERS} numéros.`,
      en: `The list holds at most ${MAX_NUMBERS} numbers.`,
    });
  }
  const order =
    input.order ?? Math.max(-1, ...listed.map(number => number.order)) + 1;
  const number = {...input, order, id: newId(), village};
  await trx
    .insertInto('numbers')
    .values({...number, createdAt: now()})
    .execute();
  return number;
}
