import {defineTexts} from './defineTexts';

export const useAdTexts = defineTexts('classifieds', {
  newTitle: {fr: 'Nouvelle petite annonce', en: 'New ad'},
  titleExample: {fr: 'Table en chêne, 6 places', en: 'Oak table, seats 6'},
  descriptionExample: {
    fr: 'État, dimensions, où venir chercher…',
    en: 'Condition, size, where to collect…',
  },
  category: {fr: 'Catégorie', en: 'Category'},
  price: {fr: 'Prix', en: 'Price'},
  priceHint: {fr: 'Indiquez 0 si vous donnez.', en: 'Enter 0 to give it away.'},
  free: {fr: 'Gratuit', en: 'Free'},
});
