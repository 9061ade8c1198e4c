import {defineTexts} from './defineTexts';

export const useVillageTexts = defineTexts('village', {
  choose: {fr: 'Choisissez votre village', en: 'Choose your village'},
  search: {fr: 'Nom ou code postal', en: 'Name or postcode'},
  noMatch: {fr: 'Aucun village trouvé', en: 'No village found'},
  noMatchHint: {
    fr: 'Vérifiez l’orthographe, ou essayez le code postal.',
    en: 'Check the spelling, or try the postcode.',
  },
  noneYet: {fr: 'Pas encore de village', en: 'No village yet'},
  noneYetHint: {
    fr: 'Pour créer le premier, ouvrez le lien d’installation que le serveur affiche à son démarrage.',
    en: 'To create the first, open the set-up link that the server prints when it starts.',
  },
  townHall: {fr: 'La mairie', en: 'Town hall'},
  noDetails: {
    fr: 'La mairie n’a pas encore indiqué ses coordonnées.',
    en: 'The town hall has not given its details yet.',
  },
  edit: {fr: 'Modifier la page', en: 'Edit the page'},
  formTitle: {fr: 'Page du village', en: 'Village page'},
  name: {fr: 'Nom du village', en: 'Village name'},
  picture: {fr: 'Photo du village', en: 'Picture of the village'},
  welcome: {fr: 'Mot de bienvenue', en: 'Words of welcome'},
  address: {fr: 'Adresse', en: 'Address'},
  phone: {fr: 'Téléphone', en: 'Phone'},
  email: {fr: 'E-mail', en: 'E-mail'},
  website: {fr: 'Site web', en: 'Website'},
  hours: {fr: 'Horaires', en: 'Opening hours'},
  saved: {fr: 'La page est à jour.', en: 'The page is up to date.'},
});
