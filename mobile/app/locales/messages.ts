import {defineTexts} from './defineTexts';

export const useMessageTexts = defineTexts('messages', {
  title: {fr: 'Messages', en: 'Messages'},
  empty: {fr: 'Pas encore de message', en: 'No messages yet'},
  emptyHint: {
    fr: 'Répondez à une annonce, ou publiez la vôtre : vos conversations arriveront ici.',
    en: 'Answer a post, or publish your own: your conversations will appear here.',
  },
  browse: {fr: 'Voir les annonces', en: 'See the noticeboard'},
  missing: {
    fr: 'Cette conversation n’existe plus',
    en: 'This conversation no longer exists',
  },
  write: {fr: 'Envoyer un message', en: 'Send a message'},
  resume_one: {fr: 'Voir la conversation', en: 'Open the conversation'},
  resume_other: {
    fr: 'Voir les {{count}} conversations',
    en: 'See the {{count}} conversations',
  },
  unread_one: {fr: '{{count}} message non lu', en: '{{count}} unread message'},
  unread_other: {
    fr: '{{count}} messages non lus',
    en: '{{count}} unread messages',
  },
  field: {fr: 'Votre message', en: 'Your message'},
  send: {fr: 'Envoyer', en: 'Send'},
  private: {
    fr: 'L’auteur de l’annonce verra votre nom, jamais votre e-mail.',
    en: 'The post’s author will see your name, never your e-mail address.',
  },
  accountLater: {
    fr: 'Écrivez d’abord : un compte vous sera demandé à l’envoi, pour recevoir la réponse.',
    en: 'Write first: you will be asked for an account when you send, to get the answer.',
  },
  lostfoundAdvice: {
    fr: 'Ne payez jamais pour récupérer un animal ou un objet. Demandez un détail ou une photo, et retrouvez-vous dans un lieu public.',
    en: 'Never pay to get something back. Ask for a detail or a photo, and meet in a public place.',
  },
  classifiedAdvice: {
    fr: 'Ne payez jamais d’avance, et ne donnez aucun code ni numéro de carte.',
    en: 'Never pay in advance, and give no code or card number.',
  },
  current: {fr: 'Voir l’annonce', en: 'See the post'},
  over: {fr: 'Annonce terminée', en: 'This post has ended'},
  gone: {fr: 'Annonce retirée', en: 'This post was removed'},
  you: {fr: 'Vous : {{text}}', en: 'You: {{text}}'},
  hidden: {
    fr: 'Message masqué par la mairie',
    en: 'Message hidden by the town hall',
  },
  report: {fr: 'Signaler ce message', en: 'Report this message'},
  ownBlock: {
    fr: 'Vous avez bloqué cette personne.',
    en: 'You have blocked this person.',
  },
  otherBlock: {
    fr: 'Vous ne pouvez plus écrire à cette personne.',
    en: 'You can no longer write to this person.',
  },
  bar: {
    fr: 'La mairie a suspendu votre droit d’écrire dans ce village.',
    en: 'The town hall has barred you from writing in this village.',
  },
});
