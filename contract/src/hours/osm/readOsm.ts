import {minuteOfDay} from '../ranges';
import {Scanner, ensure} from '../scanner';
import {DAY_MINUTES, type Rule, type Span} from '../schedule';
import {WHOLE_DAY, joinSpans, spanBetween} from '../spans';
import {readSelectors} from './readSelectors';

const SPAN = /(\d\d?)[:h](\d\d) ?- ?(\d\d?)[:h](\d\d)(?!\d)/y;
const MORE_SPANS = /,? ?(?=\d\d?[:h]\d\d)/y;
const MODIFIER = /(?:open|off|closed|unknown)(?![a-z])/y;
const APPOINTMENT =
  /" ?(?:uniquement |seulement |only )?(?:(?:sur )?(?:rendez[- ]vous|rdv)|(?:by|on) appointment)(?: uniquement| seulement| only)?\.? ?"/y;
const ANY_COMMENT = /"[^"]*"/y;

function readSpans(scanner: Scanner): Span[] {
  if (scanner.take(/24\/7/y)) {
    return [WHOLE_DAY];
  }
  const spans: Span[] = [];
  if (scanner.peek(SPAN)) {
    do {
      const [, hour, minute, toHour, toMinute] = scanner.expect(SPAN);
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

/** Reads OpenStreetMap's `opening_hours` syntax, already in lower case. */
export function readOsm(text: string): Rule[] {
  // With no other name beside it, "mar" is the French for Tuesday, not March.
  ensure(!/^mar[ :]*\d\d?[:h][^a-z]*$/.test(text));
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
  return rules;
}
