import {describe, expect, it} from 'vitest';
import {aClub, anActivity, anEntry} from '../../test/entries';
import {orderEntries, rankEntries, searchEntries} from './entrySearch';

const shop = (name, category, more = {}) => anEntry({name, category, ...more});

const village = [
  shop('Boulangerie du Moulin', 'bakery', {address: '3 place de l’Église'}),
  shop('Au Bon Levain', 'bakery'),
  shop('L’Épicerie d’Élise', 'grocery', {trade: 'Dépôt de pain'}),
  shop('Au Bœuf Couronné', 'butcher'),
  shop('Hôpital Saint-Louis', 'hospital'),
  shop('Cabinet Marchand', 'doctor'),
  shop('Pharmacie Centrale', 'pharmacy'),
  shop('Martin et fils', 'plumber'),
  shop('Couleurs du Loir', 'painter'),
  shop('Le P’tit Zinc', 'cafe'),
  shop('Diminu-Tifs', 'hairdresser'),
  shop('Garage de la Gare', 'garage'),
  shop('Les Quatre Pattes', 'vet'),
  shop('Le Bûcher', 'restaurant', {description: 'Face à la pharmacie.'}),
  shop('Bazar Thibault', 'other', {
    description: `${'Un peu de tout pour la maison. '.repeat(10)}Aiguisage.`,
  }),
  aClub({
    name: 'Union sportive',
    category: 'sport',
    activities: [anActivity({name: 'Judo enfants'})],
  }),
  aClub({name: 'Rugby club', category: 'team-sport'}),
  aClub({name: 'Amis du judo', category: 'martial-arts', phone: null}),
];

const found = (query, entries = village) =>
  searchEntries(entries, query).map(entry => entry.name);

describe('searching the directory', () => {
  it.each([
    ['hopital', 'Hôpital Saint-Louis'],
    ['HÔPITAUX', 'Hôpital Saint-Louis'],
    ['st louis', 'Hôpital Saint-Louis'],
    ['boeuf', 'Au Bœuf Couronné'],
    ["l'epicerie d'elise", 'L’Épicerie d’Élise'],
    ['ptit zinc', 'Le P’tit Zinc'],
    ['aiguisage', 'Bazar Thibault'],
    ['place de l’église', 'Boulangerie du Moulin'],
    ['boul moul', 'Boulangerie du Moulin'],
    ['boucherie artisanale', 'Au Bœuf Couronné'],
    ['docteur', 'Cabinet Marchand'],
    ['doctor', 'Cabinet Marchand'],
    ['fuite', 'Martin et fils'],
    ['plombeir', 'Martin et fils'],
    ['coifeur', 'Diminu-Tifs'],
    ['médicaments', 'Pharmacie Centrale'],
    ['salon de thé', 'Le P’tit Zinc'],
    ['j’ai une fuite d’eau sous mon évier', 'Martin et fils'],
    ['se faire couper les cheveux', 'Diminu-Tifs'],
    ['réparer ma voiture', 'Garage de la Gare'],
    ['mon chien boite', 'Les Quatre Pattes'],
    ['where can I buy meat?', 'Au Bœuf Couronné'],
  ])('answers "%s" with %s alone', (query, name) => {
    expect(found(query)).toEqual([name]);
  });

  it.each(['pain', 'pains', 'Où acheter du pain ?', 'du pain frais'])(
    'answers "%s" with whoever sells bread, and no painter',
    query => {
      expect(found(query).sort()).toEqual([
        'Au Bon Levain',
        'Boulangerie du Moulin',
        'L’Épicerie d’Élise',
      ]);
    },
  );

  it.each(['boulangerie', 'boulangeries', 'boulang', 'boulengerie'])(
    'ranks the name above the category for "%s"',
    query => {
      expect(found(query)).toEqual(['Boulangerie du Moulin', 'Au Bon Levain']);
    },
  );

  it.each(['pharmacie', 'farmacie', 'pharmcie', 'pharmacei'])(
    'ranks the name above a description for "%s"',
    query => {
      expect(found(query)).toEqual(['Pharmacie Centrale', 'Le Bûcher']);
    },
  );

  it.each(['xqzwk', 'azertyuiop', 'zz', '???', 'où trouver un zorglub', '9'])(
    'finds nothing for "%s"',
    query => expect(found(query)).toEqual([]),
  );

  it.each(['dentiste', 'pompes funèbres', 'auto-école', 'basket'])(
    'offers nothing in place of "%s", which the village lacks',
    query => expect(found(query)).toEqual([]),
  );

  it('does not correct a rightly spelt word into another', () => {
    expect(found('boucher', [shop('Le Bucher', 'restaurant')])).toEqual([]);
  });

  it('matches one or two letters in names only', () => {
    expect(found('ph')).toEqual(['Pharmacie Centrale']);
    expect(found('de')).toEqual(['Garage de la Gare']);
    expect(found('bar')).toEqual(['Le P’tit Zinc']);
  });

  it('finds a club by its activity, ahead of one that nobody can reach', () => {
    expect(found('judo')).toEqual(['Union sportive', 'Amis du judo']);
    expect(found('cours de judo adultes')).toEqual(found('judo'));
    const scores = rankEntries(village, 'judo').map(hit => hit.score);
    expect(scores[0]).toBeGreaterThan(scores[1]);
  });
});

describe('the default order', () => {
  it('goes by name whatever the accents, with dormant clubs last', () => {
    const entries = [
      aClub({name: 'Aînés', phone: null}),
      aClub({name: 'Zumba'}),
      aClub({name: 'Échecs'}),
      aClub({name: 'Boules', dissolved: true}),
      aClub({name: 'danse'}),
    ];
    const names = ['danse', 'Échecs', 'Zumba', 'Aînés', 'Boules'];
    expect(orderEntries(entries).map(entry => entry.name)).toEqual(names);
    expect(found('  ', entries)).toEqual(names);
  });
});

describe('searching by need', () => {
  const entries = [
    shop('Le Balto', 'cafe', {trade: 'Bar tabac'}),
    shop('Léa Simon', 'therapist', {trade: 'Podologue'}),
    shop('Clic', 'computer'),
    shop('Relais', 'garage'),
    shop('Fil', 'sewing'),
    shop('Val', 'estate-agent'),
    shop('Acacias', 'vet'),
  ];

  it.each([
    ['cigarettes', ['Le Balto']],
    ['ongle incarné', ['Léa Simon']],
    ['panne ordinateur', ['Clic']],
    ['ourlet pantalon', ['Fil']],
    ['vétérinère', ['Acacias']],
    ['maison de retraite', []],
  ])('answers %s with %j', (query, names) => {
    expect(found(query, entries)).toEqual(names);
  });
});
