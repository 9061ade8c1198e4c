import {defineTexts} from './defineTexts';

export const useModerationTexts = defineTexts('moderation', {
  report: {fr: 'Signaler ce contenu', en: 'Report content'},
  reason: {fr: 'Motif', en: 'Reason'},
  otherReason: {fr: 'Autre motif', en: 'Another reason'},
  ownWords: {fr: 'En quelques mots', en: 'In a few words'},
  reportHint: {
    fr: 'La mairie l’examinera. Son auteur ne saura pas qui l’a signalé.',
    en: 'The town hall will review it. Its author will not be told who reported it.',
  },
  reportMessageHint: {
    fr: 'La mairie verra ce seul message, pas le reste de la conversation.',
    en: 'The town hall will see this message alone, not the rest of the conversation.',
  },
  sendReport: {fr: 'Envoyer le signalement', en: 'Send the report'},
  reported: {
    fr: 'Merci, la mairie est prévenue.',
    en: 'Thank you, the town hall has been told.',
  },

  hide: {fr: 'Masquer', en: 'Hide'},
  hideTitle: {fr: 'Masquer ce contenu', en: 'Hide this content'},
  hideHint: {
    fr: 'Son auteur sera prévenu, avec ce motif.',
    en: 'Its author will be told, with this reason.',
  },
  hiddenBecause: {fr: 'Masqué : {{reason}}', en: 'Hidden: {{reason}}'},
  hiddenEffect: {
    fr: 'Les habitants ne voient plus ce contenu. La mairie peut le rétablir.',
    en: 'Residents no longer see this content. The town hall can restore it.',
  },
  wasHidden: {fr: 'Le contenu est masqué.', en: 'The content is hidden.'},
  keepHidden: {fr: 'Laisser masqué', en: 'Keep hidden'},
  keep: {fr: 'Laisser en ligne', en: 'Leave it up'},
  restore: {fr: 'Rétablir', en: 'Restore'},
  restored: {fr: 'Le contenu est en ligne.', en: 'The content is visible.'},

  queue: {fr: 'Signalements', en: 'Reports'},
  waitingTab: {fr: 'À examiner', en: 'To review'},
  hiddenTab: {fr: 'Masqués', en: 'Hidden'},
  noReport: {fr: 'Rien à examiner', en: 'Nothing to review'},
  noReportHint: {
    fr: 'Ce que les habitants signalent arrive ici. À {{count}} signalements, un contenu est masqué jusqu’à votre décision.',
    en: 'What residents report arrives here. At {{count}} reports, content is hidden until you decide.',
  },
  noHidden: {fr: 'Aucun contenu masqué', en: 'Nothing is hidden'},
  noHiddenHint: {
    fr: 'Pour masquer un contenu, ouvrez-le puis passez par son menu.',
    en: 'To hide something, open it and use its menu.',
  },
  isHidden: {fr: 'Masqué', en: 'Hidden'},
  isVisible: {fr: 'En ligne', en: 'Visible'},
  reports_one: {fr: '{{count}} signalement', en: '{{count}} report'},
  reports_other: {fr: '{{count}} signalements', en: '{{count}} reports'},
  by: {fr: 'par {{name}}', en: 'by {{name}}'},
  lostfound: {fr: 'Perdu ou trouvé', en: 'Lost or found'},
  classified: {fr: 'Petite annonce', en: 'Classified ad'},
  deal: {fr: 'Bon plan', en: 'Deal'},
  event: {fr: 'Événement', en: 'Event'},
  announcement: {fr: 'Actualité', en: 'Announcement'},
  message: {fr: 'Message privé', en: 'Private message'},

  block: {fr: 'Bloquer cette personne', en: 'Block this person'},
  blockQuestion: {fr: 'Bloquer cette personne ?', en: 'Block this person?'},
  blockEffect: {
    fr: 'Vous ne pourrez plus vous écrire, et ses annonces quitteront vos listes.',
    en: 'You will no longer be able to write to each other, and their posts will leave your lists.',
  },
  blockConfirm: {fr: 'Bloquer', en: 'Block'},
  blocked: {fr: 'Cette personne est bloquée.', en: 'This person is blocked.'},
  unblock: {fr: 'Débloquer', en: 'Unblock'},
  unblocked: {
    fr: 'Cette personne est débloquée.',
    en: 'This person is unblocked.',
  },
  blocks: {fr: 'Personnes bloquées', en: 'Blocked people'},
  noBlock: {fr: 'Vous n’avez bloqué personne', en: 'You have blocked nobody'},
  noBlockHint: {
    fr: 'Une personne se bloque depuis le menu de son annonce ou d’une conversation.',
    en: 'You can block someone from the menu of their post or of a conversation.',
  },

  bar: {fr: 'Suspendre l’auteur', en: 'Bar the author'},
  barQuestion: {fr: 'Suspendre ce compte ?', en: 'Bar this account?'},
  barEffect: {
    fr: 'Il ne pourra plus envoyer d’annonce, de témoignage, de correction ni de message dans ce village. Ce qu’il a déjà publié reste en ligne.',
    en: 'It will no longer be able to send posts, sightings, corrections or messages in this village. What it has already posted stays up.',
  },
  barConfirm: {fr: 'Suspendre', en: 'Bar'},
  barred: {fr: 'Compte suspendu', en: 'Account barred'},
  lift: {fr: 'Réautoriser', en: 'Lift the bar'},
  bars: {fr: 'Comptes suspendus', en: 'Barred accounts'},
  noBar: {fr: 'Aucun compte suspendu', en: 'No account is barred'},
  noBarHint: {
    fr: 'Un compte se suspend depuis un signalement ou le menu de son annonce.',
    en: 'You can bar an account from a report or from the menu of its post.',
  },
  since: {fr: 'Depuis le {{day}}', en: 'Since {{day}}'},
});
