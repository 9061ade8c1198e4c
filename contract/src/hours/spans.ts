import {DAY_MINUTES, type Span} from './schedule';

export const WHOLE_DAY: Span = [0, DAY_MINUTES];

export function isWholeDay(spans: Span[]): boolean {
  return spans.some(([from, to]) => from === 0 && to === DAY_MINUTES);
}

/** An end that is not after the start belongs to the next day. */
export function spanBetween(from: number, to: number): Span {
  return [from, to > from ? to : to + DAY_MINUTES];
}

/** In order, with those that touch or overlap made one. */
export function joinSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const [from, to] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = joined[joined.length - 1];
    if (last && from <= last[1]) {
      last[1] = Math.max(last[1], to);
    } else {
      joined.push([from, to]);
    }
  }
  return joined;
}

export function withoutSpans(spans: Span[], cuts: Span[]): Span[] {
  return cuts.reduce(
    (left, [cutFrom, cutTo]) =>
      left
        .flatMap(([from, to]): Span[] => [
          [from, Math.min(to, cutFrom)],
          [Math.max(from, cutTo), to],
        ])
        .filter(([from, to]) => from < to),
    spans,
  );
}

export function spansOverlap(some: Span[], others: Span[]): boolean {
  return some.some(a => others.some(b => a[0] < b[1] && b[0] < a[1]));
}

export function spanAt(spans: Span[], minute: number): Span | undefined {
  return spans.find(span => span[0] <= minute && minute < span[1]);
}
