import {defineTexts} from './defineTexts';

export const useAgendaTexts = defineTexts('agenda', {
  title: {fr: 'Agenda', en: 'Agenda'},
  events: {fr: 'Événements', en: 'Events'},
  event: {fr: 'Événement', en: 'Event'},
  empty: {fr: 'Pas encore d’événement', en: 'No events yet'},
  emptyHint: {
    fr: 'La mairie, les associations et les commerces annonceront leurs rendez-vous ici.',
    en: 'The town hall, clubs and shops will announce what is on here.',
  },
  noPast: {fr: 'Aucun événement passé', en: 'No past events'},
  noneInCategory: {
    fr: 'Rien dans cette catégorie',
    en: 'Nothing in this category',
  },
  missing: {fr: 'Cet événement a été retiré', en: 'This event was taken down'},
  filters: {fr: 'Filtres', en: 'Filters'},
  past: {fr: 'Passés', en: 'Past'},
  ongoing: {fr: 'En cours', en: 'On now'},
  over: {fr: 'Terminé', en: 'Over'},
  until: {fr: 'Jusqu’au {{date}}', en: 'Until {{date}}'},
  toCalendar: {fr: 'Calendrier', en: 'Calendar'},
  addToCalendar: {fr: 'Ajouter à mon calendrier', en: 'Add to my calendar'},
  map: {fr: 'Carte', en: 'Map'},
  when: {fr: 'Quand', en: 'When'},
  where: {fr: 'Où', en: 'Where'},
  organiser: {fr: 'Organisé par', en: 'Organiser'},
  subscribe: {
    fr: 'Recevoir dans mon calendrier',
    en: 'Subscribe in my calendar',
  },
  openCalendarApp: {
    fr: 'Ouvrir dans mon calendrier',
    en: 'Open in my calendar app',
  },
  copyFeed: {
    fr: 'Copier le lien (Google Agenda, Outlook)',
    en: 'Copy the link (Google Calendar, Outlook)',
  },

  add: {fr: 'Créer un événement', en: 'Create an event'},
  editTitle: {fr: 'Modifier l’événement', en: 'Edit the event'},
  duplicate: {fr: 'Dupliquer à une autre date', en: 'Duplicate to a new date'},
  deleteQuestion: {fr: 'Supprimer cet événement ?', en: 'Delete this event?'},
  description: {fr: 'Description', en: 'Description'},
  startAt: {fr: 'Début', en: 'Starts'},
  endAt: {fr: 'Fin', en: 'Ends'},
  sameLength: {
    fr: 'Laissée vide, la durée reste la même.',
    en: 'Left empty, it lasts as long as before.',
  },
  place: {fr: 'Lieu', en: 'Place'},
  category: {fr: 'Catégorie', en: 'Category'},
  image: {fr: 'Affiche ou photo', en: 'Poster or photo'},
});
