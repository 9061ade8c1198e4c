import {defineTexts} from './defineTexts';

export const useNoticeboardTexts = defineTexts('noticeboard', {
  title: {fr: 'Annonces', en: 'Noticeboard'},
  lostfound: {fr: 'Perdu / Trouvé', en: 'Lost/Found'},
  classified: {fr: 'Petites annonces', en: 'Classifieds'},
  lostfoundSearch: {
    fr: 'Chat roux, clés, doudou…',
    en: 'Ginger cat, keys, teddy…',
  },
  classifiedSearch: {
    fr: 'Vélo, bois, garde d’enfants…',
    en: 'Bike, firewood, babysitting…',
  },
  lostfoundAdd: {fr: 'Déclarer', en: 'New report'},
  classifiedAdd: {fr: 'Déposer', en: 'New ad'},
  lostfoundEmpty: {fr: 'Rien de perdu, rien de trouvé', en: 'No reports yet'},
  lostfoundInvite: {
    fr: 'Un animal ou un objet perdu ou trouvé ? Prévenez le village en une minute.',
    en: 'Lost or found an animal or an object? Tell the village in a minute.',
  },
  classifiedEmpty: {
    fr: 'Pas encore d’annonce – publiez la première',
    en: 'No ads yet – post the first',
  },
  classifiedInvite: {
    fr: 'Vendez, donnez ou proposez un service à vos voisins.',
    en: 'Sell, give away or offer a service to your neighbours.',
  },
  filters: {fr: 'Filtres', en: 'Filters'},
  noMatchHint: {
    fr: 'Essayez un autre mot, ou retirez un filtre.',
    en: 'Try another word, or remove a filter.',
  },
});
