import {defineTexts} from './defineTexts';

export const useSetupTexts = defineTexts('setup', {
  title: {fr: 'Bienvenue', en: 'Welcome'},
  intro: {
    fr: 'Deux minutes suffisent pour créer l’application de votre village et le compte qui la gère.',
    en: 'It takes two minutes to create your village’s app and the account that runs it.',
  },
  village: {fr: 'Votre village', en: 'Your village'},
  name: {fr: 'Nom du village', en: 'Village name'},
  slug: {fr: 'Identifiant dans les liens', en: 'Identifier in links'},
  slugHint: {
    fr: 'Le village sera à l’adresse {{url}}, qui ne changera plus.',
    en: 'The village will be at {{url}}, which will not change.',
  },
  postcode: {fr: 'Code postal', en: 'Postcode'},
  insee: {fr: 'Code INSEE', en: 'INSEE code'},
  inseeHint: {
    fr: 'Le code officiel de la commune, en 5 caractères. Ce n’est pas le code postal.',
    en: 'The commune’s official 5-character code. It is not the postcode.',
  },
  position: {fr: 'Position de la mairie', en: 'Position of the town hall'},
  positionHint: {
    fr: 'Sur une carte en ligne, faites un clic droit sur la mairie, copiez ses coordonnées et collez-les ici.',
    en: 'On an online map, right-click the town hall, copy its coordinates and paste them here.',
  },
  account: {fr: 'Le compte de la mairie', en: 'The operator’s account'},
  displayName: {fr: 'Nom affiché', en: 'Name shown'},
  defaultName: {fr: 'Mairie', en: 'Town hall'},
  submit: {fr: 'Créer le village', en: 'Create the village'},
  done: {
    fr: 'Votre village est prêt. Commencez par remplir l’annuaire.',
    en: 'Your village is ready. Start by filling the directory.',
  },
});
