import {createHash} from 'node:crypto';

import {wordsOf} from '@village/contract/text/fold';

import type {RowCells} from './RowCells';

const OSM_TYPES: Record<string, string> = {n: 'node', w: 'way', r: 'relation'};

/** "node/12", a link to it, "n12", or a bare number under an OpenStreetMap header. */
function osmIdOf(row: RowCells): string | undefined {
  const linked = [...row.all('osmId'), ...row.all('id')]
    .map(
      cell => /(?:node|way|relation)\/\d{1,20}/.exec(cell.toLowerCase())?.[0],
    )
    .find(Boolean);
  const [, letter, digits] =
    /^([nwr]?)-?(\d{1,20})$/.exec(row.first('osmId').toLowerCase()) ?? [];
  return linked ?? (letter ? `${OSM_TYPES[letter]}/${digits}` : digits);
}

/** `registerId` numbers an association that is too old to have an RNA number. */
export function idsOf(
  row: RowCells,
  rna: string | undefined,
  registerId: string | undefined,
): string[] {
  const exported = /^[\da-f]{20}$/.exec(row.first('id').toLowerCase())?.[0];
  const ids = {id: exported, osm: osmIdOf(row), rna, register: registerId};
  return Object.entries(ids).flatMap(([scheme, id]) =>
    id ? `${scheme}:${id}` : [],
  );
}

/** A name of signs alone has no words, and must not equal every other such name. */
const folded = (text: string) => wordsOf(text).join('') || text;

// Hashed, so that remembering a row does not keep a volunteer's address.
const hashed = (text: string) =>
  createHash('sha256').update(text).digest('base64url').slice(0, 20);

export const nameKey = (name: string) => `name:${hashed(folded(name))}`;

export const placeKey = (name: string, address = '') =>
  `place:${hashed(`${folded(name)}\n${folded(address)}`)}`;
