import {fireEvent, render, screen} from '@testing-library/react-native';
import fc from 'fast-check';

import {regionAround} from './mapRegion';
import {MapView} from './MapView';

const center = {lat: 47.7, lng: 0.5};
const pins = [
  {id: 'bakery', title: 'Boulangerie', lat: 47.72, lng: 0.57},
  {id: 'garage', title: 'Garage', lat: 47.74, lng: 0.59},
];

test('a tapped pin gives its id', () => {
  const onPinPress = jest.fn();
  render(<MapView {...{pins, center, onPinPress}} label="Map" />);
  fireEvent.press(screen.getByLabelText('Garage'));
  expect(onPinPress.mock.calls).toEqual([['garage']]);
});

test('a still map is one picture that lets touches through', () => {
  render(<MapView {...{pins, center}} label="Map" still />);
  expect(screen.getByRole('img', {name: 'Map'})).toHaveStyle({
    pointerEvents: 'none',
  });
});

test.each([
  ['ios', false, true],
  ['android', true, true],
  ['android', false, false],
  ['web', true, false],
])('on %s, with a key: %s, there is a map: %s', (OS, hasMapsKey, expected) => {
  jest.isolateModules(() => {
    require('react-native').Platform.OS = OS;
    jest.doMock('../../config', () => ({hasMapsKey}));
    expect(require('./mapSupport').canShowMap).toBe(expected);
  });
});

test('the first view shows every pin', () => {
  const degrees = max => fc.double({min: -max, max, noNaN: true});
  const position = fc.record({lat: degrees(90), lng: degrees(180)});
  fc.assert(
    fc.property(fc.array(position, {minLength: 1}), positions => {
      const region = regionAround(positions);
      for (const {lat, lng} of positions) {
        expect(Math.abs(lat - region.latitude)).toBeLessThan(
          region.latitudeDelta / 2 + 1e-9,
        );
        expect(Math.abs(lng - region.longitude)).toBeLessThan(
          region.longitudeDelta / 2 + 1e-9,
        );
      }
    }),
  );
});
