import type {Listing} from './listing';

export const PUBLIC_SERVICES: Listing[] = [
  {
    name: 'Agence postale',
    category: 'post-office',
    description: 'Courrier, colis et retraits d’espèces. Levée à 11 h 30.',
    address: '1 place de la Mairie',
    phone: '02 61 91 00 27',
    hours: 'Mo-Sa 09:00-12:00; PH off',
  },
  {
    name: 'Médiathèque du Grenier',
    category: 'library',
    description:
      'Livres, BD et jeux en prêt gratuit. Aide aux démarches en ligne le vendredi.',
    address: '4 rue des Écoles',
    phone: '02 61 91 00 28',
    hours:
      'Tu,Fr 16:00-18:30; We 10:00-12:00,14:00-18:00; Sa 10:00-12:30; PH off',
    dropOffPoint: true,
  },
  {
    name: 'École des Deux-Rives',
    category: 'school',
    description: 'Maternelle et élémentaire. Cantine, et garderie dès 7 h 30.',
    address: '2 rue des Écoles',
    phone: '02 61 91 00 29',
    hours: 'Mo,Tu,Th,Fr 08:30-16:30; PH off',
  },
  {
    name: 'Déchèterie',
    category: 'recycling',
    description:
      'Déchets verts, gravats et encombrants. La carte d’accès se retire en mairie.',
    address: 'Zone de la Croix-Verte',
    phone: '02 61 91 00 30',
    hours: 'Mo,We,Sa 09:00-12:00,14:00-17:00; PH off',
  },
  {
    name: 'Crèche Les Petits Meuniers',
    category: 'childcare',
    description: 'Douze places, de 3 mois à 3 ans.',
    address: '6 rue des Jardins',
    phone: '02 61 91 00 31',
    hours: 'Mo-Fr 07:30-18:30; PH off',
  },
];
