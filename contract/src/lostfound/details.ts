import type {Language, Localised} from '../language';
import {detail} from '../posts/detail';

export const SPECIES = {
  cat: detail('Chat', 'Cat', 'cat'),
  dog: detail('Chien', 'Dog', 'dog'),
  rabbit: detail('Lapin', 'Rabbit', 'rabbit'),
  bird: detail('Oiseau', 'Bird', 'bird'),
  poultry: detail('Volaille', 'Poultry', 'duck'),
  rodent: detail('Rongeur ou furet', 'Rodent or ferret', 'rodent'),
  reptile: detail('Tortue ou reptile', 'Tortoise or reptile', 'turtle'),
  horse: detail('Cheval ou âne', 'Horse or donkey', 'horse'),
  livestock: detail('Animal de ferme', 'Farm animal', 'sheep'),
  otherAnimal: detail('Autre animal', 'Other animal', 'paw'),
};

export const OBJECT_TYPES = {
  keys: detail('Clés', 'Keys', 'key'),
  wallet: detail('Portefeuille', 'Wallet', 'wallet'),
  papers: detail('Papiers ou carte', 'Papers or card', 'card-account-details'),
  phone: detail('Téléphone', 'Phone', 'cellphone'),
  glasses: detail('Lunettes', 'Glasses', 'glasses'),
  jewellery: detail('Bijou', 'Jewellery', 'ring'),
  watch: detail('Montre', 'Watch', 'watch'),
  bag: detail('Sac', 'Bag', 'bag-personal'),
  clothing: detail('Vêtement', 'Clothing', 'tshirt-crew'),
  toy: detail('Doudou ou jouet', 'Toy', 'teddy-bear'),
  bike: detail('Vélo ou trottinette', 'Bike or scooter', 'bike'),
  electronics: detail('Appareil électronique', 'Electronics', 'headphones'),
  medical: detail('Appareil médical', 'Medical aid', 'ear-hearing'),
  umbrella: detail('Parapluie', 'Umbrella', 'umbrella'),
  tool: detail('Outil', 'Tool', 'tools'),
  otherObject: detail('Autre objet', 'Other object', 'cube-outline'),
};

const plain = (fr: string, en: string) => detail(fr, en, 'palette');
const pattern = (fr: string, en: string) => detail(fr, en, 'texture-box');

export const COLOURS = {
  black: plain('Noir', 'Black'),
  white: plain('Blanc', 'White'),
  grey: plain('Gris', 'Grey'),
  brown: plain('Marron', 'Brown'),
  beige: plain('Beige', 'Beige'),
  ginger: plain('Roux', 'Ginger'),
  tabby: pattern('Tigré', 'Tabby'),
  tortoiseshell: pattern('Écaille de tortue', 'Tortoiseshell'),
  tricolour: pattern('Tricolore', 'Tricolour'),
  red: plain('Rouge', 'Red'),
  orange: plain('Orange', 'Orange'),
  yellow: plain('Jaune', 'Yellow'),
  green: plain('Vert', 'Green'),
  blue: plain('Bleu', 'Blue'),
  purple: plain('Violet', 'Purple'),
  pink: plain('Rose', 'Pink'),
  gold: plain('Doré', 'Gold'),
  silver: plain('Argenté', 'Silver'),
};

export const SUBJECTS = {...SPECIES, ...OBJECT_TYPES};

export type Species = keyof typeof SPECIES;
export type ObjectType = keyof typeof OBJECT_TYPES;
/** What a report is about: a species or a type of object. */
export type Subject = Species | ObjectType;
export type Colour = keyof typeof COLOURS;
type Category = 'animal' | 'object';

export const SUBJECTS_BY_CATEGORY: Record<Category, Subject[]> = {
  animal: Object.keys(SPECIES) as Species[],
  object: Object.keys(OBJECT_TYPES) as ObjectType[],
};

const COAT_ONLY: Colour[] = ['ginger', 'tabby', 'tortoiseshell', 'tricolour'];
const OBJECT_ONLY: Colour[] = ['orange', 'purple', 'pink', 'gold', 'silver'];
const coloursExcept = (excluded: Colour[]) =>
  (Object.keys(COLOURS) as Colour[]).filter(key => !excluded.includes(key));

export const COLOURS_BY_CATEGORY: Record<Category, Colour[]> = {
  animal: coloursExcept(OBJECT_ONLY),
  object: coloursExcept(COAT_ONLY),
};

export type MatchStrength = 'certain' | 'strong' | 'likely';

const REASON_LABELS = {
  chip: {fr: 'même numéro d’identification', en: 'same ID number'},
  species: {fr: 'même espèce', en: 'same species'},
  type: {fr: 'même type d’objet', en: 'same type of object'},
  breed: {fr: 'même race', en: 'same breed'},
  brand: {fr: 'même marque', en: 'same brand'},
  coat: {fr: 'même robe', en: 'same coat'},
  colour: {fr: 'même couleur', en: 'same colour'},
  collar: {fr: 'même collier', en: 'same collar'},
  details: {fr: 'détails en commun', en: 'details in common'},
  place: {fr: 'même endroit', en: 'same place'},
} satisfies Record<string, Localised>;

/** Why two reports look alike. It has no room for text, so it can leak none. */
export type MatchReason =
  {code: keyof typeof REASON_LABELS} | {code: 'date'; daysAfter: number};

function wordReason(reason: MatchReason): Localised {
  if (reason.code !== 'date') {
    return REASON_LABELS[reason.code];
  }
  const days = reason.daysAfter;
  const s = days > 1 ? 's' : '';
  return days === 0
    ? {fr: 'trouvé le même jour', en: 'found the same day'}
    : {
        fr: `trouvé ${days} jour${s} après`,
        en: `found ${days} day${s} later`,
      };
}

/** "Même robe · trouvé 1 jour après" */
export function describeReasons(
  reasons: readonly MatchReason[],
  language: Language,
): string {
  const line = reasons.map(reason => wordReason(reason)[language]).join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}
