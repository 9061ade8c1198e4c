import type {Listing} from './listing';

export const HEALTH: Listing[] = [
  {
    name: 'Pharmacie du Lavoir',
    category: 'pharmacy',
    description: 'Vaccination, matériel médical et livraison à domicile.',
    address: '1 rue du Lavoir',
    phone: '02 61 91 00 20',
    hours: 'Mo-Fr 09:00-12:30,14:00-19:15; Sa 09:00-12:30; PH off',
  },
  {
    name: 'Dr Anne Moreau',
    category: 'doctor',
    description:
      'Médecine générale. Consultations sans rendez-vous de 8 h 30 à 10 h.',
    address: 'Maison de santé, 7 rue des Écoles',
    phone: '02 61 91 00 21',
    hours: 'Mo,Tu,Th,Fr 08:30-12:30,14:00-19:00; Sa 08:30-12:00; PH off',
  },
  {
    name: 'Cabinet infirmier de la Veuvre',
    category: 'nurse',
    description:
      'Prises de sang au cabinet le matin, soins à domicile tous les jours.',
    address: 'Maison de santé, 7 rue des Écoles',
    phone: '02 61 91 00 22',
    hours: 'Mo-Sa 07:00-08:30',
  },
  {
    name: 'Julien Faure, kinésithérapeute',
    category: 'physio',
    description: 'Rééducation au cabinet ou à domicile.',
    address: 'Maison de santé, 7 rue des Écoles',
    phone: '02 61 91 00 23',
    hours: 'Sur rendez-vous',
  },
  {
    name: 'Dr Samira Haddad',
    category: 'dentist',
    description: 'Soins dentaires pour adultes et enfants.',
    address: '3 avenue de la Gare',
    phone: '02 61 91 00 24',
    hours: 'Mo-Th 09:00-12:00,14:00-18:00; PH off',
  },
  {
    name: 'Clinique vétérinaire des Prés',
    category: 'vet',
    description: 'Lecture gratuite de la puce des animaux trouvés.',
    address: '30 route du Mans',
    phone: '02 61 91 00 25',
    hours: 'Mo-Fr 08:30-19:00; Sa 08:30-12:30; PH off',
  },
  {
    name: 'Résidence Les Glycines',
    category: 'care-home',
    description: 'Maison de retraite de 48 places, avec accueil de jour.',
    address: '11 rue des Jardins',
    phone: '02 61 91 00 26',
    hours: 'Mo-Su 11:00-19:00',
  },
];
