import type {DayHours} from '@village/contract/hours/dayPlan';
import {DAY_MINUTES, type Span} from '@village/contract/hours/schedule';
import {
  WHOLE_DAY,
  isWholeDay,
  joinSpans,
  spanBetween,
  spansOverlap,
} from '@village/contract/hours/spans';

/** One range as it is being typed, in minutes since midnight. */
export interface Slot {
  from: number | null;
  to: number | null;
  byAppointment: boolean;
}

export interface DayDraft {
  slots: Slot[];
  /** Appointments are taken at no set time. */
  anyTime: boolean;
}

export type DraftFault = 'missingTime' | 'sameTimes' | 'overlap';

const USUAL_SPANS: Span[] = [
  [9 * 60, 12 * 60],
  [14 * 60, 18 * 60],
  [19 * 60, 22 * 60],
];

const slotOf = ([from, to]: Span, byAppointment: boolean): Slot => ({
  from,
  to: to % DAY_MINUTES,
  byAppointment,
});

const spanOf = ({from, to}: Slot) => spanBetween(from ?? 0, to ?? 0);

export function toDraft({open, appointment}: DayHours): DayDraft {
  const anyTime = isWholeDay(appointment);
  const slots = [
    ...open.map(span => slotOf(span, false)),
    ...(anyTime ? [] : appointment).map(span => slotOf(span, true)),
  ];
  return {slots: slots.sort((a, b) => spanOf(a)[0] - spanOf(b)[0]), anyTime};
}

/** Suggests the first usual range that starts after those already there. */
export function withNewSlot(draft: DayDraft): DayDraft {
  const end = Math.max(0, ...draft.slots.map(slot => spanOf(slot)[1]));
  const usual = USUAL_SPANS.find(([from]) => from > end);
  const slot = usual
    ? slotOf(usual, false)
    : {from: null, to: null, byAppointment: false};
  return {...draft, slots: [...draft.slots, slot]};
}

export const endsNextDay = ({from, to}: Slot) =>
  from !== null && to !== null && to > 0 && to < from;

export function faultOf({slots}: DayDraft): DraftFault | null {
  if (slots.some(({from, to}) => from === null || to === null)) {
    return 'missingTime';
  }
  if (slots.some(({from, to}) => from === to && from !== 0)) {
    return 'sameTimes';
  }
  const spans = slots.map(spanOf);
  return spans.some((span, index) =>
    spansOverlap([span], spans.slice(0, index)),
  )
    ? 'overlap'
    : null;
}

export function toHours({slots, anyTime}: DayDraft): DayHours {
  const spans = (byAppointment: boolean) =>
    joinSpans(
      slots.filter(slot => slot.byAppointment === byAppointment).map(spanOf),
    );
  return {open: spans(false), appointment: anyTime ? [WHOLE_DAY] : spans(true)};
}
