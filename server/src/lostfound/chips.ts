import {DAY_MS} from '@village/contract/time/days';

import {spend} from '../db/throttle';
import {tooFast} from '../http/refusals';
import {findChips, hideChips} from '../matching/chip';
import type {Writing} from '../posts/kind';

/** A microchip and a tattoo. */
const CHIPS_PER_REPORT = 2;
const CHIPS_PER_DAY = 10;

interface TypedChips {
  /** The report's own field: undefined leaves it as it was. */
  chip: string | null | undefined;
  text: string;
}

/**
 * The numbers to keep on file, the field's first. A match tells whether a
 * number is someone else's, so an account may try only a few a day.
 */
export async function chipsToKeep(
  {trx, caller}: Writing,
  {chip, text}: TypedChips,
  before: string[],
): Promise<string[]> {
  const isUnchanged = chip === undefined || chip === before[0];
  const [first, ...others] = isUnchanged ? before : [chip];
  const chips = [...new Set([first, ...findChips(text), ...others])]
    .filter(one => typeof one === 'string')
    .slice(0, CHIPS_PER_REPORT);
  const allowance = {
    key: `chips ${caller.id}`,
    limit: CHIPS_PER_DAY,
    windowMs: DAY_MS,
  };
  const isNew = chips.some(one => !before.includes(one));
  if (isNew && !(await spend(trx, allowance))) {
    throw tooFast({
      fr: `Vous pouvez saisir un numéro d’identification ${CHIPS_PER_DAY} fois par jour. Publiez sans lui, et ajoutez-le demain.`,
      en: `You can enter an ID number ${CHIPS_PER_DAY} times a day. Post without it, and add it tomorrow.`,
    });
  }
  return chips;
}

/** Masks the known numbers however they are spaced, and whatever else looks like one. */
export function maskChips(text: string, known: string[]): string {
  return hideChips(known.reduce(hideChips, text));
}
