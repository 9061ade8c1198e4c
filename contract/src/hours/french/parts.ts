import {ensure} from '../scanner';
import type {Span} from '../schedule';
import type {DayPart} from './phrases';

const hours = (from: number, to: number): Span => [from * 60, to * 60];

/** A span is in a part of the day when it starts in `starts` and ends by `ends`. */
const PARTS: Record<DayPart, {starts: Span; ends: number; core: Span}> = {
  morning: {starts: hours(0, 11.5), ends: 14 * 60, core: hours(6, 11)},
  noon: {starts: hours(10, 13), ends: 16 * 60, core: hours(12, 13.5)},
  afternoon: {starts: hours(12.5, 18), ends: 21 * 60, core: hours(14, 18)},
  evening: {starts: hours(16.5, 24), ends: 30 * 60, core: hours(19.5, 24)},
};

export function isInPart([from, to]: Span, part: DayPart): boolean {
  const {starts, ends} = PARTS[part];
  return starts[0] <= from && from < starts[1] && to <= ends;
}

/** The opening spans that "fermé le mercredi après-midi" takes away. */
export function spansOfPart(part: DayPart, open: Span[]): Span[] {
  const {core} = PARTS[part];
  return open.filter(span => {
    const inside = isInPart(span, part);
    // With hours of 9h-19h, nothing says when the afternoon starts.
    ensure(inside || span[1] <= core[0] || span[0] >= core[1]);
    return inside;
  });
}
