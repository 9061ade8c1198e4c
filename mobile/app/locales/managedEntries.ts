import {defineTexts} from './defineTexts';

export const useManagedEntriesTexts = defineTexts('managedEntries', {
  title: {fr: 'Fiches de l’annuaire', en: 'Directory entries'},
  search: {fr: 'Rechercher une fiche', en: 'Search the entries'},
  all: {fr: 'Toutes', en: 'All'},
  merchant: {fr: 'Commerces', en: 'Merchants'},
  association: {fr: 'Associations', en: 'Associations'},
  hidden: {fr: 'Masquées', en: 'Hidden'},
  deleted: {fr: 'Corbeille', en: 'Deleted'},
  empty: {fr: 'Pas encore de fiche', en: 'No entries yet'},
  none: {fr: 'Aucune fiche ici', en: 'No entries here'},
  binHelp: {
    fr: 'Une fiche supprimée reste {{days}} jours dans la corbeille.',
    en: 'A deleted entry can be restored for {{days}} days.',
  },
  isHidden: {fr: 'Masquée', en: 'Hidden'},
  isDissolved: {
    fr: 'Dissoute selon le répertoire national',
    en: 'Dissolved, says the national register',
  },
  restorable: {
    fr: 'Récupérable jusqu’au {{day}}',
    en: 'Restorable until {{day}}',
  },
  actions: {fr: 'Actions pour {{name}}', en: 'Actions for {{name}}'},
  view: {fr: 'Voir la fiche', en: 'View the entry'},
  deleteQuestion: {fr: 'Supprimer « {{name}} » ?', en: 'Delete “{{name}}”?'},
  wasDeleted: {fr: 'Fiche mise à la corbeille', en: 'Entry deleted'},
  restore: {fr: 'Restaurer', en: 'Restore'},
  restoreNamed: {fr: 'Restaurer {{name}}', en: 'Restore {{name}}'},
  wasRestored: {fr: 'Fiche restaurée', en: 'Entry restored'},
});
