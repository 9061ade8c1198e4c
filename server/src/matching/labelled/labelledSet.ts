import {readFileSync} from 'node:fs';
import {shiftDay} from '@village/contract/time/days';
import Papa from 'papaparse';
import {findMatches, type Matchable} from '../findMatches';
import {profileOf, type ReportText} from '../profile';

interface Row extends ReportText {
  /** The same on both reports of a true pair; empty when there is no counterpart. */
  pair: string;
  kind: Matchable['kind'];
  day: string;
}

export type Labelled = Row & Matchable;

/** Reads one of the model-labelled sets of invented reports. */
export function readLabelledSet(name: 'tuning' | 'heldOut'): Labelled[] {
  const text = readFileSync(`server/src/matching/labelled/${name}.csv`, 'utf8');
  const options = {header: true, delimiter: '|', skipEmptyLines: true};
  return Papa.parse<Row>(text, options).data.map((row, at) => ({
    ...row,
    id: `${name}-${at}`,
    pair: row.pair && `${name}-${row.pair}`,
    occurredOn: shiftDay('2027-03-01', Number(row.day)),
    profile: profileOf(row),
  }));
}

/** Matches each report against all the others, as if one village held them. */
export function measure(reports: Labelled[]) {
  const paired = reports.filter(({pair}) => pair);
  const single = reports.filter(({pair}) => !pair);
  const missed = paired.filter(
    one =>
      !findMatches(one, reports)
        .slice(0, 3)
        .some(({report}) => report.pair === one.pair),
  );
  const misled = single.filter(one => findMatches(one, reports).length > 0);
  return {
    missed,
    misled,
    inTopThree: 1 - missed.length / paired.length,
    falselySuggested: misled.length / single.length,
  };
}
