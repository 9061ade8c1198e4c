import {defineTexts} from './defineTexts';

export const useTopicTexts = defineTexts('topics', {
  title: {fr: 'Choisir mes notifications', en: 'Notification topics'},
  alerts: {fr: 'Alertes de la mairie', en: 'Village alerts'},
  alertsHint: {
    fr: 'Coupures, travaux, météo',
    en: 'Outages, roadworks, weather',
  },
  lostfound: {fr: 'Perdu / Trouvé', en: 'Lost/Found'},
  lostfoundHint: {
    fr: 'Animaux et objets signalés',
    en: 'Animals and objects reported',
  },
  events: {fr: 'Événements', en: 'Events'},
  eventsHint: {fr: 'Fêtes, sorties, réunions', en: 'Fairs, outings, meetings'},
  deals: {fr: 'Bons plans', en: 'Deals'},
  dealsHint: {fr: 'Offres des commerçants', en: 'Offers from local merchants'},

  entries: {
    fr: 'Associations et commerces suivis',
    en: 'Associations and merchants you follow',
  },
  noEntries: {
    fr: 'Touchez « Suivre » sur une fiche pour recevoir ses nouvelles.',
    en: 'Tap “Follow” on an entry to get its news.',
  },
  browse: {fr: 'Parcourir l’annuaire', en: 'Browse the directory'},
  goneEntry: {fr: 'Fiche retirée de l’annuaire', en: 'Entry no longer listed'},
  unnamedEntry: {fr: 'Fiche suivie', en: 'Followed entry'},
  villages: {fr: 'Autres villages', en: 'Other villages'},
  villageHint: {fr: 'Alertes et événements', en: 'Alerts and events'},

  personal: {fr: 'Pour vous', en: 'For you'},
  byEmail: {fr: 'Rappel par e-mail', en: 'E-mail reminder'},
  byEmailHint: {
    fr: 'Si un message ou une notification qui vous concerne n’est pas lu',
    en: 'When a message or a notification meant for you is left unread',
  },

  refusedTitle: {
    fr: 'Les notifications sont désactivées',
    en: 'Notifications are disabled',
  },
  refusedOnPhone: {
    fr: 'Autorisez-les dans les réglages du téléphone. En attendant, retrouvez-les sous la cloche de l’accueil.',
    en: 'Allow them in the phone’s settings. Until then, find them under the bell on Home.',
  },
  refusedInBrowser: {
    fr: 'Autorisez-les dans les réglages du site, à gauche de son adresse. En attendant, retrouvez-les sous la cloche de l’accueil.',
    en: 'Allow them in the site’s settings, to the left of its address. Until then, find them under the bell on Home.',
  },
  openSettings: {fr: 'Ouvrir les réglages', en: 'Open settings'},
  undecided: {
    fr: 'Cet appareil n’affiche pas encore les notifications.',
    en: 'This device does not show notifications yet.',
  },
  allow: {fr: 'Activer les notifications', en: 'Turn on notifications'},
  unavailable: {
    fr: 'Ce navigateur ne les affiche que dans la page. Retrouvez-les sous la cloche de l’accueil.',
    en: 'This browser shows them only in the page. Find them under the bell on Home.',
  },
  delay: {
    fr: 'Quand l’application est fermée, une notification peut arriver en retard, ou seulement à la prochaine ouverture.',
    en: 'While the app is closed, a notification may come late, or only when you next open it.',
  },
});
