import type {Day} from '../api';
import {shiftDay} from '../time/days';

interface Holidays {
  /** As `MMDD`. */
  fixed: number[];
  afterEaster: number[];
}

const NATIONAL: Holidays = {
  fixed: [101, 501, 508, 714, 815, 1101, 1111, 1225],
  afterEaster: [1, 39, 50],
};

const ALSACE_MOSELLE: Holidays = {fixed: [1226], afterEaster: [-2]};

const abolitionOfSlavery = (date: number): Holidays => ({
  fixed: [date],
  afterEaster: [],
});

/** Code du travail, articles L3134-13 and L3422-2, by department. */
const LOCAL: Record<string, Holidays> = {
  57: ALSACE_MOSELLE,
  67: ALSACE_MOSELLE,
  68: ALSACE_MOSELLE,
  971: abolitionOfSlavery(527),
  972: abolitionOfSlavery(522),
  973: abolitionOfSlavery(610),
  974: abolitionOfSlavery(1220),
  976: abolitionOfSlavery(427),
  977: abolitionOfSlavery(1009),
  978: abolitionOfSlavery(528),
};

/** Oudin's form of the Gregorian computus. */
export function easterSunday(year: number): Day {
  const golden = year % 19;
  const century = Math.floor(year / 100);
  const leapCenturies = Math.floor(century / 4);
  const lunarDrift = Math.floor((8 * century + 13) / 25);
  const epact = (century - leapCenturies - lunarDrift + 19 * golden + 15) % 30;
  const fullMoon =
    epact === 29 || (epact === 28 && golden > 10) ? epact - 1 : epact;
  const weekday =
    (year + Math.floor(year / 4) + fullMoon + 2 - century + leapCenturies) % 7;
  return shiftDay(`${year}-03-28`, fullMoon - weekday);
}

export function isPublicHoliday(
  insee: string,
  monthDay: number,
  afterEaster: number,
): boolean {
  const local = LOCAL[insee.slice(0, insee.startsWith('97') ? 3 : 2)];
  return [NATIONAL, local].some(
    holidays =>
      holidays?.fixed.includes(monthDay) ||
      holidays?.afterEaster.includes(afterEaster),
  );
}
