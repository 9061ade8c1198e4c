import {coversWholeMonths} from '@village/contract/hours/ranges';
import type {
  DateRange,
  Selector,
  WeekRange,
} from '@village/contract/hours/schedule';
import {
  dayOfDate,
  isYearly,
  weekdayRuns,
} from '@village/contract/hours/selectors';

import {formatDay, formatMonth, formatWeekday} from '../../common/format';
import type {Wording} from './wording';

const FEASTS = {
  '-2': 'goodFriday',
  0: 'easterSunday',
  1: 'easterMonday',
  39: 'ascension',
  50: 'whitMonday',
} as const;

/** "a – b", or "a" alone when both ends are the same. */
export const fromTo = (ends: string[]) => [...new Set(ends)].join(' – ');

export function describeDates(range: DateRange, {language}: Wording): string {
  const days = range.map(dayOfDate);
  if (!isYearly(range)) {
    return fromTo(days.map(day => formatDay(day, 'full', language)));
  }
  const write = coversWholeMonths(range) ? formatMonth : formatDay;
  return fromTo(days.map(day => write(day, 'short', language)));
}

function describeWeeks([from, to, step]: WeekRange, {t}: Wording): string {
  if (step === 2 && from <= 2 && to >= 52) {
    return t(from === 1 ? 'oddWeeks' : 'evenWeeks');
  }
  const weeks = t('weeks', {weeks: fromTo([String(from), String(to)])});
  return step > 1 ? `${weeks} ${t('oneWeekIn', {step})}` : weeks;
}

function describeNth(nth: number, {t}: Wording): string {
  const ordinal = t('ordinals').split(' ')[Math.abs(nth) - 1] ?? '';
  if (nth > 0) {
    return ordinal;
  }
  return nth === -1 ? t('last') : t('nthLast', {nth: ordinal});
}

function describeWeekdays({weekdays = [], nth}: Selector, wording: Wording) {
  const {t, language} = wording;
  if (weekdays.length === 7) {
    return '';
  }
  const width = weekdays.length === 1 ? 'long' : 'short';
  const day = weekdayRuns(weekdays)
    .map(run => fromTo(run.map(end => formatWeekday(end, width, language))))
    .join(', ');
  return nth
    ? t('nthOfMonth', {
        nth: nth.map(one => describeNth(one, wording)).join(', '),
        day,
      })
    : day;
}

function describeEaster(days: number, {t}: Wording): string {
  const feast = (
    FEASTS as Record<number, (typeof FEASTS)[keyof typeof FEASTS]>
  )[days];
  return feast
    ? t(feast)
    : t('fromEaster', {days: days > 0 ? `+${days}` : days});
}

/** "mar. – sam.", "juil. – août, dimanche", "1er samedi du mois". */
export function describeDays(selector: Selector, wording: Wording): string {
  const {dates = [], weeks = [], easter, holiday} = selector;
  const parts = [
    ...dates.map(range => describeDates(range, wording)),
    ...weeks.map(range => describeWeeks(range, wording)),
    easter !== undefined && describeEaster(easter, wording),
    holiday && wording.t('holidays').toLowerCase(),
    describeWeekdays(selector, wording),
  ];
  return parts.filter(Boolean).join(', ') || wording.t('everyDay');
}
