import {minuteOfDay} from '../ranges';
import {ensure, sticky, type Scanner} from '../scanner';
import {DAY_MINUTES, type Span} from '../schedule';
import {WHOLE_DAY, spanBetween} from '../spans';
import {MONTH} from './dates';

const HOURS_WORD = '(?:heures?|hrs?|h)(?![a-z])';
// In "9h 12h" the 12 is an hour, and in "9 h 30" the 30 is not.
const MINUTES = `(?:[:.]?[0-5]\\d| [0-5][05](?! ?${HOURS_WORD}|[:.]\\d| ${MONTH}))(?!\\d)(?: ?(?:min|mn)(?![a-z]))?`;
const MARKED = `(?:\\d\\d? ?${HOURS_WORD}(?:${MINUTES})?|\\d\\d? ?[:.] ?[0-5]\\d(?::00)?(?!\\d)(?: ?h(?![a-z]))?|midi|minuit)`;
const TIME = `(?:${MARKED}|\\d\\d?(?!\\d))`;
const MORNING = '(?: du matin)?';

const SPANS = [
  sticky(
    `(${TIME})${MORNING} ?(?:-?>|-|\u2192|(?:jusqu')?a(?![a-z])) ?(${TIME})${MORNING}`,
  ),
  sticky(`entre (${TIME}) et (${TIME})`),
  sticky(`(?!midi)(${MARKED})(?: ?/ ?| )(${MARKED})`),
];
const ALWAYS =
  /24 ?(?:heures?|h)? ?(?:\/|sur) ?24(?: ?h(?![a-z]))?|jour et nuit/y;

/** Past these, "9h-5h" more likely means five in the afternoon. */
const LONGEST_NIGHT_SPAN = 19 * 60;
const LATEST_NIGHT_END = 9 * 60;

/** "2h-6h" is how some people write the afternoon. */
const isSmallHours = ([from, to]: Span) =>
  from >= 60 && from < 5 * 60 && to <= 8 * 60;

function minutesOf(time = ''): number {
  if (time === 'midi' || time === 'minuit') {
    return time === 'midi' ? DAY_MINUTES / 2 : 0;
  }
  const [hour, minute = 0] = time.match(/\d+/g) ?? [];
  return minuteOfDay(Number(hour), Number(minute));
}

/** One stretch of time: "de 9h à midi", "9:30-12:00", "24h/24". */
export function readSpan(scanner: Scanner): Span | undefined {
  if (scanner.take(ALWAYS)) {
    return WHOLE_DAY;
  }
  for (const pattern of SPANS) {
    const match = scanner.take(pattern);
    if (match) {
      const [from, to] = spanBetween(minutesOf(match[1]), minutesOf(match[2]));
      ensure(from < DAY_MINUTES && !isSmallHours([from, to]));
      ensure(
        to <= DAY_MINUTES ||
          (to - from <= LONGEST_NIGHT_SPAN &&
            to - DAY_MINUTES <= LATEST_NIGHT_END),
      );
      return [from, to];
    }
  }
  return undefined;
}
