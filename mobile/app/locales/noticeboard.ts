import {defineTexts} from './defineTexts';

export const useNoticeboardTexts = defineTexts('noticeboard', {
  title: {fr: 'Annonces', en: 'Noticeboard'},
  empty: {fr: 'Pas encore d’annonce', en: 'No posts yet'},
});
