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

/** Each type's limits as the product states them, for the tests that both share. */
export const POST_TYPES = [
  {
    path: 'lostfound',
    aPost: aLostCat,
    live: 'open',
    lifeDays: 60,
    quota: 5,
    maxPhotos: 3,
  },
  {
    path: 'classifieds',
    aPost: anAd,
    live: 'active',
    lifeDays: 30,
    quota: 10,
    maxPhotos: 5,
  },
];

/** A report by a new resident of that village. */
export async function postReport(village, body) {
  const owner = await village.resident();
  const report = await owner.create('lostfound', body);
  const url = `/villages/${village.slug}/lostfound/${report.id}`;
  return {...report, owner, url};
}
