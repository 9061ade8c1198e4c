import type {MatchReason} from '@village/contract/lostfound/details';
import type {Evidence} from './evidence';

const MOST_LIKENESSES = 2;

/** The first likenesses and the date; the species or type only when nothing else is alike. */
export function reasonsIn(evidence: readonly Evidence[]): MatchReason[] {
  const byCode = new Map(
    evidence.flatMap(({reason}) => (reason ? [[reason.code, reason]] : [])),
  );
  const pick = (...codes: MatchReason['code'][]) =>
    codes.flatMap(code => byCode.get(code) ?? []);
  const likenesses = pick(
    'breed',
    'brand',
    'coat',
    'colour',
    'collar',
    'details',
    'place',
  ).slice(0, MOST_LIKENESSES);
  const first = likenesses.length > 0 ? likenesses : pick('species', 'type');
  const reasons = [...first, ...pick('date')];
  return reasons.length > 0 ? reasons : [{code: 'details'}];
}
