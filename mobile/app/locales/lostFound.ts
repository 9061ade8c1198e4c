import {defineTexts} from './defineTexts';

export const useReportTexts = defineTexts('lostFound', {
  lost: {fr: 'Perdu', en: 'Lost'},
  found: {fr: 'Trouvé', en: 'Found'},
  lostOn: {fr: 'Perdu le {{day}}', en: 'Lost on {{day}}'},
  foundOn: {fr: 'Trouvé le {{day}}', en: 'Found on {{day}}'},
  animal: {fr: 'Animaux', en: 'Animals'},
  object: {fr: 'Objets', en: 'Objects'},
  identified: {fr: 'Identifié', en: 'Has an ID'},
  seen_one: {fr: 'vu 1 fois depuis', en: 'seen once since'},
  seen_other: {
    fr: 'vu {{count}} fois depuis',
    en: 'seen {{count}} times since',
  },
  ownChip: {
    fr: 'Numéro d’identification, visible de vous uniquement : {{chip}}',
    en: 'ID number, which only you can see: {{chip}}',
  },

  lostResolve: {fr: 'Je l’ai retrouvé', en: 'Mark as resolved'},
  foundResolve: {fr: 'Je l’ai rendu', en: 'Mark as resolved'},
  reopen: {fr: 'Rouvrir l’annonce', en: 'Reopen the report'},
  poster: {fr: 'Imprimer l’affiche', en: 'Print the poster'},
  posterNeedsAccount: {
    fr: 'L’affiche ne montre pas de numéro : pour vous écrire, il faudra créer un compte. Pour afficher un téléphone, modifiez l’annonce.',
    en: 'The poster shows no number: people will need an account to write to you. To show a phone number, edit the report.',
  },

  lostMatches: {fr: 'Peut-être le vôtre ?', en: 'Could this be yours?'},
  foundMatches: {
    fr: 'Peut-être son propriétaire ?',
    en: 'Could this be its owner?',
  },
  noMatches: {
    fr: 'Aucune annonce ne ressemble à la vôtre pour l’instant. Nous vous préviendrons si cela change.',
    en: 'No report looks like yours so far. We will tell you if one does.',
  },
  dismiss: {fr: 'Ce n’est pas ça', en: 'Not a match'},
  dismissTitle: {
    fr: 'Écarter cette suggestion ?',
    en: 'Dismiss this suggestion?',
  },
  dismissMessage: {
    fr: '« {{title}} » ne vous sera plus proposé.',
    en: '“{{title}}” will not be suggested again.',
  },
  dismissConfirm: {fr: 'Écarter', en: 'Dismiss'},

  dropOff: {fr: 'Où le récupérer', en: 'Where to collect it'},
  townHall: {fr: 'Mairie', en: 'Town hall'},
  dropOffGone: {
    fr: 'Le lieu de dépôt n’est plus dans l’annuaire.',
    en: 'The drop-off point is no longer in the directory.',
  },

  whatNext: {fr: 'Les bons réflexes', en: 'What to do next'},
  lostAnimalAdvice: {
    fr: 'Déclarez la perte à l’I-CAD, puis appelez les vétérinaires des environs et la fourrière : elle ne garde un animal que 8 jours ouvrés. Ne payez jamais pour le récupérer auprès d’un inconnu.',
    en: 'Declare the loss to I-CAD, then call nearby vets and the pound, which keeps an animal for only 8 working days. Never pay a stranger to get it back.',
  },
  foundAnimalAdvice: {
    fr: 'Un vétérinaire peut lire sa puce et joindre son propriétaire. Déclarez-le à l’I-CAD et prévenez la mairie, qui connaît la fourrière.',
    en: 'A vet can read its chip and reach its owner. Declare it to I-CAD and tell the town hall, which knows the pound.',
  },
  lostObjectAdvice: {
    fr: 'Passez aussi à la mairie. Pour une carte bancaire, faites opposition tout de suite. Ne payez jamais pour récupérer un objet.',
    en: 'Ask at the town hall too. Cancel a bank card at once. Never pay to get something back.',
  },
  foundObjectAdvice: {
    fr: 'Avant de le rendre, demandez un détail que seul son propriétaire connaît. Des papiers d’identité se déposent à la mairie ou à la gendarmerie.',
    en: 'Before handing it over, ask for a detail that only its owner knows. Take identity papers to the town hall or the police.',
  },
  openIcad: {fr: 'Ouvrir le site de l’I-CAD', en: 'Open the I-CAD site'},
});
