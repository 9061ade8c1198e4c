import {expect, test} from 'vitest';

import {entriesIn, stepsOf} from '../../../test/imports';

const collection = (...features) =>
  JSON.stringify({type: 'FeatureCollection', features});

test('an overpass-turbo export gives its tags, and the middle of a building', async () => {
  const file = collection({
    type: 'Feature',
    id: 'way/12',
    properties: {
      '@id': 'way/12',
      'addr:housenumber': '4',
      'addr:street': 'Rue du Four',
      'addr:postcode': '72340',
      'addr:city': 'Valmoulin',
      building: 'yes',
      'contact:phone': '+33 2 61 91 00 11;+33 6 39 98 00 11',
      'contact:email': 'Brico@example.org',
      'contact:website': 'https://example.org/brico',
      'contact:facebook': 'https://example.org/page',
      name: 'Chez Marcel',
      'name:br': 'Ti Marcel',
      opening_hours: 'Tu-Sa 09:00-12:00',
      shop: 'doityourself',
    },
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [0, 47],
          [1, 47],
          [1, 48],
          [0, 47],
        ],
      ],
    },
  });
  expect(await entriesIn(file)).toEqual([
    {
      kind: 'merchant',
      name: 'Chez Marcel',
      category: 'hardware',
      trade: null,
      address: '4 Rue du Four, 72340 Valmoulin',
      lat: 47.5,
      lng: 0.5,
      phone: '0261910011',
      email: 'brico@example.org',
      website: 'https://example.org/brico',
      socialLinks: ['https://example.org/page'],
      hours: 'Tu-Sa 09:00-12:00',
      credit: 'osm',
    },
  ]);
});

test('a raw answer from Overpass gives its places, and not the corners of buildings', async () => {
  const elements = [
    {
      type: 'node',
      id: 1,
      lat: 47.7,
      lon: 0.5,
      tags: {name: 'Martin', craft: 'plumber'},
    },
    {
      type: 'way',
      id: 1,
      center: {lat: 47.8, lon: 0.6},
      tags: {name: 'Martin', amenity: 'doctors'},
    },
    {
      type: 'node',
      id: 2,
      lat: 47.7,
      lon: 0.5,
      tags: {name: 'Les Verts', club: 'sport'},
    },
    {type: 'node', id: 3, lat: 47.7, lon: 0.5, tags: {shop: 'bakery'}},
    {type: 'node', id: 4, lat: 47.7, lon: 0.5},
  ];
  expect(await stepsOf(JSON.stringify({elements}))).toMatchObject([
    {values: {category: 'plumber', lat: 47.7}},
    {values: {category: 'doctor', lng: 0.6}},
    {values: {kind: 'association', category: 'sport'}, withheld: true},
    {reason: {en: 'This row has no name.'}},
  ]);
});

test('a town’s own GeoJSON is not credited to OpenStreetMap, and Lambert metres are a warning', async () => {
  const [step] = await stepsOf(
    collection({
      properties: {NOM: 'Le Relais', TYPE: 'Crêperie'},
      geometry: {type: 'Point', coordinates: [517800, 6739500]},
    }),
  );
  expect(step.values).toEqual({
    kind: 'merchant',
    name: 'Le Relais',
    category: 'restaurant',
    trade: 'Crêperie',
  });
  expect(step.warnings[0].en).toContain('not a GPS position');
});

test('a raw Overpass answer places its buildings and leaves out closed shops', async () => {
  const elements = [
    {type: 'way', id: 1, nodes: [3, 4], tags: {name: 'Léa', shop: 'bakery'}},
    {type: 'node', id: 2, tags: {name: 'Paul', 'disused:shop': 'butcher'}},
    {type: 'node', id: 3, lat: 47.5, lon: 0.5},
    {type: 'node', id: 4, lat: 48, lon: 1},
  ];
  expect(
    await entriesIn(Buffer.from(JSON.stringify({elements}))),
  ).toMatchObject([{name: 'Léa', lat: 47.75, lng: 0.75}]);
});

test.each(['utf8', 'latin1'])(
  'GeoJSON saved as %s keeps its accents',
  async encoding => {
    const name = "Épicerie de la place de l'Église";
    const file = collection({
      type: 'Feature',
      properties: {name, description: 'Les légumes et les fruits de la région'},
    });
    expect(await entriesIn(Buffer.from(file, encoding))).toMatchObject([
      {name},
    ]);
  },
);
