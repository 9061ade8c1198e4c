import {defineTexts} from './defineTexts';

export const usePublicationTexts = defineTexts('publications', {
  townHall: {fr: 'Mairie', en: 'Town hall'},
  hidden: {fr: 'Masqué par la mairie', en: 'Hidden by the town hall'},
  author: {fr: 'Au nom de', en: 'On behalf of'},
  title: {fr: 'Titre', en: 'Title'},
  publish: {fr: 'Publier', en: 'Publish'},
  push: {fr: 'Envoyer une notification', en: 'Send a notification'},
  toEveryone: {
    fr: 'À tous ceux qui reçoivent les alertes du village.',
    en: 'To everyone who gets the village’s alerts.',
  },
  toFollowers: {
    fr: 'Aux abonnés de la fiche.',
    en: 'To the entry’s followers.',
  },
  toEvents: {
    fr: 'Aux abonnés et à ceux qui suivent l’agenda.',
    en: 'To followers and those who follow the agenda.',
  },
  toDeals: {
    fr: 'Aux abonnés et à ceux qui suivent les bons plans, si l’offre est déjà valable.',
    en: 'To followers and those who follow deals, if the deal is already valid.',
  },
  remaining_one: {
    fr: 'Il vous en reste {{count}} cette semaine.',
    en: 'You have {{count}} left this week.',
  },
  remaining_other: {
    fr: 'Il vous en reste {{count}} cette semaine.',
    en: 'You have {{count}} left this week.',
  },
  noneLeft: {
    fr: 'Vous avez utilisé vos notifications de la semaine. Prochaine le {{date}}.',
    en: 'You have used this week’s notifications. The next is on {{date}}.',
  },
  published: {fr: 'C’est publié.', en: 'Published.'},
  publishedAndPushed: {
    fr: 'C’est publié, et la notification est partie.',
    en: 'Published, and the notification is sent.',
  },
  publishedWithoutPush: {
    fr: 'C’est publié, mais sans notification.',
    en: 'Published, but with no notification.',
  },
});
