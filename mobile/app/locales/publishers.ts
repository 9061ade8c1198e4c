import {defineTexts} from './defineTexts';

export const usePublisherTexts = defineTexts('publishers', {
  space: {fr: 'Espace responsable', en: 'Publisher space'},
  chooseEntry: {fr: 'Pour quelle fiche ?', en: 'For which entry?'},
  noEntry: {fr: 'Pas encore de fiche', en: 'No entries yet'},
  notYours: {
    fr: 'Vous ne gérez pas cette fiche',
    en: 'You do not manage this entry',
  },
  followers_zero: {fr: 'Pas encore d’abonné', en: 'No followers yet'},
  followers_one: {fr: '{{count}} abonné', en: '{{count}} follower'},
  followers_other: {fr: '{{count}} abonnés', en: '{{count}} followers'},
  page: {fr: 'La fiche', en: 'The entry'},
  editEntry: {fr: 'Coordonnées et horaires', en: 'Contact details and hours'},

  isItYours: {fr: 'Vous en êtes responsable ?', en: 'Do you run it?'},
  request: {fr: 'Demander à gérer une fiche', en: 'Request publisher access'},
  requestThis: {
    fr: 'Demander à gérer cette fiche',
    en: 'Request publisher access',
  },
  requestIntro: {
    fr: 'Vous tenez un commerce ou animez une association ? Avec l’accord de la mairie, vous tiendrez sa fiche à jour et publierez ses événements et ses actualités.',
    en: 'Do you run a shop or a club? Once the town hall agrees, you can keep its entry up to date and publish its events and news.',
  },
  entry: {fr: 'Commerce ou association', en: 'Directory entry'},
  entryHint: {
    fr: 'S’il n’est pas dans la liste, demandez à la mairie de l’ajouter.',
    en: 'If it is not listed, ask the town hall to add it.',
  },
  message: {fr: 'Message pour la mairie', en: 'Message to the town hall'},
  messageHint: {
    fr: 'Dites qui vous êtes et comment vous joindre.',
    en: 'Say who you are and how to reach you.',
  },
  send: {fr: 'Envoyer la demande', en: 'Send the request'},
  sent: {
    fr: 'Demande envoyée. Vous serez prévenu de la réponse.',
    en: 'Request sent. You will be told the answer.',
  },
  myRequests: {fr: 'Mes demandes', en: 'My requests'},
  pending: {fr: 'En attente', en: 'Pending'},
  approved: {fr: 'Acceptée', en: 'Approved'},
  rejected: {fr: 'Refusée', en: 'Rejected'},

  requests: {fr: 'Demandes d’accès', en: 'Publisher requests'},
  noRequests: {fr: 'Aucune demande en attente', en: 'No requests waiting'},
  noRequestsHint: {
    fr: 'Quand un commerçant ou un bénévole demande à gérer sa fiche, vous répondez ici.',
    en: 'When a shopkeeper or a volunteer asks to manage their entry, you answer here.',
  },
  checkIdentity: {
    fr: 'Chacun choisit son nom : dans le doute, appelez le commerce ou l’association avant d’accepter.',
    en: 'People choose their own names: if in doubt, call the shop or the club before approving.',
  },
  approve: {fr: 'Accepter', en: 'Approve'},
  reject: {fr: 'Refuser', en: 'Reject'},

  publishers: {fr: 'Responsables', en: 'Publishers'},
  operators: {fr: 'Gestionnaires du village', en: 'Operators'},
  publishersHint: {
    fr: 'Chacun peut modifier la fiche et publier. Quand le bureau change, invitez la relève : la fiche, ses publications et ses abonnés restent.',
    en: 'Each can edit the entry and publish. When the board changes, invite the next one: the entry, its posts and its followers stay.',
  },
  operatorsHint: {
    fr: 'Chacun a tous les droits sur le village. Soyez au moins deux, pour les congés.',
    en: 'Each has full rights over the village. Have at least two, for the holidays.',
  },
  you: {fr: '{{name}} (vous)', en: '{{name}} (you)'},
  since: {fr: 'Depuis le {{date}}', en: 'Since {{date}}'},
  stepDown: {fr: 'Me retirer', en: 'Step down'},
  stepDownQuestion: {fr: 'Renoncer à vos droits ?', en: 'Give up your rights?'},
  remove: {fr: 'Retirer', en: 'Remove'},
  removeQuestion: {
    fr: 'Retirer ses droits à {{name}} ?',
    en: 'Take away {{name}}’s rights?',
  },
  postsStay: {
    fr: 'Ce qui a été publié reste en ligne.',
    en: 'What was published stays online.',
  },
  invite: {fr: 'Inviter quelqu’un', en: 'Invite someone'},
  inviteHint: {
    fr: 'Envoyez ce lien à la personne de votre choix. Il sert une seule fois, jusqu’au {{date}}.',
    en: 'Send this link to the person you choose. It works once, until {{date}}.',
  },
  sendLink: {fr: 'Envoyer le lien', en: 'Send the link'},
  copyLink: {fr: 'Copier le lien', en: 'Copy the link'},
  waiting: {fr: 'Invitations en attente', en: 'Invitations waiting'},
  validUntil: {fr: 'Valable jusqu’au {{date}}', en: 'Good until {{date}}'},
  cancelInvitation: {fr: 'Annuler l’invitation', en: 'Cancel the invitation'},

  invitation: {fr: 'Invitation', en: 'Invitation'},
  invitationGone: {
    fr: 'Cette invitation a expiré ou a déjà servi',
    en: 'This invitation has expired or has already been used',
  },
  publisherOffer: {
    fr: 'On vous invite à tenir cette fiche à jour et à publier ses événements et ses actualités.',
    en: 'You are invited to keep this entry up to date and to publish its events and news.',
  },
  operatorOffer: {
    fr: 'On vous invite à gérer l’application du village.',
    en: 'You are invited to run the village’s app.',
  },
  accept: {fr: 'Accepter l’invitation', en: 'Accept the invitation'},
});
