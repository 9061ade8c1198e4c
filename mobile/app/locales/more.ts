import {defineTexts} from './defineTexts';

export const useMoreTexts = defineTexts('more', {
  title: {fr: 'Plus', en: 'More'},
  account: {fr: 'Mon compte', en: 'Account'},
  guest: {
    fr: 'Se connecter ou créer un compte',
    en: 'Sign in or create an account',
  },
});
