import {defineTexts} from './defineTexts';

export const useCommonTexts = defineTexts('common', {
  offline: {
    fr: 'Hors ligne – données enregistrées',
    en: 'Offline – showing saved data',
  },
  savedAgo: {fr: 'Mises à jour {{ago}}', en: 'Updated {{ago}}'},
  offlineTitle: {fr: 'Pas de connexion', en: 'No connection'},
  offlineUnsaved: {
    fr: 'Cette page n’est pas encore enregistrée sur cet appareil. Elle s’affichera au retour du réseau.',
    en: 'This page is not saved on this device yet. It will appear when the network is back.',
  },
  unreachable: {
    fr: 'Le serveur est injoignable. Vérifiez votre connexion.',
    en: 'The server cannot be reached. Check your connection.',
  },
  timeout: {
    fr: 'Le serveur met trop de temps à répondre.',
    en: 'The server is taking too long to answer.',
  },
  unexpected: {
    fr: 'Un problème est survenu. Réessayez dans un instant.',
    en: 'Something went wrong. Try again in a moment.',
  },
  failedTitle: {
    fr: 'Impossible d’afficher cette page',
    en: 'This page could not be shown',
  },
  missingTitle: {
    fr: 'Ce contenu n’est plus disponible',
    en: 'This is no longer available',
  },
  missingMessage: {
    fr: 'Ce contenu a peut-être été retiré, ou le lien est incomplet.',
    en: 'It may have been removed, or the link is incomplete.',
  },
  forbiddenTitle: {fr: 'Accès réservé', en: 'Restricted access'},
  moreFailed: {
    fr: 'La suite de la liste n’a pas pu être chargée.',
    en: 'The rest of the list could not be loaded.',
  },
  retry: {fr: 'Réessayer', en: 'Retry'},
});
