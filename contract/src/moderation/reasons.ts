import type {Language, Localised} from '../language';

export const MAX_REASON_LENGTH = 300;

export const REASONS = {
  scam: {fr: 'Arnaque ou demande d’argent', en: 'Scam or request for money'},
  abuse: {fr: 'Insultes ou harcèlement', en: 'Insults or harassment'},
  shocking: {
    fr: 'Contenu choquant ou illégal',
    en: 'Shocking or illegal content',
  },
  privacy: {fr: 'Atteinte à la vie privée', en: 'Breach of privacy'},
  spam: {fr: 'Publicité ou hors sujet', en: 'Spam or off topic'},
  false: {fr: 'Information fausse', en: 'False information'},
} satisfies Record<string, Localised>;

export type ListedReason = keyof typeof REASONS;

export const LISTED_REASONS = Object.keys(REASONS) as ListedReason[];

export function isListed(reason: string): reason is ListedReason {
  return LISTED_REASONS.includes(reason as ListedReason);
}

/** A reason is a key of `REASONS`, or someone's own words. */
export function describeReason(reason: string, language: Language): string {
  return isListed(reason) ? REASONS[reason][language] : reason;
}

/** Each reason once, the most given first. */
export function tally(
  reasons: readonly string[],
): {reason: string; count: number}[] {
  const counts = new Map<string, number>();
  reasons.forEach(reason => counts.set(reason, (counts.get(reason) ?? 0) + 1));
  return [...counts]
    .map(([reason, count]) => ({reason, count}))
    .sort((a, b) => b.count - a.count);
}
