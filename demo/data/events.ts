import type {
  EVENT_CATEGORIES,
  EventInput,
} from '@village/contract/events/event';

import {lottoBalls} from '../drawings/objects';
import {millVillage} from '../drawings/scenes';
import type {Weekday} from './listing';
import type {Slug} from './villages';

export interface When {
  /** 0 is the seven days that begin tomorrow. */
  week: number;
  day: Weekday;
  from: string;
  to?: string;
}

interface DemoEvent extends Pick<
  EventInput,
  'title' | 'description' | 'place'
> {
  category: keyof typeof EVENT_CATEGORIES;
  when: When;
  village?: Slug;
  drawing?: string;
  /** Its organiser, if not the town hall. */
  entry?: string;
}

export const EVENTS: DemoEvent[] = [
  {
    title: 'Nettoyage des berges',
    category: 'nature',
    entry: 'La Gaule de la Veuvre',
    place: 'Départ du lavoir',
    when: {week: -2, day: 'Sa', from: '09:00', to: '12:00'},
    description:
      'Gants et sacs fournis. Une soupe attend les volontaires à midi.',
  },
  {
    title: 'Loto de l’école',
    drawing: lottoBalls,
    category: 'festivity',
    entry: 'Les Parents des Deux-Rives',
    place: 'Salle des fêtes',
    when: {week: 0, day: 'Sa', from: '20:00', to: '23:30'},
    description:
      'Un vélo, des paniers garnis et une partie pour les enfants. 3 € le carton. Ouverture des portes à 19 h.',
  },
  {
    title: 'L’heure du conte',
    category: 'children',
    entry: 'Médiathèque du Grenier',
    place: 'Médiathèque',
    when: {week: 0, day: 'We', from: '10:30', to: '11:15'},
    description:
      'Des histoires de loups pas si méchants, de 3 à 7 ans. Entrée libre.',
  },
  {
    title: 'Conseil municipal',
    category: 'meeting',
    place: 'Mairie',
    when: {week: 0, day: 'Mo', from: '19:30'},
    description:
      'Séance publique : travaux de la Grande Rue, tarifs de la cantine et subventions aux associations.',
  },
  {
    title: 'Portes ouvertes au moulin',
    drawing: millVillage,
    category: 'culture',
    entry: 'Les Amis du Moulin',
    place: '1 chemin du Moulin',
    when: {week: 1, day: 'Su', from: '14:00', to: '18:00'},
    description:
      'La roue tourne et les meules aussi. Visite toutes les demi-heures, farine en vente sur place.',
  },
  {
    title: 'Atelier pain au levain',
    category: 'workshop',
    entry: 'Boulangerie du Moulin',
    place: 'Au fournil',
    when: {week: 1, day: 'Mo', from: '14:00', to: '17:00'},
    description:
      'Pétrissez, façonnez et repartez avec votre miche. Huit places, 20 €, inscription à la boutique.',
  },
  {
    title: 'Tournoi de judo des petits',
    category: 'sport',
    entry: 'Judo club de Valmoulin',
    place: 'Dojo',
    when: {week: 2, day: 'Sa', from: '13:30', to: '18:00'},
    description:
      'Cent judokas de six clubs, et une médaille pour chacun. Buvette et crêpes.',
  },
  {
    title: 'Repas dansant',
    category: 'festivity',
    entry: 'Comité des fêtes',
    place: 'Salle des fêtes',
    when: {week: 3, day: 'Sa', from: '19:30'},
    description:
      'Orchestre et dîner : 22 €, ou 10 € pour les enfants. Réservation au Café des Tilleuls.',
  },
  {
    village: 'pont-des-saules',
    title: 'Marché des producteurs',
    category: 'market',
    place: 'Quai des Saules',
    when: {week: 0, day: 'Fr', from: '17:00', to: '20:00'},
    description: 'Vingt producteurs sous la halle, et de quoi dîner sur place.',
  },
  {
    village: 'pont-des-saules',
    title: 'Ciné-goûter',
    category: 'children',
    entry: 'Ciné-Saules',
    place: 'Salle du Pont',
    when: {week: 0, day: 'Su', from: '15:00', to: '17:00'},
    description: 'Un dessin animé, puis un chocolat chaud. 4 € la place.',
  },
  {
    village: 'sainte-orme',
    title: 'Bal folk',
    category: 'festivity',
    entry: 'Danses et Veillées',
    place: 'Salle communale',
    when: {week: 2, day: 'Fr', from: '20:30'},
    description:
      'Vielle, accordéon et violon. Les danses sont expliquées aux débutants.',
  },
];
