import {ensure} from '../scanner';
import {WEEKDAYS, type Selector} from '../schedule';
import {isWeekly, weeklyDays} from './context';
import type {Scope} from './lists';

export const sameSeason = (a: Scope, b: Scope) =>
  JSON.stringify(a.season) === JSON.stringify(b.season);

export function sharedDays(a: Scope, b: Scope): number[] {
  const others = weeklyDays(b.days);
  return weeklyDays(a.days).filter(day => others.includes(day));
}

export function selectorsOf({days, season}: Scope): Selector[] {
  const weekdays = weeklyDays(days);
  const weekly = weekdays.length === WEEKDAYS.length ? {} : {weekdays};
  const others = days.filter(item => !isWeekly(item) || !item.weekdays);
  ensure(!season?.dates || others.every(({dates}) => !dates));
  return [...(weekdays.length > 0 ? [weekly] : []), ...others].map(item => ({
    ...season,
    ...item,
  }));
}
