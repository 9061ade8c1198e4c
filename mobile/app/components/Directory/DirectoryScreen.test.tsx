import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {aClub, anEntry} from '../../../../contract/test/entries';
import {answerWith} from '../../../test/scriptedServer';
import {PlaceContext, VillageContext} from '../../navigation/ScreenContext';
import {store} from '../../redux/store';
import {DirectoryScreen} from './DirectoryScreen';
import {useFavourites} from './favourites/useFavourites';

jest.mock('../../services/device/locale', () => ({deviceLocale: () => 'en'}));
jest.mock('./favourites/useFavourites');
jest.useFakeTimers();

const village = {
  slug: 'valmoulin',
  insee: '72999',
  lat: 47.7,
  lng: 0.5,
  clock: [[0, 60]],
  neighbours: [
    {
      slug: 'le-pont',
      name: 'Le Pont',
      insee: '72998',
      distanceKm: 4,
      clock: [[0, 60]],
    },
  ],
};
const items = [
  anEntry({
    name: 'Le Fournil',
    category: 'bakery',
    lat: 47.7,
    lng: 0.5,
    phone: '0261910001',
  }),
  anEntry({name: 'Garage Martin', category: 'garage', lat: 47.8, lng: 0.6}),
  anEntry({name: 'Taxi Simon', category: 'taxi'}),
  aClub({name: 'Judo club'}),
];
const nextDoor = anEntry({name: 'Au Bon Levain', village: 'le-pont'});
const navigation = {
  addListener: () => () => {},
  getState: () => ({}),
  getParent: () => undefined,
};

const wrapper = ({children}) => (
  <Provider store={store}>
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={{key: 'directory'}}>
        <PlaceContext value={village}>
          <VillageContext value={village}>{children}</VillageContext>
        </PlaceContext>
      </NavigationRouteContext>
    </NavigationContext>
  </Provider>
);

beforeEach(async () => {
  useFavourites.mockReturnValue(new Set([nextDoor.id]));
  answerWith(({url}) => ({
    data: {
      items: url.endsWith('?scope=nearby') ? [...items, nextDoor] : items,
      nextCursor: null,
    },
  }));
  render(<DirectoryScreen />, {wrapper});
  await screen.findByText('3 results');
});

test('the map pins the filtered entries, with a card for the tapped one', () => {
  fireEvent.press(screen.getByLabelText('Show the map'));
  expect(screen.getByLabelText('Garage Martin')).toBeOnTheScreen();
  expect(screen.getByText(/^1 result is not on the map/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search the directory'), 'pain');
  expect(screen.queryByLabelText('Garage Martin')).toBeNull();
  fireEvent.press(screen.getByLabelText('Le Fournil'));
  expect(screen.getByLabelText('Call Le Fournil')).toBeOnTheScreen();
});

test('a shortcut starts the filters afresh, each time that it is used', () => {
  for (let use = 0; use < 2; use++) {
    fireEvent.changeText(screen.getByLabelText('Search the directory'), 'taxi');
    screen.rerender(<DirectoryScreen kind="association" />);
    expect(screen.getByText('Judo club')).toBeOnTheScreen();
  }
});

test('the favourites include a neighbour’s entry', async () => {
  expect(screen.queryByText('Au Bon Levain')).toBeNull();
  fireEvent.press(screen.getByText('Favourites'));
  expect(await screen.findByText('Au Bon Levain')).toBeOnTheScreen();
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

test('a search for the town hall finds its page', () => {
  fireEvent.changeText(screen.getByLabelText('Search the directory'), 'mairie');
  expect(screen.getByText('Town hall')).toBeOnTheScreen();
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});
