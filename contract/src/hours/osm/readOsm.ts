import {minuteOfDay} from '../ranges';
import {Scanner, ensure, sticky} from '../scanner';
import {DAY_MINUTES, WEEKDAYS, type Rule, type Span} from '../schedule';
import {isYearly} from '../selectors';
import {WHOLE_DAY, joinSpans, spanBetween} from '../spans';
import {readSelectors} from './readSelectors';

const TIME = '(\\d\\d?)(?:[:h](\\d\\d)|h)';
const SPAN = sticky(`${TIME} ?- ?${TIME}(?!\\d)`);
const MORE_SPANS = sticky(`,? ?(?=${TIME})`);
const MODIFIER = /(?:open|off|closed|unknown)(?![a-z])/y;
const APPOINTMENT =
  /" ?(?:uniquement |seulement |only )?(?:(?:sur )?(?:rendez[- ]vous|rdv)|(?:by|on) appointment)(?: uniquement| seulement| only)?\.? ?"/y;
const ANY_COMMENT = /"[^"]*"/y;

/** "Mar 9h-12h" is the French for Tuesday, unless another name is English. */
const LONE_MAR = /\bmar[ :]*\d\d?[:h]/;
const ENGLISH_NAME =
  /\b(?:mo|tu|we|th|fr|su|ph|jan|feb|apr|may|ju[nl]|aug|sep|oct|nov|dec)\b/;

function readSpans(scanner: Scanner): Span[] {
  if (scanner.take(/24\/7/y)) {
    return [WHOLE_DAY];
  }
  const spans: Span[] = [];
  if (scanner.peek(SPAN)) {
    do {
      const [, hour, minute = 0, toHour, toMinute = 0] = scanner.expect(SPAN);
      const from = minuteOfDay(Number(hour), Number(minute));
      const to = minuteOfDay(Number(toHour), Number(toMinute), 2);
      ensure(from < DAY_MINUTES && (from !== to || from === 0));
      spans.push(spanBetween(from, to));
    } while (scanner.take(MORE_SPANS));
  }
  return joinSpans(spans);
}

function readRule(scanner: Scanner): Rule {
  const on = readSelectors(scanner);
  const spans = readSpans(scanner);
  const modifier = scanner.take(MODIFIER)?.[0];
  const byAppointment = scanner.take(APPOINTMENT);
  if (modifier === 'off' || modifier === 'closed') {
    ensure(!byAppointment);
    // A comment on named dates gives the reason; elsewhere it may be a condition.
    if (on.every(({dates, easter}) => dates || easter !== undefined)) {
      scanner.take(ANY_COMMENT);
    }
    return {on, state: 'closed', spans};
  }
  if (byAppointment) {
    return {on, state: 'appointment', spans};
  }
  if (modifier === 'unknown') {
    ensure(spans.length === 0);
    return {on, state: 'unknown', spans};
  }
  ensure(spans.length > 0);
  return {on, state: 'open', spans};
}

/** In "2021 Dec 27,Dec 30 off", the 30th may be that year's or every year's. */
function withDoubtfulDatesApart(rule: Rule): Rule[] {
  const [first, ...others] = rule.on.flatMap(({dates}) => dates ?? []);
  if (!first || isYearly(first) || !others.some(isYearly)) {
    return [rule];
  }
  const keeping = (yearly: boolean) =>
    rule.on.map(on => {
      ensure(on.dates);
      return {
        ...on,
        dates: on.dates.filter(range => isYearly(range) === yearly),
      };
    });
  return [
    {on: keeping(true), state: 'unknown', spans: []},
    {...rule, on: keeping(false)},
  ];
}

const plainWeekdays = ({on}: Rule) =>
  on.length === 1 && Object.keys(on[0] ?? {}).every(key => key === 'weekdays')
    ? (on[0]?.weekdays ?? WEEKDAYS)
    : undefined;

/** "Mo-Fr 08:00-12:00; Mo-Fr 14:00-18:00" erases the morning, which nobody means. */
export function erasesARule(rules: Rule[]): boolean {
  return rules.some((later, index) => {
    const days = later.state === 'open' && !later.adds && plainWeekdays(later);
    return (
      days &&
      rules
        .slice(0, index)
        .some(
          rule =>
            rule.state === 'open' &&
            plainWeekdays(rule)?.every(day => days.includes(day)),
        )
    );
  });
}

/** Reads OpenStreetMap's `opening_hours` syntax, already in lower case. */
export function readOsm(text: string): Rule[] {
  ensure(!LONE_MAR.test(text) || ENGLISH_NAME.test(text));
  const scanner = new Scanner(text);
  const rules = [readRule(scanner)];
  while (!scanner.done) {
    if (scanner.take(/\|\|/y)) {
      scanner.expect(APPOINTMENT);
      ensure(scanner.done);
      rules.push({on: [{}], state: 'appointment', spans: [], adds: true});
    } else if (scanner.take(/,/y)) {
      rules.push({...readRule(scanner), adds: true});
    } else if (scanner.expect(/[;\n]+/y) && !scanner.done) {
      rules.push(readRule(scanner));
    }
  }
  ensure(!erasesARule(rules));
  return rules.flatMap(withDoubtfulDatesApart);
}
