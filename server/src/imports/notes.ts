import type {Localised} from '@village/contract/language';

function excerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length > 60 ? `${line.slice(0, 60)}…` : line;
}

const notA = (fr: string, en: string) => (cell: string) => ({
  fr: `« ${excerpt(cell)} » n’est pas ${fr} : cette case est laissée de côté.`,
  en: `“${excerpt(cell)}” is not ${en}: this cell is left out.`,
});

/** Said of a row that is kept. */
export const WARNINGS = {
  phone: notA('un numéro de téléphone français', 'a French phone number'),
  email: notA('une adresse e-mail', 'an e-mail address'),
  link: notA('une adresse web', 'a web address'),
  rna: notA('un numéro RNA', 'an RNA number'),
  position: notA(
    'une position GPS (latitude et longitude)',
    'a GPS position (latitude and longitude)',
  ),
  shortened: (cell: string): Localised => ({
    fr: `Le texte « ${excerpt(cell)} » est trop long : il est raccourci.`,
    en: `The text “${excerpt(cell)}” is too long: it is shortened.`,
  }),
  overflows: {
    fr: 'Cette ligne a plus de cases que l’en-tête : vérifiez qu’elles ne sont pas décalées.',
    en: 'This row has more cells than the header: check that they have not slipped.',
  },
  nameOnly: {
    fr: 'Cette ligne n’a qu’un nom : vérifiez que ce n’est pas un titre.',
    en: 'This row has only a name: check that it is not a heading.',
  },
  namesake: {
    fr: 'Une autre fiche porte déjà ce nom : vérifiez que ce n’est pas un doublon.',
    en: 'Another entry already has this name: check that it is not a duplicate.',
  },
  keptEdits: (fields: Localised[]): Localised => ({
    fr: `Ce qui a été saisi dans l’application est conservé : ${fields.map(({fr}) => fr.toLowerCase()).join(', ')}.`,
    en: `What was entered in the app is kept: ${fields.map(({en}) => en.toLowerCase()).join(', ')}.`,
  }),
  dissolved: {
    fr: 'Le registre la dit dissoute : sa fiche le signale.',
    en: 'The register lists it as dissolved: its entry is flagged.',
  },
};

export const unreadSheet = (sheet: string): Localised => ({
  fr: `La feuille « ${sheet} » n’est pas lue : aucune ligne d’en-tête (Nom, Adresse…) n’y est reconnue.`,
  en: `The sheet “${sheet}” is not read: no header row (Name, Address…) was recognised in it.`,
});

/** Why a row is left out. */
export const SKIPS = {
  noName: {fr: 'Cette ligne n’a pas de nom.', en: 'This row has no name.'},
  footer: {
    fr: 'C’est un total ou une note, pas une fiche.',
    en: 'This is a total or a note, not an entry.',
  },
  heading: {
    fr: 'C’est le titre d’une rubrique, pas une fiche.',
    en: 'This is the heading of a section, not an entry.',
  },
  closed: {
    fr: 'Le fichier la dit dissoute ou fermée.',
    en: 'The file lists it as dissolved or closed.',
  },
  deleted: {
    fr: 'Sa fiche a été supprimée dans l’application : un import ne la recrée pas.',
    en: 'Its entry was deleted in the app: an import does not bring it back.',
  },
  unticked: {fr: 'Ligne décochée.', en: 'Unticked.'},
  repeats: (place: Localised): Localised => ({
    fr: `Doublon de la ${place.fr}.`,
    en: `Duplicate of ${place.en}.`,
  }),
};

export function placeOf(line: number, sheet: string | null): Localised {
  return {
    fr: `ligne ${line}${sheet ? ` de la feuille « ${sheet} »` : ''}`,
    en: `row ${line}${sheet ? ` of sheet “${sheet}”` : ''}`,
  };
}
