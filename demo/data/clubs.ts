import {dayIn} from '../../e2e/support/days';
import {weekly, type Listing} from './listing';

export const CLUBS: Listing[] = [
  {
    name: 'Comité des fêtes',
    category: 'festivities',
    description: 'Le bal, le vide-greniers et la fête du moulin, c’est nous.',
    address: 'Salle des fêtes',
    phone: '02 61 91 00 46',
    yearlyFee: 'Gratuit',
    volunteerCalls: [
      {
        text: 'Deux heures à donner ? Aidez-nous à monter les tables du repas dansant.',
        until: dayIn(20),
      },
    ],
  },
  {
    name: 'Les Parents des Deux-Rives',
    category: 'parents',
    description:
      'Nos lotos et nos ventes de gâteaux financent les sorties de l’école.',
    address: '2 rue des Écoles',
    phone: '02 61 91 00 47',
    email: 'parents@example.org',
    yearlyFee: '5 € par famille',
    volunteerCalls: [
      {
        text: 'Nous cherchons des pâtissiers d’un jour pour le loto.',
        until: dayIn(6),
      },
    ],
  },
  {
    name: 'Chorale La Clé des Champs',
    category: 'music',
    description:
      'Trente choristes, de la chanson française au gospel. Inutile de lire la musique.',
    address: 'Salle du presbytère',
    phone: '02 61 91 00 48',
    yearlyFee: '40 €',
    activities: [
      weekly('Répétition', ['Tu', '20:15', '22:00'], {
        minAge: 15,
        trialOffered: true,
      }),
    ],
  },
  {
    name: 'Les Tréteaux du Bief',
    category: 'theatre',
    description: 'Une troupe d’amateurs et un atelier pour les jeunes.',
    address: 'Salle des fêtes',
    phone: '02 61 91 00 49',
    yearlyFee: '30 €',
    activities: [
      weekly('Atelier théâtre', ['We', '17:00', '18:30'], {
        minAge: 8,
        maxAge: 14,
        price: '75 € l’année',
        pausedInSchoolHolidays: true,
      }),
    ],
  },
  {
    name: 'Les Amis du Moulin',
    category: 'heritage',
    description: 'Nous restaurons le moulin à eau et le faisons visiter.',
    address: '1 chemin du Moulin',
    phone: '02 61 91 00 50',
    rna: 'W729990001',
    website: 'https://example.org/amis-du-moulin',
    yearlyFee: '10 €',
    activities: [
      weekly('Chantier de restauration', ['Sa', '09:30', '12:00'], {
        place: 'Au moulin',
        minAge: 16,
      }),
    ],
  },
  {
    name: 'Club de l’Amitié',
    category: 'seniors',
    description: 'Cartes, goûters et deux voyages par an.',
    address: 'Salle du presbytère',
    phone: '02 61 91 00 51',
    yearlyFee: '18 €',
    activities: [weekly('Belote et Scrabble', ['Th', '14:00', '17:30'])],
  },
  {
    name: 'Coup de Pouce',
    category: 'solidarity',
    description:
      'Des voisins conduisent ceux qui n’ont pas de voiture chez le médecin ou au marché.',
    address: '1 place de la Mairie',
    phone: '02 61 91 00 52',
    howToJoin: 'Appelez-nous deux jours avant votre trajet.',
    volunteerCalls: [
      {
        text: 'Nous cherchons des conducteurs, une matinée par mois.',
        until: dayIn(60),
      },
    ],
  },
  {
    name: 'Les Jardins partagés',
    category: 'environment',
    description: 'Vingt parcelles, un verger et un composteur ouvert à tous.',
    address: 'Rue des Jardins',
    phone: '02 61 91 00 53',
    yearlyFee: '25 € la parcelle',
    activities: [weekly('Jardinage en famille', ['Sa', '14:00', '17:00'])],
  },
  {
    name: 'La Gaule de la Veuvre',
    category: 'hunting-fishing',
    description:
      'Entretien des berges et école de pêche. Les cartes se vendent au tabac-presse.',
    phone: '06 39 98 00 54',
  },
  {
    name: 'Amicale des sapeurs-pompiers',
    category: 'firefighters',
    description:
      'Le bal du 13 juillet, les calendriers et l’initiation aux premiers secours.',
    address: 'Caserne, route du Mans',
    phone: '02 61 91 00 55',
  },
];
