import type {DayHours} from '@village/contract/hours/dayPlan';
import {DAY_MINUTES, type Span} from '@village/contract/hours/schedule';
import {isWholeDay} from '@village/contract/hours/spans';

import {formatMinutes} from '../../common/format';
import type {Wording} from './wording';

export function describeTime(minutes: number, {t, language}: Wording): string {
  return minutes % DAY_MINUTES === 0
    ? t('midnight')
    : formatMinutes(minutes, language);
}

export function describeSpans(spans: Span[], wording: Wording): string {
  // No-break spaces and a word joiner: a line only breaks between two spans.
  return isWholeDay(spans)
    ? wording.t('allDay')
    : spans
        .map(span =>
          span
            .map(time => describeTime(time, wording))
            .join('\u00a0–\u2060\u00a0'),
        )
        .join(', ');
}

/** "7 h – 13 h, 15 h 30 – 19 h", "Sur rendez-vous" or "Fermé". */
export function describeHours(hours: DayHours, wording: Wording): string {
  const {t} = wording;
  const {open, appointment} = hours;
  const parts = [describeSpans(open, wording)];
  if (isWholeDay(appointment)) {
    parts.push(t(open.length > 0 ? 'elseByAppointment' : 'byAppointment'));
  } else if (appointment.length > 0) {
    const spans = describeSpans(appointment, wording);
    parts.push(t('spansByAppointment', {spans}));
  }
  return parts.filter(Boolean).join(' · ') || t('closed');
}
