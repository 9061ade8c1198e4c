import {
  CATEGORIES,
  type CategoryId,
} from '@village/contract/directory/categories';
import type {EntryKind} from '@village/contract/directory/entry';

import {byCode} from './byCode';

/** Values of shop=, amenity=, craft=, office= and the like that are not a category's English label. */
const OSM_VALUES = byCode({
  pastry: 'chocolate confectionery ice_cream',
  fishmonger: 'seafood',
  cheese: 'dairy',
  grocery:
    'convenience deli general health_food frozen_food tea coffee spices food',
  supermarket: 'department_store mall',
  wine: 'alcohol beverages winery brewery distillery',
  farm: 'beekeeper',
  market: 'marketplace',
  takeaway: 'fast_food food_court',
  cafe: 'bar pub biergarten',
  doctor: 'doctors',
  physio: 'physiotherapist',
  therapist:
    'podiatrist psychotherapist speech_therapist midwife medical_supply',
  hospital: 'clinic centre',
  optician: 'optometrist',
  hearing: 'hearing_aids audiologist',
  'care-home': 'nursing_home social_facility',
  vet: 'veterinary',
  beauty: 'cosmetics perfumery chemist',
  wellbeing: 'massage alternative herbalist',
  newsagent: 'tobacco kiosk e-cigarette',
  books: 'stationery',
  clothes: 'boutique fashion fashion_accessories baby_goods',
  shoes: 'leather bag',
  jewellery: 'jewelry jeweller watches watchmaker clockmaker',
  gifts: 'gift variety_store toys games party',
  furniture:
    'interior_decoration kitchen bed houseware bathroom_furnishing upholsterer',
  antiques: 'second_hand charity',
  hardware: 'doityourself trade paint tiles building_materials tool_hire',
  'garden-centre': 'agrarian',
  pets: 'pet pet_grooming',
  electronics: 'appliance hifi electronics_repair',
  'sports-shop': 'sports outdoor fishing hunting',
  crafts: 'art craft handicraft pottery frame gallery sculptor',
  plumber: 'hvac heating_engineer',
  builder: 'stonemason plasterer tiler',
  carpenter: 'joiner cabinet_maker window_construction',
  locksmith: 'metal_construction blacksmith',
  garage: 'car car_repair car_parts tyres motorcycle motorcycle_repair',
  legal: 'lawyer notary accountant tax_advisor',
  computer: 'mobile_phone it telecommunication',
  laundry: 'dry_cleaning',
  sewing: 'fabric tailor dressmaker shoemaker shoe_repair',
  photographer: 'photo copyshop printer',
  funeral: 'funeral_directors',
  childcare: 'kindergarten',
  lodging: 'hotel guest_house camp_site chalet hostel motel apartment',
  cinema: 'theatre arts_centre',
  museum: 'attraction',
  'sports-venue': 'fitness_centre sports_centre swimming_pool horse_riding',
  'town-hall': 'townhall',
  school: 'college music_school',
  police: 'fire_station',
  'tourist-office': 'information',
  'public-service': 'government community_centre employment_agency',
  football: 'soccer',
  'martial-arts': 'judo karate',
  youth: 'scout',
  solidarity: 'ngo',
});

/** A value may list several, as in "butcher;convenience": the first decides. */
export function osmCategory(
  value: string,
  kind: EntryKind,
): CategoryId | undefined {
  const [first = ''] = value.toLowerCase().split(';');
  const category = OSM_VALUES.get(first.trim());
  return category && CATEGORIES[category].kind === kind ? category : undefined;
}
