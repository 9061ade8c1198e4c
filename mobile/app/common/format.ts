import type {Day, Instant} from '@village/contract/api';
import type {Language} from '@village/contract/language';
import {today, wallTime, type Clock} from '@village/contract/time/clock';
import {
  HOUR_MS,
  MINUTE_MS,
  daysBetween,
  weekdayOf,
} from '@village/contract/time/days';
import type {Day as WeekdayIndex, Month} from 'date-fns';
import {enUS} from 'date-fns/locale/en-US';
import {fr} from 'date-fns/locale/fr';

export type DayStyle = 'short' | 'long' | 'full';
export type Now = Instant | Date | number;
type Width = 'short' | 'long';

/** Keeps a figure and its unit on one line. */
const NBSP = '\u00a0';
const WIDTHS = {short: 'abbreviated', long: 'wide'} as const;
const RECENT_DAYS = 6;

const WORDS = {
  fr: {
    names: fr.localize,
    numbers: 'fr-FR',
    first: '1er',
    today: 'aujourd’hui',
    tomorrow: 'demain',
    yesterday: 'hier',
    justNow: 'à l’instant',
    days: 'jours',
    at: 'à',
    on: 'le',
    ago: (length: string) => `il y a ${length}`,
  },
  en: {
    names: enUS.localize,
    numbers: 'en-GB',
    first: '1',
    today: 'today',
    tomorrow: 'tomorrow',
    yesterday: 'yesterday',
    justNow: 'just now',
    days: 'days',
    at: 'at',
    on: 'on',
    ago: (length: string) => `${length} ago`,
  },
};

const twoDigits = (value: number) => String(value).padStart(2, '0');
const yearOf = (day: Day) => day.slice(0, 4);

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Monday is 0. */
export function formatWeekday(index: number, width: Width, language: Language) {
  const fromSunday = ((index + 1) % 7) as WeekdayIndex;
  return WORDS[language].names.day(fromSunday, {width: WIDTHS[width]});
}

export function formatMonth(day: Day, width: Width, language: Language) {
  const month = (Number(day.slice(5, 7)) - 1) as Month;
  return WORDS[language].names.month(month, {width: WIDTHS[width]});
}

/** "4 janv.", "lundi 4 janvier" or "4 janvier 2027". */
export function formatDay(day: Day, style: DayStyle, language: Language) {
  const number = Number(day.slice(8));
  const month = formatMonth(day, style === 'short' ? style : 'long', language);
  const date = `${number === 1 ? WORDS[language].first : number}${NBSP}${month}`;
  if (style === 'long') {
    return `${formatWeekday(weekdayOf(day), 'long', language)} ${date}`;
  }
  return style === 'full' ? `${date} ${yearOf(day)}` : date;
}

export function formatDayHeading(
  clock: Clock,
  day: Day,
  now: Now,
  language: Language,
) {
  const words = WORDS[language];
  const current = today(clock, now);
  const year = yearOf(day) === yearOf(current) ? '' : ` ${yearOf(day)}`;
  const near = [words.yesterday, words.today, words.tomorrow];
  return capitalise(
    near[daysBetween(current, day) + 1] ??
      formatDay(day, 'long', language) + year,
  );
}

/** Minutes since midnight, as "15 h 30" or "15:30". */
export function formatMinutes(minutes: number, language: Language) {
  const hour = Math.floor(minutes / 60) % 24;
  const minute = twoDigits(minutes % 60);
  if (language === 'en') {
    return `${twoDigits(hour)}:${minute}`;
  }
  return [hour, 'h', ...(minute === '00' ? [] : [minute])].join(NBSP);
}

export function formatTime(clock: Clock, instant: Now, language: Language) {
  return formatMinutes(wallTime(clock, instant).minutes, language);
}

export function formatDateTime(
  clock: Clock,
  instant: Now,
  style: DayStyle,
  language: Language,
) {
  const day = formatDay(today(clock, instant), style, language);
  return `${day} ${WORDS[language].at} ${formatTime(clock, instant, language)}`;
}

/** Names the last day only when it is not the first. */
export function formatSpan(
  clock: Clock,
  start: Instant,
  end: Instant | null,
  language: Language,
) {
  const from = formatDateTime(clock, start, 'long', language);
  if (end === null || Date.parse(end) === Date.parse(start)) {
    return from;
  }
  const day = today(clock, start);
  if (day !== today(clock, end)) {
    return `${from} – ${formatDateTime(clock, end, 'long', language)}`;
  }
  const times = [start, end].map(time => formatTime(clock, time, language));
  return `${formatDay(day, 'long', language)}, ${times.join(' – ')}`;
}

/** "il y a 2 h", "hier", "il y a 3 jours", then "le 4 janv.". */
export function formatAgo(
  clock: Clock,
  instant: Now,
  now: Now,
  language: Language,
) {
  const words = WORDS[language];
  const elapsed = new Date(now).getTime() - new Date(instant).getTime();
  if (elapsed < MINUTE_MS) {
    return words.justNow;
  }
  if (elapsed < HOUR_MS) {
    return words.ago(`${Math.floor(elapsed / MINUTE_MS)}${NBSP}min`);
  }
  const day = today(clock, instant);
  const current = today(clock, now);
  const days = daysBetween(day, current);
  if (days === 0) {
    return words.ago(`${Math.floor(elapsed / HOUR_MS)}${NBSP}h`);
  }
  if (days <= RECENT_DAYS) {
    return days === 1
      ? words.yesterday
      : words.ago(`${days}${NBSP}${words.days}`);
  }
  const style = yearOf(day) === yearOf(current) ? 'short' : 'full';
  return `${words.on} ${formatDay(day, style, language)}`;
}

export function formatNumber(value: number, language: Language) {
  return value.toLocaleString(WORDS[language].numbers);
}

/** To 50 m under a kilometre, to 100 m under ten, then to the kilometre. */
export function formatDistance(km: number, language: Language) {
  const metres = Math.max(50, Math.round(km * 20) * 50);
  if (metres < 1000) {
    return `${metres}${NBSP}m`;
  }
  const rounded = km < 10 ? Math.round(km * 10) / 10 : Math.round(km);
  return `${formatNumber(rounded, language)}${NBSP}km`;
}

export function formatPrice(cents: number, language: Language) {
  const decimals = cents % 100 === 0 ? 0 : 2;
  return (cents / 100).toLocaleString(WORDS[language].numbers, {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}
