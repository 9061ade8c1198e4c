import {defineTexts} from './defineTexts';

export const useAccountTexts = defineTexts('account', {
  account: {fr: 'Mon compte', en: 'Account'},
  email: {fr: 'Adresse e-mail', en: 'E-mail address'},
  password: {fr: 'Mot de passe', en: 'Password'},
  passwordHint: {
    fr: '{{min}} caractères au moins.',
    en: 'At least {{min}} characters.',
  },
  name: {fr: 'Votre nom', en: 'Your name'},
  nameHint: {
    fr: 'Il accompagne vos annonces et vos messages. Un prénom suffit.',
    en: 'It shows with your posts and messages. A first name will do.',
  },
  signInTitle: {fr: 'Connexion', en: 'Sign in'},
  expired: {
    fr: 'Votre session a pris fin. Reconnectez-vous pour reprendre là où vous en étiez.',
    en: 'Your session has ended. Sign in again to carry on where you were.',
  },
  forgotten: {fr: 'Mot de passe oublié ?', en: 'Forgotten your password?'},
  signUpSubmit: {fr: 'Créer mon compte', en: 'Create my account'},
  haveAccount: {fr: 'J’ai déjà un compte', en: 'I already have an account'},
  acceptsTerms: {
    fr: 'En créant un compte, vous acceptez les conditions d’utilisation.',
    en: 'By creating an account, you accept the terms of use.',
  },
  readTerms: {fr: 'Lire les conditions', en: 'Read the terms'},
  forgottenTitle: {fr: 'Mot de passe oublié', en: 'Forgotten password'},
  forgottenIntro: {
    fr: 'Indiquez l’adresse de votre compte pour obtenir un lien et choisir un nouveau mot de passe.',
    en: 'Give your account’s address to get a link and choose a new password.',
  },
  askLink: {fr: 'Obtenir un lien', en: 'Get a link'},
  linkSentTitle: {fr: 'Consultez vos e-mails', en: 'Check your e-mail'},
  linkSent: {
    fr: 'Si cette adresse a un compte, un lien vient d’y être envoyé. Pensez à regarder dans les indésirables.',
    en: 'If this address has an account, a link has just been sent to it. Look in the spam folder too.',
  },
  askTownHallTitle: {fr: 'Contactez la mairie', en: 'Ask the town hall'},
  askTownHall: {
    fr: 'Cette application n’envoie pas d’e-mails. La mairie peut obtenir pour vous un lien auprès de la personne qui l’héberge.',
    en: 'This app sends no e-mail. The town hall can get you a link from the person who hosts it.',
  },
  townHallContact: {fr: 'Coordonnées de la mairie', en: 'Town hall details'},
  newPassword: {fr: 'Nouveau mot de passe', en: 'New password'},
  currentPassword: {fr: 'Mot de passe actuel', en: 'Current password'},
  passwordChanged: {
    fr: 'Votre mot de passe est changé.',
    en: 'Your password has been changed.',
  },
  otherDevices: {
    fr: 'Vos autres appareils seront déconnectés.',
    en: 'Your other devices will be signed out.',
  },
  settings: {fr: 'Réglages du compte', en: 'Account settings'},
  changeName: {fr: 'Changer de nom', en: 'Change name'},
  changePassword: {fr: 'Changer de mot de passe', en: 'Change password'},
  signOut: {fr: 'Se déconnecter', en: 'Sign out'},
  signOutQuestion: {fr: 'Se déconnecter ?', en: 'Sign out?'},
  signOutMessage: {
    fr: 'Vos brouillons et vos données personnelles seront retirés de cet appareil.',
    en: 'Your drafts and personal data will be removed from this device.',
  },
  deleteAccount: {fr: 'Supprimer mon compte', en: 'Delete my account'},
  deleteTitle: {fr: 'C’est définitif', en: 'This cannot be undone'},
  deleteMessage: {
    fr: 'Vos annonces, vos photos et vos messages seront effacés, dans tous les villages. Vos votes restent comptés, sans votre nom.',
    en: 'Your posts, photos and messages will be erased, in every village. Your votes still count, without your name.',
  },
  deleteSubmit: {fr: 'Supprimer définitivement', en: 'Delete for good'},
  deleted: {
    fr: 'Votre compte est supprimé.',
    en: 'Your account has been deleted.',
  },
});
