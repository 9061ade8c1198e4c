import {dayIn} from '../../e2e/support/days';
import {weekly, type Listing} from './listing';

export const SPORTS_CLUBS: Listing[] = [
  {
    name: 'Judo club de Valmoulin',
    category: 'martial-arts',
    description:
      'Du premier kimono à la ceinture noire, avec deux professeurs diplômés.',
    address: 'Dojo, 9 rue du Stade',
    phone: '02 61 91 00 40',
    email: 'dojo@example.org',
    website: 'https://example.org/judo',
    yearlyFee: '20 €, licence comprise',
    howToJoin:
      'Venez dix minutes avant un cours. Le kimono est prêté le premier mois.',
    activities: [
      weekly('Éveil judo', ['We', '14:00', '15:00'], {
        place: 'Dojo',
        minAge: 4,
        maxAge: 6,
        price: '90 € l’année',
        trialOffered: true,
        pausedInSchoolHolidays: true,
      }),
      weekly('Judo enfants', ['We', '15:15', '16:30'], {
        place: 'Dojo',
        minAge: 7,
        maxAge: 12,
        price: '120 € l’année',
        trialOffered: true,
        pausedInSchoolHolidays: true,
      }),
      weekly('Ados et adultes', ['Fr', '19:00', '20:30'], {
        place: 'Dojo',
        minAge: 13,
        price: '150 € l’année',
      }),
    ],
    volunteerCalls: [
      {
        text: 'Il nous manque quatre personnes pour tenir la buvette du tournoi.',
        until: dayIn(18),
      },
    ],
  },
  {
    name: 'Étoile sportive de Valmoulin',
    category: 'football',
    description: 'Six équipes, des débutants aux vétérans, filles et garçons.',
    address: 'Stade des Peupliers',
    phone: '02 61 91 00 41',
    yearlyFee: '70 €, 50 € pour les enfants',
    howToJoin: 'Inscriptions au stade pendant les entraînements.',
    activities: [
      weekly('École de foot', ['We', '14:00', '15:30'], {
        place: 'Stade',
        minAge: 6,
        maxAge: 11,
        trialOffered: true,
      }),
      weekly('Entraînement seniors', ['Th', '19:30', '21:00'], {
        place: 'Stade',
        minAge: 17,
      }),
    ],
    volunteerCalls: [
      {
        text: 'Nous cherchons des parents pour conduire les enfants aux matchs du samedi.',
        until: dayIn(45),
      },
    ],
  },
  {
    name: 'Tennis club de la Veuvre',
    category: 'racket-sport',
    description:
      'Deux courts, dont un couvert, ouverts toute l’année aux adhérents.',
    address: '11 rue du Stade',
    phone: '02 61 91 00 42',
    yearlyFee: '60 €',
    activities: [
      weekly('Mini-tennis', ['Sa', '10:00', '11:00'], {
        minAge: 5,
        maxAge: 9,
        price: '110 € l’année',
        trialOffered: true,
      }),
    ],
  },
  {
    name: 'Gym pour tous',
    category: 'fitness',
    description: 'Bouger à son rythme, dans la bonne humeur.',
    address: 'Salle des fêtes',
    phone: '02 61 91 00 43',
    yearlyFee: '95 €, tous cours compris',
    activities: [
      weekly('Gym douce', ['Tu', '10:00', '11:00'], {
        minAge: 60,
        trialOffered: true,
      }),
      weekly('Yoga', ['Mo', '19:00', '20:15'], {
        minAge: 16,
        pausedInSchoolHolidays: true,
      }),
    ],
  },
  {
    name: 'Les Godillots',
    category: 'hiking',
    description: 'Randonnées de 8 à 15 km sur les chemins du canton.',
    phone: '06 39 98 00 44',
    yearlyFee: '15 €',
    howToJoin: 'Rendez-vous au départ, avec de bonnes chaussures.',
    activities: [
      weekly('Randonnée', ['Su', '09:00', '12:00'], {
        place: 'Départ du lavoir',
        trialOffered: true,
      }),
    ],
  },
  {
    name: 'La Boule valmoulinoise',
    category: 'boules',
    description: 'Pétanque en toute saison. Les boules sont prêtées.',
    address: 'Boulodrome, rue du Lavoir',
    phone: '02 61 91 00 45',
    yearlyFee: '12 €',
    activities: [
      weekly('Parties libres', ['Fr', '14:30', '18:00'], {place: 'Boulodrome'}),
    ],
  },
];
