import {defineTexts} from './defineTexts';

export const useDealTexts = defineTexts('deals', {
  title: {fr: 'Bons plans', en: 'Deals'},
  deal: {fr: 'Bon plan', en: 'Deal'},
  empty: {fr: 'Pas de bon plan en ce moment', en: 'No deals yet'},
  emptyHint: {
    fr: 'Les offres que les commerçants réservent aux habitants paraîtront ici.',
    en: 'Offers that shops keep for residents will appear here.',
  },
  emptyHintPublisher: {
    fr: 'Proposez une offre réservée aux utilisateurs de l’application.',
    en: 'Make an offer to the people who use the app.',
  },
  missing: {fr: 'Cette offre est terminée', en: 'This deal has ended'},
  add: {fr: 'Créer une offre', en: 'Create a deal'},
  editTitle: {fr: 'Modifier l’offre', en: 'Edit the deal'},
  window: {fr: 'Du {{from}} au {{to}}', en: 'From {{from}} to {{to}}'},
  upcoming: {fr: 'À venir', en: 'To come'},
  ended: {fr: 'Terminée', en: 'Ended'},
  hidden: {fr: 'Masquée par la mairie', en: 'Hidden by the town hall'},
  seeEntry: {fr: 'Adresse et horaires', en: 'Address and hours'},
  reveal: {fr: 'Afficher le code', en: 'Reveal the code'},
  showAtTill: {fr: 'À présenter en boutique', en: 'Show it in the shop'},
  noCode: {
    fr: 'Pas de code : montrez cet écran en boutique.',
    en: 'No code: show this screen in the shop.',
  },
  entry: {fr: 'Commerce', en: 'Shop'},
  dealTitle: {fr: 'Titre', en: 'Title'},
  conditions: {fr: 'Conditions', en: 'Conditions'},
  code: {fr: 'Code', en: 'Code'},
  codeHint: {
    fr: 'Seules les personnes connectées le voient.',
    en: 'Only signed-in people see it.',
  },
  validFrom: {fr: 'Premier jour', en: 'First day'},
  validTo: {fr: 'Dernier jour', en: 'Last day'},
  deleteQuestion: {fr: 'Supprimer cette offre ?', en: 'Delete this deal?'},
});
