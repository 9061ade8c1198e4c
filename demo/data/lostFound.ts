import {
  TOWN_HALL,
  type LostFoundInput,
} from '@village/contract/lostfound/report';
import type {SightingInput} from '@village/contract/lostfound/sighting';

import {dayIn, instantIn} from '../../e2e/support/days';
import {beagle, catAtHome, catInBarn, rabbit} from '../drawings/animals';
import {keys, teddy} from '../drawings/objects';
import type {PersonId} from './people';
import type {Slug} from './villages';

interface DemoReport extends LostFoundInput {
  by: PersonId;
  village?: Slug;
  drawing?: string;
  /** The name of the drop-off point that holds it. */
  keptAt?: string;
  sightings?: (SightingInput & {by: PersonId})[];
}

export const LOST_CAT = 'Chatte tigrée';
export const FOUND_CAT = 'Chat tigré dans ma grange';

/** In the order posted: lists show the last one first. */
export const REPORTS: DemoReport[] = [
  {
    by: 'odette',
    kind: 'lost',
    category: 'object',
    title: 'Lunettes de vue rouges',
    description:
      'Monture rouge, dans un étui en tissu. Sans doute oubliées sur un étal.',
    place: 'Marché, place de l’Église',
    occurredOn: dayIn(-6),
    contactMode: 'phone',
    phone: '02 61 91 00 80',
  },
  {
    by: 'lucie',
    kind: 'found',
    category: 'object',
    title: 'Doudou ours brun',
    drawing: teddy,
    description:
      'Un petit ours en peluche avec un nœud bleu, trouvé sur un banc.',
    place: 'Devant l’école',
    occurredOn: dayIn(-4),
    keptAt: 'Boulangerie du Moulin',
  },
  {
    by: 'ines',
    village: 'sainte-orme',
    kind: 'lost',
    category: 'animal',
    title: 'Lapin blanc échappé',
    drawing: rabbit,
    description:
      'Flocon, lapin nain tout blanc, a quitté son enclos. Il vient quand on secoue sa boîte de graines.',
    place: 'Rue Haute',
    occurredOn: dayIn(-3),
  },
  {
    by: 'hugo',
    kind: 'lost',
    category: 'animal',
    title: 'Beagle fugueur',
    drawing: beagle,
    description:
      'Pirate, beagle tricolore de 4 ans, porte un collier rouge. Très gentil, et très gourmand.',
    place: 'Bois de la Croix-Verte',
    occurredOn: dayIn(-1),
    contactMode: 'phone',
    phone: '06 39 98 00 81',
  },
  {
    by: 'karim',
    kind: 'found',
    category: 'object',
    title: 'Trois clés',
    drawing: keys,
    description:
      'Un trousseau de trois clés avec un porte-clés vert, ramassé près des buts.',
    place: 'Stade des Peupliers',
    occurredOn: dayIn(-1),
    dropOff: TOWN_HALL,
  },
  {
    by: 'camille',
    kind: 'lost',
    category: 'animal',
    title: LOST_CAT,
    drawing: catAtHome,
    description:
      'Craintive, bout de la queue blanc. Elle répond au nom de Noisette.',
    place: 'Près du lavoir',
    occurredOn: dayIn(-2),
    chip: '250269900000001',
    sightings: [
      {
        by: 'bernard',
        seenAt: instantIn(-1.5),
        place: 'Chemin de halage',
        note: 'Elle longeait la rivière vers Pont-des-Saules.',
      },
    ],
  },
  {
    by: 'paul',
    village: 'pont-des-saules',
    kind: 'found',
    category: 'animal',
    title: FOUND_CAT,
    drawing: catInBarn,
    description:
      'Chat tigré assez craintif, avec le bout de la queue blanc. Il dort dans le foin et mange bien.',
    place: 'Ferme du Gué',
    occurredOn: dayIn(-1),
  },
];
