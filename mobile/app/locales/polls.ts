import {defineTexts} from './defineTexts';

export const usePollTexts = defineTexts('polls', {
  title: {fr: 'Sondages', en: 'Polls'},
  poll: {fr: 'Sondage', en: 'Poll'},
  empty: {fr: 'Pas encore de sondage', en: 'No polls yet'},
  emptyHint: {
    fr: 'La mairie vous demandera votre avis ici.',
    en: 'The town hall will ask for your opinion here.',
  },
  missing: {fr: 'Ce sondage n’existe plus', en: 'This poll is gone'},
  upcoming: {fr: 'Ouvre le {{date}}', en: 'Opens on {{date}}'},
  open: {fr: 'Ouvert jusqu’au {{date}}', en: 'Open until {{date}}'},
  closed: {fr: 'Clos le {{date}}', en: 'Closed on {{date}}'},
  voted: {fr: 'Vous avez voté', en: 'You have voted'},
  yourVote: {fr: 'votre choix', en: 'your choice'},
  percent: {fr: '{{percent}} %', en: '{{percent}}%'},
  votes_one: {fr: '{{count}} vote', en: '{{count}} vote'},
  votes_other: {fr: '{{count}} votes', en: '{{count}} votes'},
  howItWorks: {
    fr: 'Un seul vote par personne. Les résultats s’affichent ensuite.',
    en: 'One vote each. The results show afterwards.',
  },
  confirmVote: {fr: 'Voter « {{label}} » ?', en: 'Vote “{{label}}”?'},
  finalVote: {
    fr: 'Vous ne pourrez plus changer votre vote.',
    en: 'You will not be able to change your vote.',
  },
  vote: {fr: 'Voter', en: 'Vote'},
  add: {fr: 'Créer un sondage', en: 'Create a poll'},
  editTitle: {fr: 'Modifier le sondage', en: 'Edit the poll'},
  question: {fr: 'Question', en: 'Question'},
  option: {fr: 'Réponse {{position}}', en: 'Option {{position}}'},
  addOption: {fr: 'Ajouter une réponse', en: 'Add an option'},
  removeOption: {
    fr: 'Retirer la réponse {{position}}',
    en: 'Remove option {{position}}',
  },
  locked: {
    fr: 'Quelqu’un a déjà voté : les réponses ne peuvent plus changer.',
    en: 'Someone has already voted, so the options can no longer change.',
  },
  opensAt: {fr: 'Ouverture', en: 'Opens'},
  closesAt: {fr: 'Clôture', en: 'Closes'},
  deleteQuestion: {
    fr: 'Supprimer ce sondage et ses votes ?',
    en: 'Delete this poll and its votes?',
  },
});
