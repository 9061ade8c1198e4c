import {defineTexts} from './defineTexts';

export const useEntryTexts = defineTexts('entry', {
  missing: {fr: 'Cette fiche n’existe plus', en: 'This entry is gone'},
  addFavourite: {fr: 'Ajouter aux favoris', en: 'Add to favourites'},
  removeFavourite: {fr: 'Retirer des favoris', en: 'Remove from favourites'},
  edit: {fr: 'Modifier la fiche', en: 'Edit the entry'},
  call: {fr: 'Appeler', en: 'Call'},
  map: {fr: 'Carte', en: 'Map'},
  site: {fr: 'Site', en: 'Website'},
  write: {fr: 'Écrire', en: 'Write'},
  address: {fr: 'Adresse', en: 'Address'},
  copyAddress: {fr: 'Copier l’adresse', en: 'Copy address'},
  phone: {fr: 'Téléphone', en: 'Phone'},
  email: {fr: 'E-mail', en: 'E-mail'},
  website: {fr: 'Site web', en: 'Website'},
  social: {fr: 'Réseau', en: 'Social'},
  mapOf: {fr: '{{name}} sur la carte', en: 'Where {{name}} is'},
  noContact: {
    fr: 'Aucun contact n’est encore indiqué.',
    en: 'No contact details have been given yet.',
  },
  dropOffPoint: {
    fr: 'Vous pouvez déposer ici un objet trouvé.',
    en: 'You can leave a found object here.',
  },
  inactive: {
    fr: 'Cette fiche est masquée : les habitants ne la voient pas.',
    en: 'This entry is hidden: residents do not see it.',
  },
  dissolved: {
    fr: 'Le répertoire national indique que cette association est dissoute.',
    en: 'The national register lists this association as dissolved.',
  },
  osm: {
    fr: 'Données © les contributeurs d’OpenStreetMap, licence ODbL',
    en: 'Data © OpenStreetMap contributors, ODbL',
  },
  rna: {
    fr: 'Données du Répertoire national des associations (ministère de l’Intérieur), Licence Ouverte',
    en: 'Data from the Répertoire national des associations (French Ministry of the Interior), Licence Ouverte',
  },
});
