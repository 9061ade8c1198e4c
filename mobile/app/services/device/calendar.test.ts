import {Linking, Platform} from 'react-native';
import Calendars from 'react-native-calendar-events';

import {showToast} from '../../ui/showToast';
import {addToCalendar} from './calendar';

jest.mock('../../ui/showToast');
jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  saveEvent: jest.fn(),
}));

const event = {
  title: 'Loto de l’école',
  startAt: '2027-03-28T20:00:00+02:00',
  endAt: null,
  place: 'Salle des fêtes',
  description: 'Ouverture des portes à 19 h.',
  icsUrl: 'https://village.example.org/loto.ics',
};

beforeEach(() => {
  Platform.OS = 'android';
  Calendars.requestPermissions.mockResolvedValue('authorized');
  Calendars.findCalendars.mockResolvedValue([
    {id: '1', allowsModifications: false, isPrimary: true},
    {id: '4', allowsModifications: true, isPrimary: false},
    {id: '7', allowsModifications: true, isPrimary: true},
  ]);
});

test('Android saves to the main writable calendar, for an hour if there is no end', async () => {
  await addToCalendar(event);
  expect(Calendars.saveEvent).toHaveBeenCalledWith(
    event.title,
    expect.objectContaining({
      calendarId: '7',
      startDate: '2027-03-28T18:00:00.000Z',
      endDate: '2027-03-28T19:00:00.000Z',
      location: event.place,
    }),
  );
  expect(showToast.mock.calls[0][0]).toBe('Added to your calendar');
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('iOS saves to its default calendar', async () => {
  Platform.OS = 'ios';
  await addToCalendar({...event, endAt: '2027-03-28T21:30:00Z'});
  const [, details] = Calendars.saveEvent.mock.calls[0];
  expect(details.calendarId).toBeUndefined();
  expect(details.endDate).toBe('2027-03-28T21:30:00.000Z');
});

test.each([
  [
    'the permission call throws',
    () => Calendars.requestPermissions.mockRejectedValue(new Error('iOS 17')),
  ],
  [
    'permission is refused',
    () => Calendars.requestPermissions.mockResolvedValue('denied'),
  ],
  [
    'the phone has no calendar',
    () => Calendars.findCalendars.mockResolvedValue([]),
  ],
  [
    'saving fails',
    () => Calendars.saveEvent.mockRejectedValueOnce(new Error('full')),
  ],
])('the .ics file is offered when %s', async (_, arrange) => {
  arrange();
  await addToCalendar(event);
  expect(Linking.openURL).toHaveBeenCalledWith(event.icsUrl);
  expect(showToast).not.toHaveBeenCalled();
});
