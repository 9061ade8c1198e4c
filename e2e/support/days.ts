import {DAY_MS} from '@village/contract/time/days';

export const instantIn = (days: number) =>
  new Date(Date.now() + days * DAY_MS).toISOString();

/** On the calendar of the test villages, which are in mainland France. */
export const dayIn = (days: number) =>
  new Date(instantIn(days)).toLocaleDateString('sv', {
    timeZone: 'Europe/Paris',
  });
