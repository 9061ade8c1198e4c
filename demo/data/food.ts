import {dayIn} from '../../e2e/support/days';
import type {Listing} from './listing';

export const FOOD: Listing[] = [
  {
    name: 'Boulangerie du Moulin',
    category: 'bakery',
    description:
      'Pain au levain cuit au feu de bois, avec la farine du moulin. Viennoiseries pur beurre et gâteaux sur commande.',
    address: '3 place de l’Église',
    phone: '02 61 91 00 01',
    hours: 'Tu-Sa 07:00-13:00,15:30-19:00; Su 07:00-12:30',
    website: 'https://example.org/boulangerie-du-moulin',
    email: 'fournil@example.org',
    dropOffPoint: true,
  },
  {
    name: 'L’Épicerie d’Élise',
    category: 'grocery',
    description:
      'Fruits et légumes, vrac, fromages et dépôt de pain. Livraison le jeudi pour les aînés.',
    address: '14 Grande Rue',
    phone: '02 61 91 00 02',
    hours: 'Mo-Sa 08:30-12:30,15:00-19:30; Su 09:00-12:30',
    closure: {from: dayIn(-2), until: dayIn(12)},
  },
  {
    name: 'Boucherie Lemoine',
    category: 'butcher',
    description:
      'Bœuf des fermes voisines, rillettes maison et poulets rôtis le samedi.',
    address: '8 Grande Rue',
    phone: '02 61 91 00 03',
    hours: 'Tu-Sa 08:00-12:45,15:00-19:00; PH off',
  },
  {
    name: 'Marché du samedi',
    category: 'market',
    description:
      'Une quinzaine d’étals : maraîchers, poissonnier, fromager, miel et fleurs.',
    address: 'Place de l’Église',
    hours: 'Sa 08:00-13:00',
  },
  {
    name: 'Ferme des Quatre Vents',
    category: 'farm',
    description:
      'Fromages de chèvre, œufs et légumes de saison. Les enfants peuvent assister à la traite.',
    address: 'Route de Sainte-Orme',
    phone: '02 61 91 00 05',
    hours: 'We,Fr 16:00-19:00; Sa 10:00-12:30',
    website: 'https://example.org/quatre-vents',
  },
  {
    name: 'Les Casiers fermiers',
    category: 'farm',
    description:
      'Œufs, soupes, yaourts et pommes en libre-service, jour et nuit. Paiement par carte.',
    address: 'Parking de la gare',
    phone: '02 61 91 00 06',
    hours: '24/7',
    trade: 'Distributeur de produits locaux',
  },
  {
    name: 'La Cave de la Veuvre',
    category: 'wine',
    description:
      'Vins de Loire, cidres et bières du pays. Dégustation le premier vendredi du mois.',
    address: '21 Grande Rue',
    phone: '02 61 91 00 07',
    hours: 'We-Sa 10:00-12:30,15:00-19:30',
  },
  {
    name: 'Auberge de la Roue',
    category: 'restaurant',
    description:
      'Cuisine de saison, en terrasse au bord de l’eau. Menu du jour à 17 €.',
    address: '2 chemin du Moulin',
    phone: '02 61 91 00 08',
    hours: 'We-Su 12:00-14:00; Fr,Sa 12:00-14:00,19:00-22:00',
    website: 'https://example.org/auberge-de-la-roue',
  },
  {
    name: 'Café des Tilleuls',
    category: 'cafe',
    description: 'Le café du village : billard, concerts et relais colis.',
    address: '6 place de l’Église',
    phone: '02 61 91 00 09',
    hours: 'Mo-Th 07:00-20:00; Fr,Sa 07:00-01:00; Su 08:00-13:00',
    dropOffPoint: true,
  },
  {
    name: 'Pizza Nino',
    category: 'takeaway',
    description: 'Camion à pizzas au feu de bois. Commandez dès 17 h.',
    address: 'Place de la Mairie',
    phone: '02 61 91 00 10',
    hours: 'Tu,Th,Su 18:00-21:30',
  },
];
