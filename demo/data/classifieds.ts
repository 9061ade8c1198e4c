import type {AdCategory} from '@village/contract/classifieds/categories';
import type {ClassifiedInput} from '@village/contract/classifieds/classified';

import {armchair, bicycle, firewood} from '../drawings/objects';
import type {PersonId} from './people';

interface DemoAd extends ClassifiedInput {
  by: PersonId;
  category: AdCategory;
  drawing?: string;
}

export const DUBIOUS_AD = 'Téléphone neuf à prix cassé';

/** In the order posted: lists show the last one first. */
export const ADS: DemoAd[] = [
  {
    by: 'stranger',
    category: 'electronics',
    title: DUBIOUS_AD,
    description:
      'Dernier modèle, jamais servi. Envoi après paiement par coupon, pas de remise en main propre.',
    priceCents: 9000,
  },
  {
    by: 'paul',
    category: 'housing',
    title: 'Garage à louer dans le bourg',
    description: 'Box fermé de 18 m², rue des Tanneurs. Le prix est au mois.',
    priceCents: 4500,
  },
  {
    by: 'lucie',
    category: 'services',
    title: 'Baby-sitting le soir',
    description:
      'Étudiante, titulaire du BAFA, je garde vos enfants le soir et le week-end.',
  },
  {
    by: 'bernard',
    category: 'garden',
    title: 'Bois de chauffage',
    drawing: firewood,
    description:
      'Chêne sec en bûches de 50 cm. Prix au stère, livré dans la commune.',
    priceCents: 7500,
    contactMode: 'phone',
    phone: '06 39 98 00 82',
  },
  {
    by: 'odette',
    category: 'home',
    title: 'Donne pots à confiture',
    description:
      'Une trentaine de pots propres avec leur couvercle, à venir chercher.',
    priceCents: 0,
  },
  {
    by: 'camille',
    category: 'home',
    title: 'Fauteuil en velours vert',
    drawing: armchair,
    description:
      'Très confortable, pieds en hêtre. Je peux aider à le charger.',
    priceCents: 6000,
  },
  {
    by: 'karim',
    category: 'leisure',
    title: 'Vélo de ville',
    drawing: bicycle,
    description:
      'Six vitesses, pneus neufs, révisé le mois dernier. Vendu avec son panier.',
    priceCents: 8500,
  },
];
