import {defineTexts} from './defineTexts';

export const useDirectoryTexts = defineTexts('directory', {
  title: {fr: 'Annuaire', en: 'Directory'},
  empty: {fr: 'Pas encore de commerce', en: 'No merchants yet'},
});
