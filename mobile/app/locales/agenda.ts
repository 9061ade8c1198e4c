import {defineTexts} from './defineTexts';

export const useAgendaTexts = defineTexts('agenda', {
  title: {fr: 'Agenda', en: 'Agenda'},
  empty: {fr: 'Pas encore d’événement', en: 'No events yet'},
});
