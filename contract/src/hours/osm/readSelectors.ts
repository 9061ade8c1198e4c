import {dateRange, numberOrNone, weekdayRange} from '../ranges';
import {ensure, sticky, type Scanner} from '../scanner';
import type {DateRange, Selector, WeekRange} from '../schedule';
import {OSM_MONTHS, OSM_WEEKDAYS} from './names';

const MONTH_NAMES = OSM_MONTHS.map(name => name.toLowerCase());
const WEEKDAY_NAMES = OSM_WEEKDAYS.map(name => name.toLowerCase());

const YEAR = '20\\d\\d';
const MONTH = `(?:${MONTH_NAMES.join('|')})(?![a-z])`;
const DAY = '\\d\\d?(?![\\dh]|:\\d\\d(?![\\d:]))';
const WEEKDAY =
  '(?:mo(?:n|nday)?|tu(?:e|esday)?|we(?:d|dnesday)?|th(?:u|ursday)?|fr(?:i|iday)?|sa(?:t|turday)?|su(?:n|nday)?)(?![a-z])';
const DATE = `(?:(${YEAR}) )?(${MONTH})(?: ?(${DAY}))?`;

const DATES = sticky(`${DATE}(?: ?- ?(?:${DATE}|(${DAY})))?`);
const FURTHER_DAY = sticky(`, ?(${DAY})`);
const EASTER = /easter(?: ?([+-]) ?(\d\d?) days?)?/y;
const MORE_DATES = sticky(`, ?(?=(?:${YEAR} )?${MONTH}|easter)`);
const WEEKS = /(\d\d?)(?![\d:])(?:-(\d\d?)(?:\/([1-9]))?)?/y;
const MORE_WEEKS = /, ?(?=\d\d?(?![\d:]))/y;
const WEEKDAYS = sticky(`(${WEEKDAY})(?: ?- ?(${WEEKDAY})|\\[([-\\d,]+)\\])?`);
const HOLIDAY = /ph(?![a-z])/y;
const MORE_DAYS = sticky(`, ?(?=${WEEKDAY}|ph(?![a-z]))`);

const monthNumber = (name = '') => MONTH_NAMES.indexOf(name) + 1;
const weekdayNumber = (name = '') => WEEKDAY_NAMES.indexOf(name.slice(0, 2));

function readDateRanges(scanner: Scanner): DateRange[] {
  const [, year, month, day, toYear, toMonth, toDay, sameMonthDay] =
    scanner.expect(DATES);
  const from = {
    year: numberOrNone(year),
    month: monthNumber(month),
    day: numberOrNone(day),
  };
  if (toMonth) {
    ensure(from.year || !toYear);
    const to = {
      year: numberOrNone(toYear),
      month: monthNumber(toMonth),
      day: numberOrNone(toDay),
    };
    return [dateRange(from, to)];
  }
  if (sameMonthDay) {
    ensure(Number(sameMonthDay) >= Number(day));
    return [dateRange(from, {...from, day: Number(sameMonthDay)})];
  }
  const ranges = [dateRange(from)];
  for (let more; day && (more = scanner.take(FURTHER_DAY));) {
    ranges.push(dateRange({...from, day: Number(more[1])}));
  }
  return ranges;
}

function readDates(scanner: Scanner): Selector[] {
  if (!scanner.peek(DATES) && !scanner.peek(EASTER)) {
    return [{}];
  }
  const dates: DateRange[] = [];
  const feasts: Selector[] = [];
  do {
    const easter = scanner.take(EASTER);
    if (easter) {
      feasts.push({easter: Number(`${easter[1] ?? ''}${easter[2] ?? 0}`)});
    } else {
      dates.push(...readDateRanges(scanner));
    }
  } while (scanner.take(MORE_DATES));
  return dates.length > 0 ? [{dates}, ...feasts] : feasts;
}

function readWeeks(scanner: Scanner): Selector {
  if (!scanner.take(/week(?![a-z])/y)) {
    return {};
  }
  const weeks: WeekRange[] = [];
  do {
    const [, from, to = from, step = 1] = scanner.expect(WEEKS);
    const range: WeekRange = [Number(from), Number(to), Number(step)];
    ensure(range[0] >= 1 && range[0] <= range[1] && range[1] <= 53);
    weeks.push(range);
  } while (scanner.take(MORE_WEEKS));
  return {weeks};
}

function readNth(list: string): number[] {
  return list.split(',').flatMap(item => {
    ensure(/^(?:-?[1-5]|[1-5]-[1-5])$/.test(item));
    if (item.length < 3) {
      return Number(item);
    }
    const [from = 0, to = 0] = item.split('-').map(Number);
    ensure(from <= to);
    return [1, 2, 3, 4, 5].filter(nth => from <= nth && nth <= to);
  });
}

function readDays(scanner: Scanner): Selector[] {
  if (!scanner.peek(WEEKDAYS) && !scanner.peek(HOLIDAY)) {
    return [{}];
  }
  const weekdays = new Set<number>();
  const others: Selector[] = [];
  do {
    if (scanner.take(HOLIDAY)) {
      // "PH Mo-Fr", with no comma, is the holidays that fall on those days.
      if (weekdays.size + others.length === 0 && scanner.peek(WEEKDAYS)) {
        return readDays(scanner).map(days => ({...days, holiday: true}));
      }
      others.push({holiday: true});
      continue;
    }
    const [, from, to = from, nth] = scanner.expect(WEEKDAYS);
    const range = weekdayRange(weekdayNumber(from), weekdayNumber(to));
    if (nth) {
      others.push({weekdays: range, nth: readNth(nth)});
    } else {
      range.forEach(day => weekdays.add(day));
    }
  } while (scanner.take(MORE_DAYS));
  return weekdays.size > 0
    ? [{weekdays: [...weekdays].sort()}, ...others]
    : others;
}

/** All that precedes a rule's times. `[{}]`, every day, when there is nothing. */
export function readSelectors(scanner: Scanner): Selector[] {
  const dates = readDates(scanner);
  const weeks = readWeeks(scanner);
  scanner.take(/:/y);
  const days = readDays(scanner);
  scanner.take(/:/y);
  return dates.flatMap(date => days.map(day => ({...date, ...weeks, ...day})));
}
