import {defineTexts} from './defineTexts';

export const useClubTexts = defineTexts('clubs', {
  activities: {fr: 'Activités', en: 'Activities'},
  trialOffered: {fr: 'Séance d’essai offerte', en: 'Free trial session'},
  paused: {fr: 'Sauf vacances scolaires', en: 'Not in school holidays'},
  volunteers: {fr: 'Appel à bénévoles', en: 'Volunteers wanted'},
  until: {fr: 'Jusqu’au {{date}}', en: 'Until {{date}}'},
  ended: {fr: 'Terminé le {{date}}', en: 'Ended on {{date}}'},
  howToJoin: {fr: 'Pour adhérer', en: 'How to join'},
  yearlyFee: {fr: 'Cotisation annuelle', en: 'Yearly fee'},
  rna: {fr: 'Numéro RNA', en: 'RNA number'},

  clubPage: {fr: 'Activités et adhésion', en: 'Activities and membership'},
  activitiesHint: {
    fr: 'Une ligne par créneau : les familles vous trouvent par âge et par jour.',
    en: 'One line for each session: families find you by age and weekday.',
  },
  addActivity: {fr: 'Ajouter une activité', en: 'Add an activity'},
  editActivity: {fr: 'Modifier l’activité', en: 'Edit the activity'},
  deleteActivity: {
    fr: 'Supprimer cette activité ?',
    en: 'Delete this activity?',
  },
  activityName: {fr: 'Activité', en: 'Activity'},
  activityExample: {fr: 'Judo enfants', en: 'Judo for children'},
  weekday: {fr: 'Jour', en: 'Weekday'},
  varies: {fr: 'Variable', en: 'It varies'},
  startTime: {fr: 'Début', en: 'Starts'},
  endTime: {fr: 'Fin', en: 'Ends'},
  place: {fr: 'Lieu', en: 'Place'},
  minAge: {fr: 'Âge minimum', en: 'Youngest age'},
  maxAge: {fr: 'Âge maximum', en: 'Oldest age'},
  years: {fr: 'ans', en: 'years'},
  price: {fr: 'Tarif', en: 'Price'},
  priceExample: {fr: '90 € l’année', en: '€90 a year'},

  addCall: {fr: 'Lancer un appel', en: 'Call for volunteers'},
  deleteCall: {fr: 'Retirer cet appel ?', en: 'Take this call down?'},
  callText: {
    fr: 'De quelle aide avez-vous besoin ?',
    en: 'What help do you need?',
  },
  callUntil: {fr: 'Dernier jour de l’appel', en: 'Last day of the call'},

  membership: {fr: 'Adhésion', en: 'Membership'},
  editMembership: {
    fr: 'Modifier l’adhésion',
    en: 'Edit the membership details',
  },
  feeExample: {
    fr: '15 €, gratuit pour les enfants',
    en: '€15, free for children',
  },
  rnaHint: {
    fr: 'Un W et 9 caractères, sur le récépissé de la préfecture.',
    en: 'A W and 9 characters, on the prefecture’s receipt.',
  },
});
