import {defineTexts} from './defineTexts';

export const useNetworkTexts = defineTexts('network', {
  title: {fr: 'Villages voisins', en: 'Nearby villages'},
  search: {fr: 'Nom ou code postal', en: 'Name or postcode'},
  mine: {fr: 'Mon village', en: 'My village'},
  visited: {fr: 'Vous visitez', en: 'You are visiting'},
  ourNeighbours: {fr: 'Nos voisins', en: 'Our neighbours'},
  itsNeighbours: {fr: 'Ses voisins', en: 'Its neighbours'},
  elsewhere: {fr: 'Ailleurs dans le réseau', en: 'Elsewhere in the network'},
  alone: {fr: 'Pas encore d’autre village', en: 'No other village yet'},
  aloneHint: {
    fr: 'Les villages qui rejoindront le réseau paraîtront ici.',
    en: 'Villages that join the network will appear here.',
  },
  noMatch: {fr: 'Aucun village trouvé', en: 'No village found'},
  noMatchHint: {
    fr: 'Vérifiez l’orthographe, ou essayez le code postal.',
    en: 'Check the spelling, or try the postcode.',
  },
  merchants_one: {fr: '{{count}} commerce', en: '{{count}} merchant'},
  merchants_other: {fr: '{{count}} commerces', en: '{{count}} merchants'},
  associations_one: {fr: '{{count}} association', en: '{{count}} association'},
  associations_other: {
    fr: '{{count}} associations',
    en: '{{count}} associations',
  },
  events_one: {
    fr: '{{count}} événement cette semaine',
    en: '{{count}} event this week',
  },
  events_other: {
    fr: '{{count}} événements cette semaine',
    en: '{{count}} events this week',
  },
  lostAnimals_one: {fr: '{{count}} animal perdu', en: '{{count}} lost animal'},
  lostAnimals_other: {
    fr: '{{count}} animaux perdus',
    en: '{{count}} lost animals',
  },
  followed: {fr: 'Suivi', en: 'Following'},
  follow: {fr: 'Suivre {{name}}', en: 'Follow {{name}}'},
  unfollow: {fr: 'Ne plus suivre {{name}}', en: 'Stop following {{name}}'},
  followHint: {
    fr: 'Suivez un voisin pour recevoir ses alertes et ses événements, et le consulter sans connexion.',
    en: 'Follow a neighbour to get its alerts and events, and to read it offline.',
  },
  ownApp: {fr: 'a sa propre application', en: 'has its own app'},
  website: {fr: 'Son site', en: 'Its website'},
  android: {fr: 'Son application Android', en: 'Its Android app'},
  ios: {fr: 'Son application iPhone', en: 'Its iPhone app'},
  makeHome: {fr: 'En faire mon village', en: 'Make it my village'},
  changeHome: {fr: 'Changer de village', en: 'Change my village'},
  moveQuestion: {
    fr: 'Choisir {{name}} comme village ?',
    en: 'Make {{name}} your village?',
  },
  moveHint: {
    fr: 'L’application s’ouvrira sur ce village. Votre compte et vos favoris vous suivent.',
    en: 'The app will open on this village. Your account and favourites come along.',
  },
  exclude: {
    fr: 'Écarter de nos listes ({{name}})',
    en: 'Keep out of {{name}}’s lists',
  },
  excluded: {
    fr: 'Écarté de vos listes. Il reste visible dans son village.',
    en: 'Kept out of your lists. It still shows in its own village.',
  },
  nearby: {fr: 'À proximité', en: 'Nearby'},
  map: {fr: 'Carte des villages', en: 'Map of the villages'},
  list: {fr: 'Liste des villages', en: 'List of the villages'},
});
