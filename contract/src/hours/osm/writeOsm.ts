import {coversWholeMonths, monthOf} from '../ranges';
import {
  DAY_MINUTES,
  type DateRange,
  type Rule,
  type Selector,
  type Span,
} from '../schedule';
import {weekdayRuns} from '../selectors';
import {APPOINTMENT_COMMENT, OSM_MONTHS, OSM_WEEKDAYS} from './names';

const twoDigits = (value: number) => String(value).padStart(2, '0');

const writeTime = (minutes: number) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

function writeSpan([from, to]: Span): string {
  const wraps = to > DAY_MINUTES && to - from < DAY_MINUTES;
  return `${writeTime(from)}-${writeTime(wraps ? to - DAY_MINUTES : to)}`;
}

function writeRange([from, to]: DateRange): string {
  const wholeMonths = coversWholeMonths([from, to]);
  const ends = [from, to].map(date =>
    [
      Math.floor(date / 10_000),
      OSM_MONTHS[monthOf(date) - 1],
      !wholeMonths && twoDigits(date % 100),
    ]
      .filter(Boolean)
      .join(' '),
  );
  return [...new Set(ends)].join('-');
}

function writeWeekdays({weekdays = [], nth}: Selector): string {
  return nth
    ? weekdays.map(day => `${OSM_WEEKDAYS[day]}[${nth.join(',')}]`).join(',')
    : weekdayRuns(weekdays)
        .map(run => [...new Set(run)].map(day => OSM_WEEKDAYS[day]).join('-'))
        .join(',');
}

function writeEaster(days: number): string {
  const offset = `${days > 0 ? '+' : ''}${days} day${Math.abs(days) > 1 ? 's' : ''}`;
  return days === 0 ? 'easter' : `easter ${offset}`;
}

function writeSelector(selector: Selector): string[] {
  const {dates, easter, weeks, holiday} = selector;
  const weekRanges = weeks?.map(
    ([from, to, step]) =>
      `${twoDigits(from)}-${twoDigits(to)}${step > 1 ? `/${step}` : ''}`,
  );
  return [
    dates?.map(writeRange).join(',') ?? '',
    easter === undefined ? '' : writeEaster(easter),
    weekRanges ? `week ${weekRanges.join(',')}` : '',
    holiday ? 'PH' : '',
    writeWeekdays(selector),
  ];
}

const MODIFIERS = {
  open: '',
  closed: 'off',
  appointment: APPOINTMENT_COMMENT,
  unknown: 'unknown',
};

/** The rules in OpenStreetMap's `opening_hours` syntax. */
export function writeOsm(rules: Rule[]): string {
  return rules
    .flatMap(({on, state, spans, adds}) =>
      on.map(selector => {
        const days = writeSelector(selector).filter(Boolean).join(' ');
        const words = [
          // Alone, "Mar" could be taken for the French Tuesday.
          days === '' || days === 'Mar' ? `${days} Mo-Su`.trim() : days,
          spans.map(writeSpan).join(','),
          MODIFIERS[state],
        ];
        return `${adds ? ',' : ';'} ${words.filter(Boolean).join(' ')}`;
      }),
    )
    .join('')
    .slice(2);
}
