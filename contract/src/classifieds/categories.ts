import {detail} from '../posts/detail';
import {fold} from '../text/fold';

export const AD_CATEGORIES = {
  home: detail('Maison', 'Home', 'sofa'),
  garden: detail('Jardin et bricolage', 'Garden and DIY', 'shovel'),
  children: detail('Enfants', 'Children', 'teddy-bear'),
  clothing: detail('Vêtements', 'Clothing', 'tshirt-crew'),
  leisure: detail('Loisirs', 'Leisure', 'bike'),
  electronics: detail('Multimédia', 'Electronics', 'television'),
  vehicles: detail('Véhicules', 'Vehicles', 'car'),
  housing: detail('Logement', 'Housing', 'home-city'),
  services: detail('Services et emploi', 'Services and jobs', 'handshake'),
  other: detail('Divers', 'Other', 'tag'),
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
