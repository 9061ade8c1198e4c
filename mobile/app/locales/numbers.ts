import {defineTexts} from './defineTexts';

export const useNumberTexts = defineTexts('numbers', {
  title: {fr: 'Numéros utiles', en: 'Important numbers'},
  empty: {fr: 'Pas encore de numéro', en: 'No numbers yet'},
  emptyHint: {
    fr: 'En cas d’urgence, appelez le 112.',
    en: 'In an emergency, call 112.',
  },
  emptyHintOperator: {
    fr: 'Commencez par les numéros d’urgence, puis ajoutez ceux du village.',
    en: 'Start with the emergency numbers, then add the village’s own.',
  },
  manage: {fr: 'Modifier la liste', en: 'Edit the list'},
  current: {fr: 'De garde', en: 'On duty'},
  checkDates: {fr: 'Dates à vérifier', en: 'Check dates'},
  window: {fr: 'du {{from}} au {{to}}', en: 'from {{from}} to {{to}}'},
  from: {fr: 'à partir du {{from}}', en: 'from {{from}}'},
  until: {fr: 'jusqu’au {{to}}', en: 'until {{to}}'},
  paid: {fr: 'appel payant', en: 'paid call'},
  byText: {fr: 'par SMS', en: 'by text message'},
  add: {fr: 'Ajouter un numéro', en: 'Add a number'},
  addNational: {
    fr: 'Ajouter les numéros d’urgence nationaux',
    en: 'Add the national emergency numbers',
  },
  moveUp: {fr: 'Monter {{label}}', en: 'Move {{label}} up'},
  editTitle: {fr: 'Modifier le numéro', en: 'Edit the number'},
  group: {fr: 'Rubrique', en: 'Group'},
  label: {fr: 'Nom', en: 'Name'},
  phone: {fr: 'Téléphone', en: 'Phone'},
  note: {fr: 'Précision', en: 'Note'},
  validFrom: {fr: 'Début de la garde', en: 'On duty from'},
  validTo: {fr: 'Fin de la garde', en: 'On duty until'},
  dutyHint: {
    fr: 'Hors de ces dates, le numéro porte la mention « Dates à vérifier ».',
    en: 'Outside these dates, the number is labelled “Check dates”.',
  },
  deleteQuestion: {fr: 'Supprimer ce numéro ?', en: 'Delete this number?'},
});
