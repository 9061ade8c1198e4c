import {defineTexts} from './defineTexts';

export const useNotificationTexts = defineTexts('notifications', {
  notifications: {fr: 'Notifications', en: 'Notifications'},
  open: {fr: 'Voir', en: 'View'},
  villageChannel: {fr: 'Vie du village', en: 'Village news'},
  personalChannel: {fr: 'Pour vous', en: 'For you'},
  isNew: {fr: 'Nouveau', en: 'New'},
  emptyTitle: {fr: 'Aucune notification', en: 'No notifications yet'},
  emptyMessage: {
    fr: 'Les alertes du village et les nouvelles de ce que vous suivez arriveront ici.',
    en: 'The village’s alerts and news of what you follow will appear here.',
  },
  chooseTopics: {fr: 'Choisir mes notifications', en: 'Choose my topics'},

  cardTitle: {fr: 'Ne manquez aucune alerte', en: 'Never miss an alert'},
  cardMessage: {
    fr: 'Coupure d’eau, route barrée, animal perdu : recevez l’essentiel sur cet appareil.',
    en: 'A water cut, a closed road, a lost pet: get what matters on this device.',
  },
  allow: {fr: 'Activer', en: 'Turn on'},
  notNow: {fr: 'Plus tard', en: 'Not now'},

  follow: {fr: 'Suivre', en: 'Follow'},
  following: {fr: 'Suivi', en: 'Following'},
  nowFollowing: {
    fr: 'Vous suivez {{name}} et recevrez ses nouvelles.',
    en: 'You will get news from {{name}}.',
  },
});
