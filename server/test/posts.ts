export const aLostCat = (fields = {}) => ({
  kind: 'lost',
  category: 'animal',
  title: 'Chatte tigrée perdue',
  description: 'Craintive, collier rouge, bout de la queue blanc.',
  place: 'Près du lavoir',
  ...fields,
});

/** A strong match for `aLostCat`. */
export const aFoundCat = (fields = {}) => ({
  kind: 'found',
  category: 'animal',
  title: 'Chat tigré dans ma grange',
  description: 'Un minou tigré avec un collier rouge, bout de la queue blanc.',
  place: 'Chemin du lavoir',
  ...fields,
});

export const anAd = (fields = {}) => ({
  category: 'home',
  title: 'Table en chêne',
  description: 'Six places, très bon état, à venir chercher.',
  ...fields,
});
