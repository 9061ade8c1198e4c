import type {ImportOrder} from '@village/contract/imports/imports';
import {fold} from '@village/contract/text/fold';

import {placeOf, SKIPS, WARNINGS} from '../notes';
import {mapPaced} from '../pace';
import type {Candidate} from '../rows/candidate';
import {locate, type Table} from '../table';
import type {Known} from './known';
import {keyed, type Keyed, mainKey, matchRows} from './match';
import {create, skip, type Step, update} from './step';

/** "Total" is also a filling station, but one with an address or a trade. */
const FOOTER =
  /^(?:(?:sous.)?total\b|nombre\b|(?:derniere )?mise? a jour|sources? ?:|(?:export|edit|imprim|gener)ee? le|(?:generated|exported|printed) (?:on|by)|page \d|notes? ?:|n\.?b\.? ?:|\* |# |[^\p{L}\d]+$)/u;

function isFooter({name, ids, values}: Candidate): boolean {
  const {address, trade, category} = values;
  return (
    FOOTER.test(fold(name)) &&
    [address, trade ?? undefined, category, ids[0]].every(
      value => value === undefined,
    )
  );
}

/** Sets aside the rows that are no entry, and those that repeat an earlier one. */
async function sift(table: Table, candidates: Candidate[]) {
  const firsts = new Map<string, Keyed>();
  const skipped: Step[] = [];
  await mapPaced(candidates, candidate => {
    const row = keyed(candidate);
    const key = `${row.closed}${mainKey(row)}`;
    const first = firsts.get(key);
    if (row.isHeading) {
      skipped.push(skip(row, SKIPS.heading));
    } else if (!row.name || isFooter(row)) {
      skipped.push(skip(row, row.name ? SKIPS.footer : SKIPS.noName));
    } else if (first) {
      const {row: line, sheet} = locate(table, first.index);
      skipped.push(skip(row, SKIPS.repeats(placeOf(line, sheet))));
    } else {
      firsts.set(key, row);
    }
  });
  return {rows: [...firsts.values()], skipped};
}

/** What each row would do to the directory, in the file's order. */
export async function planImport(
  table: Table,
  candidates: Candidate[],
  known: Known[],
  {withContacts = false, unticked}: ImportOrder,
): Promise<Step[]> {
  const {rows, skipped} = await sift(table, candidates);
  const {entryOf, hasNamesake} = await matchRows(rows, known);
  const leftOut = new Set(unticked);

  const steps = await mapPaced(rows, row => {
    const match = entryOf.get(row);
    if (leftOut.has(row.index)) {
      return skip(row, SKIPS.unticked);
    }
    if (match) {
      return update(row, match, withContacts);
    }
    if (row.closed) {
      return skip(row, SKIPS.closed);
    }
    const step = create(row, withContacts);
    return hasNamesake(row)
      ? {...step, warnings: [...step.warnings, WARNINGS.namesake]}
      : step;
  });
  return [...steps, ...skipped].sort((a, b) => a.row.index - b.row.index);
}
