import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import {currentPosition} from './position';

jest.mock('expo-location', () => ({
  Accuracy: {High: 4},
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: {latitude: 47.73, longitude: 0.57},
  })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({granted: true})),
}));

test('gives the position', async () => {
  expect(await currentPosition()).toEqual({
    status: 'found',
    position: {lat: 47.73, lng: 0.57},
  });
});

test('tells a refusal from a failure', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({granted: false});
  expect(await currentPosition()).toEqual({status: 'refused'});
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();

  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is off'));
  expect(await currentPosition()).toEqual({status: 'failed'});
});
