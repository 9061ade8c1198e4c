import type {Day} from '@village/contract/api';
import type {Closure} from '@village/contract/directory/entry';
import type {TimetableDay} from '@village/contract/hours/timetable';
import {weekdayOf} from '@village/contract/time/days';

import {capitalise, formatDay, formatWeekday} from '../../common/format';
import {fromTo} from './describeDays';
import {describeHours} from './describeHours';
import type {HoursLine} from './describeRules';
import type {Wording} from './wording';

function describeDay(day: TimetableDay, wording: Wording) {
  const {t} = wording;
  if (day.away) {
    return {value: t('away')};
  }
  return {
    value: day.known ? describeHours(day, wording) : t('notGiven'),
    note: day.holiday
      ? capitalise(t(day.mayDiffer ? 'mayDiffer' : 'holiday'))
      : undefined,
  };
}

/** Today, then the next six days, with those that follow alike on one line. */
export function describeWeek(
  week: TimetableDay[],
  wording: Wording,
): HoursLine[] {
  const runs: {from: Day; to: Day; value: string; note?: string}[] = [];
  for (const day of week) {
    const said = describeDay(day, wording);
    const last = runs.length > 1 ? runs[runs.length - 1] : undefined;
    if (last?.value === said.value && last.note === said.note) {
      last.to = day.day;
    } else {
      runs.push({from: day.day, to: day.day, ...said});
    }
  }
  return runs.map(({from, to, ...said}, index) => {
    const width = from === to ? 'long' : 'short';
    const names = [from, to].map(day =>
      formatWeekday(weekdayOf(day), width, wording.language),
    );
    return {
      label: index === 0 ? wording.t('today') : capitalise(fromTo(names)),
      ...said,
    };
  });
}

export function describeClosure(closure: Closure, wording: Wording): string {
  const from = formatDay(closure.from, 'short', wording.language);
  const until = formatDay(closure.until, 'short', wording.language);
  return closure.from === closure.until
    ? wording.t('closedOn', {day: from})
    : wording.t('awayFromTo', {from, until});
}
