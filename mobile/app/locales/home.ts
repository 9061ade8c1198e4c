import {defineTexts} from './defineTexts';

export const useHomeTexts = defineTexts('home', {
  search: {fr: 'Commerce, association…', en: 'Shop, club…'},
  network: {fr: 'Villages voisins', en: 'Nearby villages'},
  open: {fr: 'Ouvert', en: 'Open now'},
  clubs: {fr: 'Assos', en: 'Clubs'},
  lost: {fr: 'Perdu', en: 'Lost'},
  emergency: {fr: 'Urgences', en: 'Emergency'},
  news: {fr: 'Dernières nouvelles', en: 'Latest news'},
  lostFound: {fr: 'Perdu / Trouvé', en: 'Lost / Found'},
  comingUp: {fr: 'Prochainement', en: 'Coming up'},
  agenda: {fr: 'Agenda', en: 'Agenda'},
  deals: {fr: 'Bons plans', en: 'Deals'},
  poll: {fr: 'Votre avis', en: 'Have your say'},
  seeAll: {fr: 'Tout voir', en: 'See all'},
  empty: {fr: 'Pas encore de nouvelles', en: 'No news yet'},
  emptyHint: {
    fr: 'Les actualités, les événements et les bons plans du village paraîtront ici.',
    en: 'The village’s announcements, events and deals will appear here.',
  },
  firstAnnouncement: {fr: 'Publier une actualité', en: 'Post an announcement'},
});
