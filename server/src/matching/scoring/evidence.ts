import type {MatchReason} from '@village/contract/lostfound/details';

/** Points for or against a pair: one point is roughly "twice as likely". */
export interface Evidence {
  points: number;
  reason?: MatchReason;
}

export const NOTHING: Evidence = {points: 0};

export const shared = <T>(ours: readonly T[], theirs: readonly T[]) =>
  ours.filter(item => theirs.includes(item));

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number) {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export const totalOf = (evidence: Evidence[]) =>
  sumOf(evidence, ({points}) => points);
