import {defineTexts} from './defineTexts';

export const useLegalTexts = defineTexts('legal', {
  title: {fr: 'Pages légales', en: 'Legal pages'},
  townHall: {fr: 'Coordonnées de la mairie', en: 'How to reach the town hall'},
  editedOn: {fr: 'Mis à jour le {{day}}', en: 'Updated on {{day}}'},
  advice: {
    fr: 'Le texte fourni décrit ce que fait l’application. Relisez-le, et ajoutez votre hébergeur et votre délégué à la protection des données.',
    en: 'The default text describes what the app does. Read it over, and add your host and your data protection officer.',
  },
  french: {fr: 'Texte en français', en: 'French text'},
  english: {fr: 'Texte en anglais', en: 'English text'},
  formatHint: {
    fr: 'Commencez une ligne par # pour un titre, par un tiret pour une liste.',
    en: 'Start a line with # for a heading, or with a dash for a list.',
  },
  englishHint: {
    fr: 'S’il est vide, le texte français s’affiche.',
    en: 'If it is blank, the French text is shown.',
  },
  saved: {fr: 'La page est enregistrée.', en: 'The page is saved.'},
  reset: {fr: 'Revenir au texte fourni', en: 'Back to the default text'},
  resetQuestion: {fr: 'Effacer votre texte ?', en: 'Erase your text?'},
  resetConfirm: {fr: 'Effacer', en: 'Erase'},
});
