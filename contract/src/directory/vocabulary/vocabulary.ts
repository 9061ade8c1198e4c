import type {CategoryId} from '../categories';
import {CARE_WORDS} from './care';
import {CLUBS_WORDS} from './clubs';
import {FOOD_WORDS} from './food';
import {SERVICES_WORDS} from './services';
import {SHOPS_WORDS} from './shops';
import {TRADES_WORDS} from './trades';

/** A category's everyday words, in French and English. */
export interface CategoryWords {
  /** Other names for such an entry, separated by commas: "coiffeur, barbier". */
  names: string;
  /** What people go there for, separated by spaces: "cheveux coupe". */
  needs: string;
  /**
   * Narrower trades, separated by commas. They tell an entry's category, but
   * search does not lend them to the whole category: a rugby club is no answer
   * to "basket".
   */
  sorts?: string;
}

export const VOCABULARY: Record<CategoryId, CategoryWords> = {
  ...FOOD_WORDS,
  ...CARE_WORDS,
  ...SHOPS_WORDS,
  ...TRADES_WORDS,
  ...SERVICES_WORDS,
  ...CLUBS_WORDS,
};
