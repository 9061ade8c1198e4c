import {fold} from '../text/fold';

const category = <Icon extends string>(fr: string, en: string, icon: Icon) => ({
  label: {fr, en},
  icon,
});

export const AD_CATEGORIES = {
  home: category('Maison', 'Home', 'sofa'),
  garden: category('Jardin et bricolage', 'Garden and DIY', 'shovel'),
  children: category('Enfants', 'Children', 'teddy-bear'),
  clothing: category('Vêtements', 'Clothing', 'tshirt-crew'),
  leisure: category('Loisirs', 'Leisure', 'bike'),
  electronics: category('Multimédia', 'Electronics', 'television'),
  vehicles: category('Véhicules', 'Vehicles', 'car'),
  housing: category('Logement', 'Housing', 'home-city'),
  services: category('Services et emploi', 'Services and jobs', 'handshake'),
  other: category('Divers', 'Other', 'tag'),
};

export type AdCategory = keyof typeof AD_CATEGORIES;

export const AD_CATEGORY_IDS = Object.keys(AD_CATEGORIES) as AdCategory[];

const BY_NAME = new Map(
  AD_CATEGORY_IDS.flatMap(id =>
    [id, ...Object.values(AD_CATEGORIES[id].label)].map(
      name => [fold(name), id] as const,
    ),
  ),
);

/** The category that an id or a label names, however it is typed. */
export function findAdCategory(typed: string): AdCategory | undefined {
  return BY_NAME.get(fold(typed));
}

/** Where an ad is filed. The API also takes categories that the app does not offer. */
export function adCategoryOf(typed: string): AdCategory {
  return findAdCategory(typed) ?? 'other';
}
