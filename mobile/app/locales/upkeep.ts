import {defineTexts} from './defineTexts';

export const useUpkeepTexts = defineTexts('upkeep', {
  confirmedOn: {
    fr: 'Horaires confirmés le {{day}}',
    en: 'Hours confirmed on {{day}}',
  },
  neverConfirmed: {
    fr: 'Horaires pas encore confirmés',
    en: 'Hours not yet confirmed',
  },
  reportError: {fr: 'Signaler une erreur', en: 'Report an error'},

  keepUpToDate: {fr: 'Tenir la fiche à jour', en: 'Keep this entry up to date'},
  closedToday: {fr: 'Fermé aujourd’hui', en: 'Closed today'},
  awayUntil: {fr: 'Congés jusqu’au…', en: 'Away until…'},
  changeAway: {fr: 'Changer les dates', en: 'Change the dates'},
  openAgain: {fr: 'De nouveau ouvert', en: 'Open again'},
  cancelAway: {fr: 'Annuler cette fermeture', en: 'Cancel this closure'},
  stillRight: {
    fr: 'Mes horaires sont toujours bons',
    en: 'My hours are still right',
  },
  theirsStillRight: {
    fr: 'Les horaires sont toujours bons',
    en: 'The hours are still right',
  },
  dueForCheck: {
    fr: 'Ces horaires n’ont pas été confirmés depuis longtemps.',
    en: 'These hours have not been confirmed for a long time.',
  },
  confirmed: {
    fr: 'Horaires confirmés. Merci !',
    en: 'Hours confirmed. Thank you!',
  },
  closureSaved: {
    fr: 'C’est noté. La fiche rouvrira toute seule.',
    en: 'Noted. The entry will reopen by itself.',
  },
  reopened: {
    fr: 'Les horaires habituels s’appliquent.',
    en: 'The usual hours apply.',
  },
  replaceClosure: {
    fr: 'Remplacer la fermeture prévue ?',
    en: 'Replace the planned closure?',
  },
  replace: {fr: 'Remplacer', en: 'Replace'},
  awayTitle: {fr: 'Congés', en: 'Time away'},
  firstDay: {fr: 'Premier jour de fermeture', en: 'First day closed'},
  lastDay: {fr: 'Dernier jour de fermeture', en: 'Last day closed'},
  endsByItself: {
    fr: 'Les horaires habituels reprennent le lendemain.',
    en: 'The usual hours come back the next day.',
  },

  suggestIntro: {
    fr: 'Corrigez ce qui est faux. Le responsable de la fiche ou la mairie vérifiera, et verra votre nom.',
    en: 'Correct what is wrong. Whoever runs this entry, or the town hall, will check it and see your name.',
  },
  name: {fr: 'Nom', en: 'Name'},
  hours: {fr: 'Horaires', en: 'Opening hours'},
  phone: {fr: 'Téléphone', en: 'Phone'},
  address: {fr: 'Adresse', en: 'Address'},
  website: {fr: 'Site web', en: 'Website'},
  email: {fr: 'E-mail', en: 'E-mail'},
  gone: {fr: 'N’existe plus', en: 'No longer exists'},
  note: {fr: 'Autre chose à signaler', en: 'Anything else'},
  send: {fr: 'Envoyer la correction', en: 'Send the correction'},
  sent: {
    fr: 'Merci ! Votre correction sera vérifiée.',
    en: 'Thank you! Your correction will be checked.',
  },

  corrections: {fr: 'Corrections proposées', en: 'Suggested corrections'},
  noCorrections: {
    fr: 'Aucune correction en attente',
    en: 'No corrections waiting',
  },
  noCorrectionsHint: {
    fr: 'Les erreurs que les habitants signalent sur une fiche arrivent ici.',
    en: 'Errors that residents report on an entry arrive here.',
  },
  suggestedBy: {fr: 'Proposé par {{name}}', en: 'Suggested by {{name}}'},
  before: {fr: 'Actuellement', en: 'Now'},
  after: {fr: 'Proposé', en: 'Suggested'},
  blank: {fr: '(rien)', en: '(nothing)'},
  goneEffect: {
    fr: 'Accepter masque la fiche. Vous pourrez la réafficher.',
    en: 'Accepting hides the entry. You can show it again later.',
  },
  accept: {fr: 'Accepter', en: 'Accept'},
  dealtWith: {fr: 'C’est réglé', en: 'Dealt with'},
  decline: {fr: 'Refuser', en: 'Decline'},
  accepted: {fr: 'Correction acceptée', en: 'Correction accepted'},
  declined: {fr: 'Correction refusée', en: 'Correction declined'},
  seeEntry: {fr: 'Voir la fiche', en: 'See the entry'},

  review: {fr: 'Fiches à vérifier', en: 'Entries to check'},
  all: {fr: 'Toutes', en: 'All'},
  noHours: {fr: 'Sans horaires', en: 'No hours'},
  unreadHours: {fr: 'Horaires non compris', en: 'Hours not understood'},
  staleHours: {fr: 'Horaires à confirmer', en: 'Hours to confirm'},
  noContact: {fr: 'Sans contact', en: 'No contact'},
  noAddress: {fr: 'Sans adresse', en: 'No address'},
  noDescription: {fr: 'Sans description', en: 'No description'},
  nothingToReview: {fr: 'Rien à vérifier', en: 'Nothing to check'},
  nothingToReviewHint: {
    fr: 'Une fiche apparaît ici quand elle est incomplète, ou que ses horaires n’ont pas été confirmés depuis six mois.',
    en: 'An entry shows here when it is incomplete, or its hours have not been confirmed for six months.',
  },
});
