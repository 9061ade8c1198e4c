import {defineTexts} from './defineTexts';

export const useHomeTexts = defineTexts('home', {
  title: {fr: 'Accueil', en: 'Home'},
  empty: {fr: 'Pas encore de nouvelles', en: 'No news yet'},
});
