import {defineTexts} from './defineTexts';

export const useDirectoryTexts = defineTexts('directory', {
  title: {fr: 'Annuaire', en: 'Directory'},
  merchant: {fr: 'Commerces', en: 'Merchants'},
  association: {fr: 'Associations', en: 'Associations'},
  search: {fr: 'Rechercher dans l’annuaire', en: 'Search the directory'},
  merchantHint: {fr: 'Pain, docteur, plombier…', en: 'Bread, doctor, plumber…'},
  associationHint: {
    fr: 'Judo, chorale, entraide…',
    en: 'Judo, choir, charity…',
  },
  filters: {fr: 'Filtres', en: 'Filters'},
  openNow: {fr: 'Ouvert', en: 'Open now'},
  favourites: {fr: 'Favoris', en: 'Favourites'},
  results_zero: {fr: 'Aucun résultat', en: '0 results'},
  results_one: {fr: '{{count}} résultat', en: '{{count}} result'},
  results_other: {fr: '{{count}} résultats', en: '{{count}} results'},
  merchantElsewhere_one: {
    fr: 'Voir {{count}} commerce',
    en: 'See {{count}} merchant',
  },
  merchantElsewhere_other: {
    fr: 'Voir {{count}} commerces',
    en: 'See {{count}} merchants',
  },
  associationElsewhere_one: {
    fr: 'Voir {{count}} association',
    en: 'See {{count}} association',
  },
  associationElsewhere_other: {
    fr: 'Voir {{count}} associations',
    en: 'See {{count}} associations',
  },
  call: {fr: 'Appeler {{name}}', en: 'Call {{name}}'},
  showMap: {fr: 'Voir la carte', en: 'Show the map'},
  showList: {fr: 'Voir la liste', en: 'Show the list'},
  map: {fr: 'Carte des résultats', en: 'Map of the results'},
  unplaced_one: {
    fr: '{{count}} résultat n’est pas sur la carte : voyez la liste.',
    en: '{{count}} result is not on the map: see the list.',
  },
  unplaced_other: {
    fr: '{{count}} résultats ne sont pas sur la carte : voyez la liste.',
    en: '{{count}} results are not on the map: see the list.',
  },
  openNearby: {fr: 'Ouvert à proximité', en: 'Open nearby'},
  nearbyFailed: {
    fr: 'Les villages voisins ne peuvent pas être consultés pour le moment.',
    en: 'The neighbouring villages cannot be reached for now.',
  },
  townHall: {fr: 'Mairie', en: 'Town hall'},
  searchNearby: {
    fr: 'Chercher dans les villages voisins',
    en: 'Search neighbouring villages',
  },
  merchantEmpty: {fr: 'Pas encore de commerce', en: 'No merchants yet'},
  associationEmpty: {fr: 'Pas encore d’association', en: 'No associations yet'},
  emptyForResident: {
    fr: 'La mairie remplit l’annuaire. Revenez bientôt.',
    en: 'The town hall is filling the directory. Come back soon.',
  },
  emptyForOperator: {
    fr: 'Ajoutez une première fiche, ou importez la liste que la mairie a déjà.',
    en: 'Add a first entry, or import the list that the town hall already has.',
  },
  addEntry: {fr: 'Ajouter une fiche', en: 'Add an entry'},
  importFile: {fr: 'Importer un fichier', en: 'Import a file'},
  nothingFound: {fr: 'Rien trouvé', en: 'Nothing found'},
  tryAnotherWord: {
    fr: 'Essayez un autre mot : un nom, un métier, ce qu’il vous faut.',
    en: 'Try another word: a name, a trade, the thing you need.',
  },
  nothingOpen: {
    fr: 'Rien d’ouvert en ce moment',
    en: 'Nothing is open right now',
  },
  unknownHours: {
    fr: 'Les fiches sans horaires connus ne sont pas comptées.',
    en: 'Entries with no known hours are left out.',
  },
  noFavourites: {fr: 'Aucun favori ici', en: 'No favourites here'},
  howToFavourite: {
    fr: 'Touchez le cœur sur une fiche pour la retrouver ici.',
    en: 'Tap the heart on an entry to find it here.',
  },
  tooNarrow: {
    fr: 'Rien ne correspond à ces filtres.',
    en: 'Nothing matches these filters.',
  },
  clearFilters: {fr: 'Retirer les filtres', en: 'Clear the filters'},
});
