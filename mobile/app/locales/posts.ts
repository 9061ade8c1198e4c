import {defineTexts} from './defineTexts';

export const usePostTexts = defineTexts('posts', {
  post: {fr: 'Annonce', en: 'Post'},
  missing: {
    fr: 'Cette annonce n’est plus en ligne',
    en: 'This post is no longer online',
  },
  posted: {fr: 'publié {{when}}', en: 'posted {{when}}'},
  call: {fr: 'Appeler le {{phone}}', en: 'Call {{phone}}'},

  current: {fr: 'En ligne jusqu’au {{day}}', en: 'Online until {{day}}'},
  resolved: {fr: 'Résolue', en: 'Resolved'},
  expired: {fr: 'Expirée', en: 'Expired'},
  hidden: {fr: 'Masquée', en: 'Hidden'},
  resolvedWhy: {
    fr: 'Bonne nouvelle : l’histoire finit bien. Merci à tous !',
    en: 'Good news: it is back home. Thank you all!',
  },
  expiredWhy: {
    fr: 'Cette annonce n’apparaît plus dans la liste.',
    en: 'This post is no longer in the list.',
  },
  renew: {fr: 'Prolonger de {{days}} jours', en: 'Renew for {{days}} days'},
  renewed: {fr: 'Annonce prolongée', en: 'Post renewed'},
  deleteTitle: {fr: 'Supprimer cette annonce ?', en: 'Delete this post?'},
  deleteMessage: {
    fr: 'Son texte et ses photos seront effacés pour de bon.',
    en: 'Its text and photos will be erased for good.',
  },
  deleted: {fr: 'Annonce supprimée', en: 'Post deleted'},

  myPosts: {fr: 'Mes annonces', en: 'My posts'},
  noneOfMine: {fr: 'Vous n’avez encore rien publié', en: 'No posts yet'},
  mineHint: {
    fr: 'Vos annonces de tous les villages se retrouveront ici, même résolues ou expirées.',
    en: 'Your posts from every village will be here, even once resolved or expired.',
  },
  openNoticeboard: {fr: 'Voir les annonces', en: 'Open the noticeboard'},

  editTitle: {fr: 'Modifier l’annonce', en: 'Edit the post'},
  notYours: {
    fr: 'Cette annonce n’est pas la vôtre',
    en: 'This post is not yours',
  },
  title: {fr: 'Titre', en: 'Title'},
  description: {fr: 'Description', en: 'Description'},
  contact: {fr: 'Comment vous joindre ?', en: 'How can people reach you?'},
  message: {fr: 'Par message', en: 'By message'},
  messageHint: {
    fr: 'Dans l’application ; vos coordonnées restent privées.',
    en: 'In the app; your contact details stay private.',
  },
  phone: {fr: 'Par téléphone', en: 'By phone'},
  phoneHint: {
    fr: 'Votre numéro est visible de tous.',
    en: 'Everyone can see your number.',
  },
  phoneNumber: {fr: 'Numéro de téléphone', en: 'Phone number'},
  publish: {fr: 'Publier', en: 'Publish'},
  published: {fr: 'Votre annonce est en ligne', en: 'Your post is online'},
});
