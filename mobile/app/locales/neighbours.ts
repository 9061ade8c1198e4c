import {defineTexts} from './defineTexts';

export const useNeighbourTexts = defineTexts('neighbours', {
  title: {fr: 'Villages voisins', en: 'Neighbouring villages'},
  intro: {
    fr: 'Entre voisins, les habitants voient les commerces ouverts, les activités, l’agenda et les animaux perdus de l’autre village. Il faut l’accord des deux mairies, et chacune peut y mettre fin.',
    en: 'Between neighbours, residents see the other village’s open shops, activities, agenda and lost animals. Both town halls must agree, and either can end it.',
  },
  received: {fr: 'Vous invite', en: 'Invites you'},
  linked: {fr: 'Voisin', en: 'Neighbour'},
  sent: {fr: 'Invitation envoyée', en: 'Invitation sent'},
  declined: {
    fr: 'A décliné ou mis fin au lien',
    en: 'Declined or ended the link',
  },
  accept: {fr: 'Accepter', en: 'Accept'},
  decline: {fr: 'Décliner', en: 'Decline'},
  invite: {fr: 'Inviter', en: 'Invite'},
  inviteAgain: {fr: 'Inviter de nouveau', en: 'Invite again'},
  withdraw: {fr: 'Retirer l’invitation', en: 'Withdraw the invitation'},
  unlink: {fr: 'Mettre fin au lien', en: 'Unlink'},
  unlinkQuestion: {
    fr: 'Mettre fin au lien avec {{name}} ?',
    en: 'Stop being neighbours with {{name}}?',
  },
  unlinkHint: {
    fr: 'Ses fiches, événements et alertes quittent aussitôt vos listes. Les conversations commencées continuent.',
    en: 'Its entries, events and alerts leave your lists at once. Conversations already begun go on.',
  },
  suggestions: {fr: 'Les plus proches', en: 'The nearest'},
  noSuggestion: {
    fr: 'Aucun autre village à inviter.',
    en: 'No other village to invite.',
  },
  outside: {fr: 'Hébergés ailleurs', en: 'Hosted elsewhere'},
  addOutside: {fr: 'Ajouter un village', en: 'Add a village'},
  outsideHint: {
    fr: 'Un village qui a sa propre application figure dans le réseau, et s’ouvre dans celle-ci.',
    en: 'A village with its own app is listed in the network, and opens in that app.',
  },
  outsideTitle: {
    fr: 'Village hébergé ailleurs',
    en: 'Village hosted elsewhere',
  },
  website: {fr: 'Site web', en: 'Website'},
  androidUrl: {fr: 'Lien Google Play', en: 'Google Play link'},
  iosUrl: {fr: 'Lien App Store', en: 'App Store link'},
  deleteOutside: {
    fr: 'Retirer ce village de la liste ?',
    en: 'Take this village off the list?',
  },
  excluded: {fr: 'Écartés de nos listes', en: 'Kept out of our lists'},
  readmit: {
    fr: 'Remettre « {{title}} » dans nos listes',
    en: 'Let “{{title}}” back into our lists',
  },
  sheetTitle: {fr: 'Affiche de l’application', en: 'Poster for the app'},
  sheetHint: {
    fr: 'Une page A4 à afficher à la mairie et chez les commerçants. Son QR code ouvre l’application sur votre village, sans rien installer.',
    en: 'One A4 page, in French, to pin up at the town hall and in shops. Its QR code opens the app on your village, with nothing to install.',
  },
  printSheet: {fr: 'Imprimer l’affiche', en: 'Print the poster'},
  shareLink: {fr: 'Partager le lien', en: 'Share the link'},
});
