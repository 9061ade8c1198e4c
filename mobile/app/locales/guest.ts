import {defineTexts} from './defineTexts';

export const useGuestTexts = defineTexts('guest', {
  title: {fr: 'Connectez-vous pour continuer', en: 'Sign in to continue'},
  why: {
    fr: 'Un compte gratuit permet de publier, de voter et d’écrire à vos voisins. Votre adresse e-mail n’est jamais montrée.',
    en: 'A free account lets you post, vote and write to your neighbours. Your e-mail address is never shown.',
  },
  signIn: {fr: 'Se connecter', en: 'Sign in'},
  signUp: {fr: 'Créer un compte', en: 'Create an account'},
});
