import type {Language, Localised} from '../language';
import {wordsOf} from './fold';

/** A short list of usual choices by id, beside which people may type their own. */
export type Labels = Record<string, Localised>;

const squeezed = (text: string) => wordsOf(text).join('').replace(/s$/, '');

/** The id that a text names in either language, or else the text as typed. */
export function idOfLabel(labels: Labels, typed: string): string {
  const names = ([id, {fr, en}]: [string, Localised]) =>
    [id, fr, en].map(squeezed).includes(squeezed(typed));
  return Object.entries(labels).find(names)?.[0] ?? typed;
}

export function labelOfId(
  labels: Labels,
  id: string,
  language: Language,
): string {
  return (
    Object.entries(labels).find(([known]) => known === id)?.[1][language] ?? id
  );
}
