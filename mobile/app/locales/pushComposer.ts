import {defineTexts} from './defineTexts';

export const usePushComposerTexts = defineTexts('pushComposer', {
  screen: {fr: 'Envoyer une notification', en: 'Send a push'},
  topic: {fr: 'Thème', en: 'Topic'},
  topicHint: {
    fr: 'Seuls les habitants qui ont activé ce thème la recevront. Les alertes le sont d’office.',
    en: 'Only residents who have this topic on will get it. Alerts are on by default.',
  },
  followersOf: {fr: 'Abonnés d’une fiche', en: 'Followers of an entry'},
  title: {fr: 'Titre', en: 'Title'},
  body: {fr: 'Message', en: 'Message'},
  targetType: {fr: 'La notification ouvre', en: 'Tapping it opens'},
  nothing: {fr: 'Le message seul', en: 'Just the message'},
  event: {fr: 'Un événement', en: 'An event'},
  announcement: {fr: 'Une actualité', en: 'An announcement'},
  entry: {fr: 'Une fiche de l’annuaire', en: 'A directory entry'},
  deal: {fr: 'Un bon plan', en: 'A deal'},
  poll: {fr: 'Un sondage', en: 'A poll'},
  lostfound: {fr: 'Une annonce Perdu / Trouvé', en: 'A lost/found report'},
  target: {fr: 'Contenu à ouvrir', en: 'Target item'},
  noTargets: {
    fr: 'Rien de ce type n’est publié pour le moment.',
    en: 'Nothing of this kind is published at the moment.',
  },
  send: {fr: 'Envoyer', en: 'Send'},
  sent_zero: {
    fr: 'Envoyée, mais personne n’a encore activé ce thème.',
    en: 'Sent, but nobody has this topic on yet.',
  },
  sent_one: {fr: 'Envoyée à 1 appareil.', en: 'Sent to 1 device.'},
  sent_other: {
    fr: 'Envoyée à {{count}} appareils.',
    en: 'Sent to {{count}} devices.',
  },

  history: {fr: 'Derniers envois', en: 'Latest pushes'},
  withdraw: {fr: 'Retirer', en: 'Withdraw'},
  withdrawOne: {fr: 'Retirer « {{title}} »', en: 'Withdraw “{{title}}”'},
  withdrawMessage: {
    fr: 'Elle disparaît des listes et n’arrive plus chez personne. Certains ont pu la lire.',
    en: 'It leaves every list and reaches nobody more. Some may have read it.',
  },
});
