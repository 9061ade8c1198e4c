import type {Localised} from '../language';

/** The directory's chips, in the order in which they show. */
export const GROUP_LABELS = {
  food: {fr: 'Alimentation', en: 'Food'},
  health: {fr: 'Santé', en: 'Health'},
  dining: {fr: 'Cafés, restaurants', en: 'Eat and drink'},
  trades: {fr: 'Artisans', en: 'Trades'},
  shops: {fr: 'Boutiques', en: 'Shops'},
  beauty: {fr: 'Beauté', en: 'Beauty'},
  transport: {fr: 'Auto, transport', en: 'Cars, transport'},
  services: {fr: 'Services', en: 'Services'},
  public: {fr: 'Services publics', en: 'Public services'},
  leisure: {fr: 'Tourisme, loisirs', en: 'Stay and leisure'},
  sport: {fr: 'Sport', en: 'Sport'},
  culture: {fr: 'Culture', en: 'Culture'},
  pastimes: {fr: 'Loisirs', en: 'Pastimes'},
  youth: {fr: 'Enfance', en: 'Children'},
  solidarity: {fr: 'Solidarité', en: 'Solidarity'},
  nature: {fr: 'Nature', en: 'Nature'},
  civic: {fr: 'Vie locale', en: 'Community'},
  other: {fr: 'Autres', en: 'Other'},
} satisfies Record<string, Localised>;

export type GroupId = keyof typeof GROUP_LABELS;

export const GROUP_IDS = Object.keys(GROUP_LABELS) as GroupId[];

/** `icon` is a Material Design icon name. */
export type CategoryRow = readonly [
  group: GroupId,
  icon: string,
  fr: string,
  en: string,
];
