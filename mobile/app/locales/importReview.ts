import {defineTexts} from './defineTexts';

export const useReviewTexts = defineTexts('importReview', {
  title: {fr: 'Aperçu de l’import', en: 'Import preview'},
  expired: {
    fr: 'Ce fichier n’est plus sur le serveur : choisissez-le à nouveau',
    en: 'This file is no longer on the server: choose it again',
  },
  rowsTab: {fr: 'Lignes', en: 'Rows'},
  columnsTab: {fr: 'Colonnes', en: 'Columns'},
  columnsHelp: {
    fr: 'Voici ce que nous avons compris de chaque colonne du fichier. Touchez une case pour corriger.',
    en: 'This is how each column of the file was understood. Tap a box to correct it.',
  },
  needsName: {
    fr: 'Indiquez la colonne qui contient le nom du commerce ou de l’association.',
    en: 'Say which column holds the name of the merchant or association.',
  },
  leftOut: {fr: 'Ne pas importer', en: 'Do not import'},
  samples: {fr: 'Ex. : {{samples}}', en: 'E.g. {{samples}}'},
  unusedColumns_one: {
    fr: '{{count}} colonne n’est pas importée : {{headers}}',
    en: '{{count}} column is not imported: {{headers}}',
  },
  unusedColumns_other: {
    fr: '{{count}} colonnes ne sont pas importées : {{headers}}',
    en: '{{count}} columns are not imported: {{headers}}',
  },
  elsewhere_one: {
    fr: '{{count}} ligne d’une autre commune est écartée.',
    en: '{{count}} row from another commune is left out.',
  },
  elsewhere_other: {
    fr: '{{count}} lignes d’autres communes sont écartées.',
    en: '{{count}} rows from other communes are left out.',
  },
  kind: {fr: 'Ce fichier contient', en: 'This file holds'},
  merchants: {fr: 'Des commerces', en: 'Merchants'},
  associations: {fr: 'Des associations', en: 'Associations'},
  both: {
    fr: 'Des commerces et des associations',
    en: 'Merchants and associations',
  },
  bothHelp: {fr: 'Selon ce que dit chaque ligne', en: 'As each row says'},
  contacts: {
    fr: 'Les coordonnées des associations peuvent être publiées',
    en: 'The associations’ contact details may be published',
  },
  contactsHelp: {
    fr: 'Adresse, position, portable et e-mail sont souvent ceux d’un bénévole. Ne cochez qu’avec son accord.',
    en: 'The address, position, mobile and e-mail are often a volunteer’s own. Tick only with their consent.',
  },
  filters: {fr: 'Filtrer les lignes', en: 'Filter the rows'},
  allRows: {fr: 'Toutes', en: 'All'},
  createRows: {fr: 'Nouvelles', en: 'New'},
  updateRows: {fr: 'Mises à jour', en: 'Updated'},
  warnedRows: {fr: 'À vérifier', en: 'To check'},
  unchangedRows: {fr: 'Inchangées', en: 'Unchanged'},
  skipRows: {fr: 'Ignorées', en: 'Skipped'},
  untickHelp: {
    fr: 'Décochez ce qui ne doit pas entrer.',
    en: 'Untick what should stay out.',
  },
  tickAll: {fr: 'Tout cocher', en: 'Tick all'},
  untickAll: {fr: 'Tout décocher', en: 'Untick all'},
  newMerchant: {fr: 'Nouveau commerce', en: 'New merchant'},
  newAssociation: {fr: 'Nouvelle association', en: 'New association'},
  update: {fr: 'Mise à jour : {{fields}}', en: 'Updates: {{fields}}'},
  unchanged: {fr: 'Déjà dans l’annuaire', en: 'Already in the directory'},
  skip: {fr: 'Ignorée', en: 'Skipped'},
  unticked: {fr: 'Ne sera pas importée', en: 'Will not be imported'},
  noName: {fr: 'Sans nom', en: 'No name'},
  apply_zero: {fr: 'Rien à importer', en: 'Nothing to import'},
  apply_one: {fr: 'Importer {{count}} fiche', en: 'Import {{count}} entry'},
  apply_other: {
    fr: 'Importer {{count}} fiches',
    en: 'Import {{count}} entries',
  },
  noRoom: {
    fr: 'Un annuaire compte au plus {{limit}} fiches : décochez-en {{count}}.',
    en: 'A directory holds at most {{limit}} entries: untick {{count}} of these.',
  },
});
