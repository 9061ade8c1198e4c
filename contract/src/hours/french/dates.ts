import {dateRange, numberOrNone, type WrittenDate} from '../ranges';
import {ensure, sticky, type Scanner} from '../scanner';
import type {DateRange, Selector} from '../schedule';

const MONTH_STEMS = 'jan fev mar avr mai juin juil aou sep oct nov dec'.split(
  ' ',
);

export const MONTH =
  '(?:(?:janvier|fevrier|mars|avril|mai|juin|juillet|aout|septembre|octobre|novembre|decembre)(?![a-z])|(?:janv?|fevr?|avr|juill?|sept?|oct|nov|dec)(?![a-z])\\.?)';

const DAY = '(\\d\\d?)(?: ?er)?';
const YEAR = '(?: (20\\d\\d))?';
const NAMED = `(?:${DAY} ?)?(${MONTH})${YEAR}`;
const NUMERIC = '(\\d\\d?)/(\\d\\d)(?:/(20\\d\\d))?(?![\\dh/])';
const UNTIL = " ?(?:-|au? |jusqu'(?:au?|en) ) ?";

const MONTH_LIST = sticky(`${MONTH}(?: ?- ?${MONTH}){2,}`);
const NAMED_RANGE = sticky(`${NAMED}${UNTIL}(?:fin )?${NAMED}`);
const NUMERIC_RANGE = sticky(`du ${NUMERIC}${UNTIL}${NUMERIC}`);
const RANGE_IN_MONTH = sticky(`du ${DAY} au ${DAY} (${MONTH})${YEAR}`);
const DAYS_IN_MONTH = sticky(`${DAY}(?: et ${DAY})? ?(${MONTH})${YEAR}`);
const NUMERIC_DAY = sticky(`le ${NUMERIC}`);
const WHOLE_MONTH = sticky(`(${MONTH})${YEAR}`);
const PARITY = /semaines? (im)?paires?/y;

const FEASTS: [RegExp, Selector][] = [
  [/lundi de paques/y, {easter: 1}],
  [/(?:dimanche|jour) de paques/y, {easter: 0}],
  [/vendredi saint/y, {easter: -2}],
  [/(?:jeudi de l')?ascension/y, {easter: 39}],
  [/lundi de (?:la )?pentecote/y, {easter: 50}],
  [/(?:jour de )?noel/y, {dates: [[1225, 1225]]}],
  [/jour de l'an|nouvel an/y, {dates: [[101, 101]]}],
];

function written(day?: string, month = '', year?: string): WrittenDate {
  const number =
    Number(month) || MONTH_STEMS.findIndex(stem => month.startsWith(stem)) + 1;
  ensure(number >= 1 && number <= 12);
  return {day: numberOrNone(day), month: number, year: numberOrNone(year)};
}

function readRanges(scanner: Scanner): DateRange[] | undefined {
  const list = scanner.take(MONTH_LIST);
  if (list) {
    return list[0]
      .split('-')
      .map(month => dateRange(written(undefined, month.trim())));
  }
  const range = scanner.take(NAMED_RANGE) ?? scanner.take(NUMERIC_RANGE);
  if (range) {
    const [from, to] = [range.slice(1, 4), range.slice(4)];
    return [dateRange(written(...from), written(...to))];
  }
  const inMonth = scanner.take(RANGE_IN_MONTH);
  if (inMonth) {
    const [, from, to, month, year] = inMonth;
    ensure(Number(from) < Number(to));
    return [dateRange(written(from, month, year), written(to, month, year))];
  }
  const whole = scanner.take(WHOLE_MONTH);
  return whole
    ? [dateRange(written(undefined, whole[1], whole[2]))]
    : undefined;
}

/** A part of the year: "du 1er avril au 30 septembre", "août", "semaines paires". */
export function readSeason(scanner: Scanner): Selector | undefined {
  const parity = scanner.take(PARITY);
  if (parity) {
    return {weeks: [parity[1] ? [1, 53, 2] : [2, 52, 2]]};
  }
  const dates = readRanges(scanner);
  return dates && {dates};
}

/** Single days: "25 décembre", "1er et 8 mai", "lundi de Pâques". */
export function readNamedDay(scanner: Scanner): Selector | undefined {
  const named = scanner.take(DAYS_IN_MONTH);
  if (named) {
    const [, first, second, month, year] = named;
    const days = second ? [first, second] : [first];
    return {dates: days.map(day => dateRange(written(day, month, year)))};
  }
  const numeric = scanner.take(NUMERIC_DAY);
  return numeric
    ? {dates: [dateRange(written(...numeric.slice(1)))]}
    : FEASTS.find(([name]) => scanner.take(name))?.[1];
}
