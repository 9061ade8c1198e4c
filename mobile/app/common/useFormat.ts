import type {Day, Instant} from '@village/contract/api';
import type {Language} from '@village/contract/language';
import {today, type Clock} from '@village/contract/time/clock';
import {useMemo} from 'react';

import {useLanguage} from '../locales/useLanguage';
import {
  formatAgo,
  formatDateTime,
  formatDay,
  formatDayHeading,
  formatDistance,
  formatMinutes,
  formatNumber,
  formatPrice,
  formatSpan,
  formatTime,
  formatWeekday,
  type DayStyle,
  type Now,
} from './format';

export function formatFor(clock: Clock, language: Language) {
  return {
    day: (day: Day, style: DayStyle = 'short') =>
      formatDay(day, style, language),
    dayHeading: (day: Day, now: Now) =>
      formatDayHeading(clock, day, now, language),
    weekday: (index: number, width: 'long' | 'short' = 'long') =>
      formatWeekday(index, width, language),
    minutes: (minutes: number) => formatMinutes(minutes, language),
    time: (instant: Now) => formatTime(clock, instant, language),
    date: (instant: Now, style: DayStyle = 'short') =>
      formatDay(today(clock, instant), style, language),
    dateTime: (instant: Now, style: DayStyle = 'short') =>
      formatDateTime(clock, instant, style, language),
    span: (start: Instant, end: Instant | null) =>
      formatSpan(clock, start, end, language),
    ago: (instant: Now, now: Now) => formatAgo(clock, instant, now, language),
    distance: (km: number) => formatDistance(km, language),
    price: (cents: number) => formatPrice(cents, language),
    number: (value: number) => formatNumber(value, language),
  };
}

export type Format = ReturnType<typeof formatFor>;

/** The formats, in the reader's language and by a village's clock. */
export function useFormat(clock: Clock): Format {
  const language = useLanguage();
  return useMemo(() => formatFor(clock, language), [clock, language]);
}
