import type {Instant} from '@village/contract/api';
import {Platform} from 'react-native';
import Calendars from 'react-native-calendar-events';

import {tellDone} from './feedback';
import {openDocument} from './files';

export interface CalendarEvent {
  title: string;
  startAt: Instant;
  endAt: Instant | null;
  place: string;
  description: string;
  /** The same event as a file, for when the calendar cannot be written to. */
  icsUrl: string;
}

const DEFAULT_DURATION_MS = 60 * 60 * 1000;

/** iOS knows the user's default; on Android the library would take id 1, which may not exist. */
async function chooseCalendar(): Promise<{calendarId?: string} | null> {
  if (Platform.OS === 'ios') {
    return {};
  }
  const writable = (await Calendars.findCalendars()).filter(
    calendar => calendar.allowsModifications,
  );
  const chosen = writable.find(calendar => calendar.isPrimary) ?? writable[0];
  return chosen ? {calendarId: chosen.id} : null;
}

async function save(event: CalendarEvent): Promise<boolean> {
  const allowed = (await Calendars.requestPermissions()) === 'authorized';
  const calendar = allowed && (await chooseCalendar());
  if (!calendar) {
    return false;
  }
  const start = new Date(event.startAt);
  const end = new Date(event.endAt ?? start.getTime() + DEFAULT_DURATION_MS);
  await Calendars.saveEvent(event.title, {
    ...calendar,
    // The library reads UTC with milliseconds, and nothing else.
    startDate: start.toISOString(),
    endDate: end.toISOString(),
    location: event.place,
    notes: event.description,
    description: event.description,
  });
  return true;
}

export async function addToCalendar(event: CalendarEvent): Promise<void> {
  // The library's permission call predates iOS 17, where it throws.
  if (await save(event).catch(() => false)) {
    tellDone('addedToCalendar');
  } else {
    await openDocument(event.icsUrl);
  }
}
