import {defineTexts} from './defineTexts';

export const useAnnouncementTexts = defineTexts('announcements', {
  title: {fr: 'Actualités', en: 'Announcements'},
  announcement: {fr: 'Actualité', en: 'Announcement'},
  empty: {fr: 'Pas encore d’actualité', en: 'No announcements yet'},
  emptyHint: {
    fr: 'Les nouvelles de la mairie, des associations et des commerces paraîtront ici.',
    en: 'News from the town hall, clubs and shops will appear here.',
  },
  missing: {
    fr: 'Cette actualité a été retirée',
    en: 'This announcement was taken down',
  },
  add: {fr: 'Publier une actualité', en: 'Post an announcement'},
  editTitle: {fr: 'Modifier l’actualité', en: 'Edit the announcement'},
  deleteQuestion: {
    fr: 'Supprimer cette actualité ?',
    en: 'Delete this announcement?',
  },
  body: {fr: 'Texte', en: 'Text'},
});
