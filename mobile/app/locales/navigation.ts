import {defineTexts} from './defineTexts';

export const useNavigationTexts = defineTexts('navigation', {
  visiting: {fr: 'Vous visitez {{village}}', en: 'Visiting {{village}}'},
  backHome: {fr: 'Retour à mon village', en: 'Back to my village'},
  noSuchVillage: {
    fr: 'Ce village est introuvable',
    en: 'This village was not found',
  },
  checkLink: {
    fr: 'Vérifiez l’adresse, ou cherchez-le dans la liste des villages.',
    en: 'Check the address, or look for it in the list of villages.',
  },
  chooseVillage: {fr: 'Choisir un village', en: 'Choose a village'},
  publisherOnly: {
    fr: 'Cette page est réservée aux commerçants et aux associations du village.',
    en: 'This page is for the village’s merchants and associations.',
  },
  operatorOnly: {
    fr: 'Cette page est réservée à la mairie.',
    en: 'This page is for the village’s operator.',
  },
});
