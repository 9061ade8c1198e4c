import {CATEGORIES} from '@village/contract/directory/categories';
import type {EntryInput} from '@village/contract/directory/entry';

import {CLUBS} from './clubs';
import {FOOD} from './food';
import {HEALTH} from './health';
import type {Listing} from './listing';
import {CHENEVROLLES, PONT_DES_SAULES, SAINTE_ORME} from './neighbours';
import {PUBLIC_SERVICES} from './publicServices';
import {SHOPS} from './shops';
import {SPORTS_CLUBS} from './sportsClubs';
import {TRADES} from './trades';
import type {Slug} from './villages';

const directory = (...lists: Listing[][]): EntryInput[] =>
  lists
    .flat()
    .map(listing => ({...listing, kind: CATEGORIES[listing.category].kind}));

export const DIRECTORIES: Record<Slug, EntryInput[]> = {
  valmoulin: directory(
    FOOD,
    SHOPS,
    HEALTH,
    PUBLIC_SERVICES,
    TRADES,
    SPORTS_CLUBS,
    CLUBS,
  ),
  'pont-des-saules': directory(PONT_DES_SAULES),
  'sainte-orme': directory(SAINTE_ORME),
  chenevrolles: directory(CHENEVROLLES),
};
