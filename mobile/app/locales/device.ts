import {defineTexts} from './defineTexts';

export const useDeviceTexts = defineTexts('device', {
  noApp: {
    fr: 'Aucune application de cet appareil ne peut ouvrir ce lien.',
    en: 'No app on this device can open this link.',
  },
  notWebPage: {
    fr: 'Cette adresse n’est pas celle d’un site web.',
    en: 'This is not the address of a website.',
  },
  copied: {fr: 'Copié', en: 'Copied'},
  placeCopied: {
    fr: 'Adresse copiée : collez-la dans votre carte habituelle.',
    en: 'Address copied: paste it into your usual map.',
  },
  linkCopied: {fr: 'Lien copié', en: 'Link copied'},
  copyFailed: {fr: 'La copie a échoué.', en: 'Copying failed.'},
  addedToCalendar: {
    fr: 'Ajouté à votre calendrier',
    en: 'Added to your calendar',
  },
  saveFailed: {
    fr: 'Le fichier n’a pas pu être enregistré. Réessayez.',
    en: 'The file could not be saved. Try again.',
  },
  openInBrowser: {fr: 'Ouvrir dans le navigateur', en: 'Open in the browser'},
  pageFailed: {fr: 'Ce site ne répond pas', en: 'This site is not answering'},
  pageFailedHelp: {
    fr: 'Vérifiez votre connexion, ou ouvrez-le dans votre navigateur.',
    en: 'Check your connection, or open it in your browser.',
  },
});
