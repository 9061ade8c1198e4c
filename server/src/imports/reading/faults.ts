import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_MB,
  MAX_IMPORT_ROWS,
} from '@village/contract/imports/imports';
import type {Localised} from '@village/contract/language';

import type {Commune} from '../table';

/** Why a file cannot be read, as plain data that crosses between processes. */
export interface Fault {
  tooLarge?: boolean;
  text: Localised;
}

export class FileFault extends Error {
  constructor(readonly fault: Fault) {
    super(fault.text.en);
  }
}

export const FAULTS = {
  heavy: {
    tooLarge: true,
    text: {
      fr: `Ce fichier dépasse ${MAX_IMPORT_MB} Mo. Gardez-en seulement les lignes de votre commune.`,
      en: `This file is over ${MAX_IMPORT_MB} MB. Keep only your commune’s rows.`,
    },
  },
  unpacksTooLarge: {
    tooLarge: true,
    text: {
      fr: 'Ce fichier est trop volumineux une fois ouvert. Gardez-en seulement les lignes utiles, ou enregistrez-le en CSV.',
      en: 'This file is too large once opened. Keep only the rows you need, or save it as CSV.',
    },
  },
  tooManyRows: {
    tooLarge: true,
    text: {
      fr: `Ce fichier a plus de ${MAX_IMPORT_ROWS} lignes pour la commune, et un annuaire compte 5000 fiches au plus.`,
      en: `This file has over ${MAX_IMPORT_ROWS} rows for the commune, and a directory holds 5000 entries at most.`,
    },
  },
  tooManyColumns: {
    tooLarge: true,
    text: {
      fr: `Ce fichier a plus de ${MAX_IMPORT_COLUMNS} colonnes. Retirez celles qui ne servent pas.`,
      en: `This file has over ${MAX_IMPORT_COLUMNS} columns. Remove those you do not need.`,
    },
  },
  empty: {
    text: {
      fr: 'Ce fichier ne contient aucune ligne à importer.',
      en: 'This file has no row to import.',
    },
  },
  format: {
    text: {
      fr: 'Ce fichier n’est ni un CSV, ni un classeur XLSX, ni un GeoJSON. Dans votre tableur, choisissez « Enregistrer sous », puis XLSX ou CSV, sans mot de passe.',
      en: 'This file is not a CSV, an XLSX workbook or a GeoJSON. In your spreadsheet, choose “Save as”, then XLSX or CSV, with no password.',
    },
  },
  damagedWorkbook: {
    text: {
      fr: 'Ce classeur est abîmé ou incomplet. Ouvrez-le dans votre tableur et enregistrez-le à nouveau.',
      en: 'This workbook is damaged or incomplete. Open it in your spreadsheet and save it again.',
    },
  },
  noFeatures: {
    text: {
      fr: 'Ce fichier JSON n’est pas un GeoJSON : il n’a pas de liste « features ».',
      en: 'This JSON file is not GeoJSON: it has no “features” list.',
    },
  },
  badJson: (cause: string): Fault => ({
    text: {
      fr: `Ce fichier GeoJSON est abîmé ou incomplet (${cause}). Téléchargez-le à nouveau.`,
      en: `This GeoJSON file is damaged or incomplete (${cause}). Download it again.`,
    },
  }),
  openQuote: (line: number): Fault => ({
    text: {
      fr: `Ligne ${line} : un guillemet (") est mal refermé, on ne sait pas où finit la cellule. Corrigez-le, ou enregistrez le fichier en XLSX.`,
      en: `Row ${line}: a quotation mark (") is not closed properly, so the cell has no clear end. Mend it, or save the file as XLSX.`,
    },
  }),
  otherCommunes: ({name, insee}: Commune, rows: number): Fault => ({
    text: {
      fr: `Aucune des ${rows} lignes de ce fichier ne porte le code INSEE de ${name} (${insee}).`,
      en: `None of this file’s ${rows} rows has the INSEE code of ${name} (${insee}).`,
    },
  }),
} satisfies Record<string, Fault | ((...details: never[]) => Fault)>;
