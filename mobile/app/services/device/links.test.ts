import fc from 'fast-check';
import {Linking, Platform} from 'react-native';

import {showToast} from '../../ui/showToast';
import {callNumber} from './dialer';
import {writeEmail} from './mail';
import {openMapApp} from './mapApp';
import {appleMapsLink, geoLink} from './mapLinks';
import {openSettings} from './settings';

jest.mock('../../ui/showToast');
afterEach(() => {
  Platform.OS = 'ios';
});

const opened = () => Linking.openURL.mock.calls.at(-1)[0];

test('the dialer opens even when Android says that it cannot', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await callNumber('0261910001');
  expect(opened()).toBe('tel:0261910001');
});

test('114 is reached by text message', async () => {
  await callNumber('114');
  expect(opened()).toBe('sms:114');
});

test('a device with no phone app says so', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await callNumber('15');
  expect(showToast).toHaveBeenCalledWith(
    'No app on this device can open this link.',
    {tone: 'danger'},
  );
});

test('an address or a subject cannot add a header to the e-mail', async () => {
  await writeEmail('mairie?cc=x@example.org', 'Judo & co');
  expect(opened()).toBe(
    'mailto:mairie%3Fcc%3Dx@example.org?subject=Judo%20%26%20co',
  );
});

const label = 'Chez Léa (bar)';
const pinned = {label, address: '1 rue Haute', lat: 0, lng: -1.5};
const unpinned = {label, address: '1 rue Haute', lat: null, lng: null};

test.each([
  ['android', pinned, 'geo:0,-1.5?q=0,-1.5(Chez%20L%C3%A9a%20%28bar%29)'],
  ['android', unpinned, 'geo:0,0?q=1%20rue%20Haute'],
  ['ios', pinned, 'maps:?ll=0,-1.5&q=Chez%20L%C3%A9a%20%28bar%29'],
  ['ios', unpinned, 'maps:?q=1%20rue%20Haute'],
])('%s opens its map app on %j', async (system, place, link) => {
  Platform.OS = system;
  await openMapApp(place);
  expect(opened()).toBe(link);
});

test('any address reaches the map as one search text', () => {
  fc.assert(
    fc.property(fc.string({minLength: 1, unit: 'grapheme'}), address => {
      for (const link of [appleMapsLink, geoLink]) {
        const {searchParams} = new URL(link({label, address}));
        expect([...searchParams.values()]).toEqual([address]);
      }
    }),
  );
});

test('the system settings open', async () => {
  Linking.openSettings.mockResolvedValue();
  await openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
