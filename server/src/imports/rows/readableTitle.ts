import {fold} from '@village/contract/text/fold';

const wordSet = (words: string) => new Set(words.split(/\s+/));

const SMALL_WORDS = wordSet(
  'a au aux avec chez d dans de des du en et l la le les ou par pour sa ses son sous sur un une',
);

const ACRONYMS = wordSet(`aapp aappma acca acpg adapei admr adot amap ape apel
  apf as asa asc asl attac ccas cpie cuma earl ehpad es eurl fcpe fnaca
  gaec ogec peep sarl sas sasu sci scop spa udaf ulm unass unc unss us usep
  ii iii iv vi vii viii ix xi xii xiii`);

/** Registers drop the accents of capitals; these words have one spelling only. */
const ACCENTED = new Map(
  `activités agréée aînés amitié bibliothèque château chœur cinéma collège comité
  communauté coopérative création défense départemental départementale
  développement école écoles écurie éducatif éducation église élevage élèves
  énergie équestre étoile étudiants fédération fête fêtes français française
  général générale génération générations intérêt laïque maîtres médiathèque
  mémoire musée pêche pêcheurs pétanque préservation privée progrès propriétaires
  région régional régionale réseau résidence retraités rivière rivières randonnée
  santé sécurité société solidarité théâtre vallée vallées vélo vétérans`
    .split(/\s+/)
    .map(word => [fold(word), word]),
);

export function isShouted(text: string): boolean {
  const capitals = text.match(/\p{Lu}/gu)?.length ?? 0;
  // Registers upper-case all but the accented letters: "COMITé DES FêTES".
  return capitals > 3 && !/[a-z]/.test(text);
}

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

function readableWord(word: string, before: string, after: string): string {
  const folded = fold(word);
  const lower = ACCENTED.get(folded) ?? word.toLowerCase();
  const isInitial = /\p{L}\.$/u.test(before) || /^\.\p{L}/u.test(after);
  const isBracketed = before.endsWith('(') && after.startsWith(')');
  if (isInitial || isBracketed || ACRONYMS.has(folded)) {
    return word;
  }
  if (SMALL_WORDS.has(folded) && /[\p{L}\d](?:[,.]? |-|['’])$/u.test(before)) {
    return lower === 'a' && before.endsWith(' ') ? 'à' : lower;
  }
  // "FLOR'RANDO" and "C'EST" are one word; "L'ÉCOLE" is two.
  if (/(?:\p{L}\p{L}|[^DL])['’]$/u.test(before) || /\d$/.test(before)) {
    return lower;
  }
  return /[aeiouy]|^ste?$/.test(folded) ? capitalised(lower) : word;
}

/**
 * A title in capitals, with a capital kept on each main word, since nothing
 * tells a place's name from a common noun. Any other title is left alone.
 */
export function readableTitle(title: string): string {
  if (!isShouted(title)) {
    return title;
  }
  const elided = title.replace(
    /(?<=^|\s)([DL])(?:['’] ?| )(?=[AEIOUYHÀÂÉÈÊÎÔŒ]\p{L})/gu,
    "$1'",
  );
  return elided.replace(/\p{L}+/gu, (word, at: number) =>
    readableWord(
      word,
      elided.slice(Math.max(0, at - 3), at),
      elided.slice(at + word.length, at + word.length + 2),
    ),
  );
}
