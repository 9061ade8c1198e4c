import {defineTexts} from './defineTexts';

export const useFinderTexts = defineTexts('finder', {
  title: {fr: 'Trouver une activité', en: 'Find an activity'},
  age: {fr: 'Âge', en: 'Age'},
  ageField: {fr: 'Âge de la personne', en: 'Age of the person'},
  years_one: {fr: '{{count}} an', en: 'Age {{count}}'},
  years_other: {fr: '{{count}} ans', en: 'Age {{count}}'},
  weekday: {fr: 'Jour', en: 'Day'},
  anyDay: {fr: 'Peu importe', en: 'Any day'},
  volunteers: {fr: 'Cherche des bénévoles', en: 'Needs volunteers'},
  showResults: {fr: 'Voir les résultats', en: 'Show results'},
  clear: {fr: 'Effacer l’âge et le jour', en: 'Clear age and day'},
  agesBetween: {fr: '{{min}} à {{max}} ans', en: 'ages {{min}} to {{max}}'},
  agesFrom_one: {fr: 'dès {{count}} an', en: 'from age {{count}}'},
  agesFrom_other: {fr: 'dès {{count}} ans', en: 'from age {{count}}'},
  agesUntil_one: {fr: 'jusqu’à {{count}} an', en: 'up to age {{count}}'},
  agesUntil_other: {fr: 'jusqu’à {{count}} ans', en: 'up to age {{count}}'},
  more_one: {
    fr: 'et {{count}} autre activité',
    en: 'and {{count}} more activity',
  },
  more_other: {
    fr: 'et {{count}} autres activités',
    en: 'and {{count}} more activities',
  },
});
