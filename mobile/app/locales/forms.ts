import {defineTexts} from './defineTexts';

export const useFormTexts = defineTexts('forms', {
  save: {fr: 'Enregistrer', en: 'Save'},
  leaveTitle: {fr: 'Quitter sans enregistrer ?', en: 'Leave without saving?'},
  leaveMessage: {
    fr: 'Ce que vous avez saisi sera perdu.',
    en: 'What you typed will be lost.',
  },
  leave: {fr: 'Quitter', en: 'Leave'},
  stay: {fr: 'Continuer la saisie', en: 'Keep editing'},
  draftRestored: {
    fr: 'Vous reprenez votre brouillon.',
    en: 'Your draft has been restored.',
  },
  startOver: {fr: 'Tout effacer', en: 'Start over'},
  camera: {fr: 'Appareil photo', en: 'Camera'},
  gallery: {fr: 'Galerie', en: 'Gallery'},
  photoLimit: {fr: '{{max}} photos au plus.', en: 'Up to {{max}} photos.'},
  photo: {fr: 'Photo {{number}}', en: 'Photo {{number}}'},
  removePhoto: {
    fr: 'Retirer la photo {{number}}',
    en: 'Remove photo {{number}}',
  },
  retryPhoto: {
    fr: 'Renvoyer la photo {{number}}',
    en: 'Retry photo {{number}}',
  },
  uploadFailed: {
    fr: 'Une photo n’a pas pu être envoyée. Renvoyez-la ou retirez-la.',
    en: 'A photo could not be uploaded. Retry it or remove it.',
  },
  refused: {
    fr: 'L’accès à l’appareil photo ou à vos photos est refusé. Vous pouvez l’autoriser dans les réglages, ou enregistrer sans photo.',
    en: 'Access to the camera or your photos was refused. You can allow it in the settings, or save without photos.',
  },
  failed: {
    fr: 'Cette photo n’a pas pu être lue. Essayez-en une autre, ou enregistrez sans photo.',
    en: 'This photo could not be read. Try another, or save without photos.',
  },
  openSettings: {fr: 'Ouvrir les réglages', en: 'Open settings'},
});
