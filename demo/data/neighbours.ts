import {weekly, type Listing} from './listing';

export const PONT_DES_SAULES: Listing[] = [
  {
    name: 'Au Bon Levain',
    category: 'bakery',
    description: 'Pain bio, brioches et sandwichs. Ouvert tous les jours.',
    address: '7 rue du Pont',
    phone: '02 61 91 10 01',
    hours: 'Mo-Su 06:30-19:00',
  },
  {
    name: 'Pharmacie des Saules',
    category: 'pharmacy',
    address: '12 rue du Pont',
    phone: '02 61 91 10 02',
    hours: 'Mo-Sa 09:00-12:30,14:30-19:00; PH off',
  },
  {
    name: 'Supérette du Pont',
    category: 'supermarket',
    address: '1 route de Valmoulin',
    phone: '02 61 91 10 03',
    hours: 'Mo-Sa 08:00-20:00; Su 09:00-13:00',
    dropOffPoint: true,
  },
  {
    name: 'La Guinguette',
    category: 'restaurant',
    description: 'Friture, grillades et bal le dimanche.',
    address: 'Quai des Saules',
    phone: '02 61 91 10 04',
    hours: 'Th-Su 12:00-14:30,19:00-23:00',
  },
  {
    name: 'Canoë-club des Saules',
    category: 'sport',
    description: 'Descentes de la Veuvre, dès 8 ans.',
    address: 'Base nautique',
    phone: '02 61 91 10 05',
    yearlyFee: '85 €',
    activities: [
      weekly('École de pagaie', ['We', '14:00', '16:00'], {
        minAge: 8,
        maxAge: 15,
      }),
    ],
  },
  {
    name: 'Ciné-Saules',
    category: 'culture',
    description: 'Un film par semaine, sur grand écran.',
    address: 'Salle du Pont',
    phone: '02 61 91 10 06',
  },
];

export const SAINTE_ORME: Listing[] = [
  {
    name: 'Vergers de Sainte-Orme',
    category: 'farm',
    description: 'Pommes, poires et jus, vendus à la ferme.',
    address: 'Route de la Forêt',
    phone: '02 61 91 20 01',
    hours: 'Tu-Sa 09:00-12:00,14:00-18:00',
  },
  {
    name: 'Le Relais de l’Orme',
    category: 'cafe',
    description: 'Café, épicerie de dépannage et journaux.',
    address: 'Place du Tilleul',
    phone: '02 61 91 20 02',
    hours: 'Tu-Su 07:30-20:00',
  },
  {
    name: 'Serrurerie Vannier',
    category: 'locksmith',
    description: 'Ouverture de portes et dépannage.',
    address: '3 rue Haute',
    phone: '02 61 91 20 03',
    hours: 'Mo-Sa 08:00-19:00',
  },
  {
    name: 'Danses et Veillées',
    category: 'dance',
    description: 'Danses traditionnelles, pour tous les âges.',
    address: 'Salle communale',
    phone: '02 61 91 20 04',
    yearlyFee: '20 €',
    activities: [
      weekly('Atelier de danse', ['Th', '20:00', '22:00'], {
        trialOffered: true,
      }),
    ],
  },
];

export const CHENEVROLLES: Listing[] = [
  {
    name: 'Miellerie des Chênes',
    category: 'farm',
    description: 'Miel de forêt et bougies.',
    address: 'Lieu-dit Les Ruches',
    phone: '02 61 91 30 01',
    hours: 'Sa 10:00-18:00',
  },
  {
    name: 'Foyer rural de Chênevrolles',
    category: 'local-life',
    description: 'Jeux, couture et sorties pour tout le village.',
    address: '5 rue des Écoles',
    phone: '02 61 91 30 02',
  },
];
