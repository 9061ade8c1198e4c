import {wordsOf} from '@village/contract/text/fold';

const FILLERS = new Set(
  `de du d l la le les des of the votre vos et ou and or
  quel quelle quels quelles est sont indiquez precisez`.split(/\s+/),
);

/**
 * A header without what varies from one typist to the next: "N° de téléphone 2
 * (fixe)" and "n_telephone" both give "ntelephone".
 */
export function headerKey(header: string): string {
  return wordsOf(header.slice(0, 120).replace(/(?<=.)\([^)]*\)/g, ''))
    .filter(word => !FILLERS.has(word))
    .join('')
    .replace(/\d+/g, '');
}
