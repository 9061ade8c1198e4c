import {wordsOf} from '../text/fold';
import {termOf} from './terms';

const MAX_WORDS = 16;

const listOf = (text: string) => new Set(wordsOf(text));

/** Words that link others, and say nothing outside a name. */
export const LINKING_WORDS: ReadonlySet<string> = listOf(`
  le la les l un une des du de d à au aux et en sur chez a an and of at s
`);

/** Words that people add or leave out at will: "club de judo enfants". */
const VAGUE = listOf(`
  club association asso cours atelier activité activités magasin boutique
  cabinet réparation réparateur dépannage vente bon bonne enfant enfants adulte
  adultes femme homme artisanal artisanale frais chaud tradition meilleur
  shop store class classes lessons kids children adults
`);

/** Words that tell what is wrong or wanted, and yield to the thing they are said of. */
export const CIRCUMSTANCES: ReadonlySet<string> = listOf(`
  panne malade domicile urgence urgences garde soin soins couper tailler laver nettoyer
  louer location vendre construire poser carte mode jeu jeux pompe sick
`);

/** Words that turn a query into a sentence. */
const SPOKEN = listOf(`
  où qui que qu quoi quel quelle quels quelles comment quand est sont ce c cet
  cette il y t on je j me m moi mon ma mes notre nos nous se ai avoir ne n pas
  plus pour par avec dans sous près proche ici maintenant aujourd hui demain
  ouvert ouverte ouverts ouvertes urgent vite svp besoin cherche chercher
  recherche trouver trouve acheter achète vend faire fait aller prendre
  apprendre pratiquer réparer changer refaire installer appeler peut peux puis veux voudrais faut
  quelqu numéro horaire horaires matin soir lundi mardi mercredi jeudi vendredi
  samedi dimanche
  where what who how can could i my we is are do does to for in with some any
  need want looking find buy get go fix repair near nearby nearest open now today
`);

export interface Query {
  /** Each must be found in an item. */
  required: string[];
  /** These only break ties. */
  optional: string[];
  /** "Où acheter du pain ?" rather than "boulangerie du moulin". */
  isSentence: boolean;
}

export function readQuery(text: string): Query {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const isFiller = (word: string, index: number) =>
    LINKING_WORDS.has(word) ||
    VAGUE.has(word) ||
    SPOKEN.has(word) ||
    // At the end it can only be the French "thé".
    (word === 'the' && index < words.length - 1);
  const meaningful = words.filter((word, index) => !isFiller(word, index));
  // A filler alone may be the start of a word: "de" on the way to "dentiste".
  const required = meaningful.length > 0 ? meaningful : words.slice(-1);
  return {
    required: [...new Set(required)],
    optional: words.filter(word => !required.includes(word)),
    isSentence: words.length > 1 && words.some(word => SPOKEN.has(word)),
  };
}

export const phraseOf = (words: string[]) => words.map(termOf).join(' ');
