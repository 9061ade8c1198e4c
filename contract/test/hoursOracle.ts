import OpeningHours from 'opening_hours';

import {isOpenAt} from '../src/hours/openState';
import {readHours} from '../src/hours/readHours';

const SARTHE = {
  lat: '47.73',
  lon: '0.57',
  address: {country_code: 'fr', state: 'Pays de la Loire'},
};
const VILLAGE = {clock: [[0, 0]], insee: '72068'};

/**
 * The times at which we and the `opening_hours` library disagree about
 * OpenStreetMap text. The library reads a date in the process's zone, so each
 * side gets its own date for the same wall time.
 */
export function disagreements(text, times) {
  const reference = new OpeningHours(text, SARTHE);
  const entry = {schedule: readHours(text), closure: null};
  return times.filter(
    time =>
      reference.getState(new Date(time)) !==
      isOpenAt(VILLAGE, `${time}Z`)(entry),
  );
}
