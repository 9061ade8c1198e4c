import type {Listing} from './listing';

export const TRADES: Listing[] = [
  {
    name: 'Garage de la Gare',
    category: 'garage',
    description: 'Entretien toutes marques, pneus et véhicule de prêt.',
    address: '18 avenue de la Gare',
    phone: '02 61 91 00 32',
    hours: 'Mo-Fr 08:00-12:00,14:00-18:30; Sa 08:30-12:00; PH off',
  },
  {
    name: 'Station de la Croix-Verte',
    category: 'fuel',
    description: 'Carburants, lavage et borne de recharge.',
    address: 'Zone de la Croix-Verte',
    phone: '02 61 91 00 33',
    hours: '24/7',
  },
  {
    name: 'Plomberie Tessier',
    category: 'plumber',
    description: 'Fuites, chaudières et pompes à chaleur. Devis gratuit.',
    address: '5 rue des Tanneurs',
    phone: '02 61 91 00 34',
    hours: 'Mo-Fr 08:00-18:00; PH off',
  },
  {
    name: 'Belaïd Électricité',
    category: 'electrician',
    description: 'Dépannage, mise aux normes et panneaux solaires.',
    address: 'Zone de la Croix-Verte',
    phone: '02 61 91 00 35',
    hours: 'Mo-Fr 08:00-12:00,13:30-17:30; PH off',
  },
  {
    name: 'Menuiserie du Bief',
    category: 'carpenter',
    description: 'Fenêtres, escaliers et meubles sur mesure.',
    address: '8 chemin du Moulin',
    phone: '02 61 91 00 36',
    hours: 'Mo-Fr 08:00-12:00,13:30-17:00; PH off',
  },
  {
    name: 'Toitures Chesneau',
    category: 'roofer',
    description: 'Ardoise, tuile plate, zinguerie et ramonage.',
    phone: '06 39 98 00 37',
  },
  {
    name: 'Jardins d’Inès',
    category: 'gardener',
    description: 'Taille, tonte et élagage, à Valmoulin et alentour.',
    phone: '06 39 98 00 38',
    hours: 'Sur rendez-vous',
  },
  {
    name: 'Taxi de la Veuvre',
    category: 'taxi',
    description: 'Gares, aéroports et transport médical conventionné.',
    phone: '06 39 98 00 39',
    hours: 'Mo-Su 06:00-22:00',
  },
];
