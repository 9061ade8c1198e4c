import type {OutsideVillageInput} from '@village/contract/network/network';
import type {
  NewVillage,
  VillageProfile,
} from '@village/contract/villages/village';

import {millVillage} from '../drawings/scenes';

interface DemoVillage {
  place: Omit<NewVillage, 'slug'>;
  /** The e-mail address of its operator's account. */
  operator: string;
  profile: Partial<VillageProfile>;
}

export const VILLAGES = {
  valmoulin: {
    place: {
      name: 'Valmoulin',
      insee: '72991',
      postcode: '72990',
      lat: 47.73,
      lng: 0.57,
    },
    operator: 'mairie@example.org',
    profile: {
      welcome:
        'Bienvenue à Valmoulin, 1 840 habitants au bord de la Veuvre. Son moulin tourne encore, et son marché remplit la place chaque samedi matin.',
      townHallAddress: '1 place de la Mairie',
      townHallPhone: '02 61 91 00 00',
      townHallEmail: 'accueil@example.org',
      townHallWebsite: 'https://example.org/valmoulin',
      townHallHours:
        'Mo,Tu,Th,Fr 09:00-12:00,14:00-17:30; We,Sa 09:00-12:00; PH off',
    },
  },
  'pont-des-saules': {
    place: {
      name: 'Pont-des-Saules',
      insee: '72992',
      postcode: '72990',
      lat: 47.752,
      lng: 0.612,
    },
    operator: 'pont-des-saules@example.org',
    profile: {
      welcome: 'Un pont de pierre, une guinguette et 920 habitants.',
      townHallAddress: '2 rue du Pont',
      townHallPhone: '02 61 91 10 00',
      townHallHours: 'Mo,We,Fr 09:00-12:30; PH off',
    },
  },
  'sainte-orme': {
    place: {
      name: 'Sainte-Orme',
      insee: '72993',
      postcode: '72990',
      lat: 47.682,
      lng: 0.509,
    },
    operator: 'sainte-orme@example.org',
    profile: {
      welcome: 'Un village de vergers, à la lisière de la forêt.',
      townHallAddress: 'Place du Tilleul',
      townHallPhone: '02 61 91 20 00',
      townHallHours: 'Tu,Th 14:00-18:00; PH off',
    },
  },
  chenevrolles: {
    place: {
      name: 'Chênevrolles',
      insee: '72994',
      postcode: '72980',
      lat: 47.82,
      lng: 0.5,
    },
    operator: 'chenevrolles@example.org',
    profile: {
      welcome:
        'Chênevrolles vient d’ouvrir son application. Soyez les bienvenus !',
      townHallAddress: '5 rue des Écoles',
      townHallPhone: '02 61 91 30 00',
    },
  },
} satisfies Record<string, DemoVillage>;

export type Slug = keyof typeof VILLAGES;

export const SLUGS = Object.keys(VILLAGES) as Slug[];

export const HOME = 'valmoulin' satisfies Slug;

export const HOME_DRAWING = millVillage;

export const LINKED: Slug[] = ['pont-des-saules', 'sainte-orme'];

/** It waits for the home village to accept its invitation. */
export const INVITING: Slug = 'chenevrolles';

export const OUTSIDE: OutsideVillageInput = {
  name: 'Les Trois-Puits',
  postcode: '72970',
  lat: 47.93,
  lng: 0.86,
  website: 'https://example.org/les-trois-puits',
  androidUrl: null,
  iosUrl: null,
};
