import fc from 'fast-check';
import {expect, it} from 'vitest';
import {readCoordinates, writeCoordinates} from './coordinates';

it.each([
  '47.725, -0.575',
  '47.725,-0.575',
  ' (47.725 ; −0.575) ',
  '47,725 -0,575',
  '47,725, -0,575',
  '47.725° N, 0.575° W',
  `47°43'30.0"N 0°34'30.0"W`,
  '47° 43′ 30″ N, 0° 34′ 30″ O',
  'geo:47.725,-0.575',
  'https://maps.example.org/place/x/@47.1,-0.1,17z/data=!3d47.725!4d-0.575',
  'https://maps.example.org/?ll=47.725%2C-0.575',
  'https://maps.example.org/#map=18/47.725/-0.575',
])('reads %s', text => {
  const {lat, lng} = readCoordinates(text);
  expect(lat).toBeCloseTo(47.725, 6);
  expect(lng).toBeCloseTo(-0.575, 6);
});

it.each([
  '',
  '47.725',
  '47,725',
  '91, 0.5',
  '47.7, 181',
  `47°73'N 0°34'W`,
  '0.575 W, 47.725 N',
  '3 place de l’Église',
])('refuses "%s"', text => expect(readCoordinates(text)).toBeNull());

it('reads back what it writes', () => {
  const degrees = max => fc.double({min: -max, max, noNaN: true});
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const read = readCoordinates(writeCoordinates({lat, lng}));
      expect(read.lat).toBeCloseTo(lat, 5);
      expect(read.lng).toBeCloseTo(lng, 5);
    }),
  );
});
