import type {Layout} from '../table';
import {headerKey} from './headerKey';
import {HEADER_PATTERNS, type HeaderField} from './headerPatterns';

export interface Recognised {
  field: HeaderField;
  rank: number;
}

const matchersOf = (layout: Layout) =>
  Object.entries(HEADER_PATTERNS[layout]).flatMap(([field, patterns]) =>
    patterns.map((pattern, rank) => ({
      field: field as HeaderField,
      rank,
      pattern: new RegExp(`^(?:${pattern})$`),
    })),
  );

const MATCHERS = {
  list: matchersOf('list'),
  rna: matchersOf('rna'),
  sirene: matchersOf('sirene'),
};

/** Words that head a name in a list, but are tags that give a type in OpenStreetMap. */
const OSM_TYPE_TAGS = ['shop', 'club', 'association'];

function layoutOf(keys: string[]): Layout {
  const namedBy = (layout: Layout) =>
    new Set(keys.map(key => recognise(key, layout)?.field));
  const rna = namedBy('rna');
  if (rna.has('name') && rna.has('rna') && rna.has('category')) {
    return 'rna';
  }
  return keys.some(key => key.endsWith('unitelegale')) ||
    namedBy('sirene').has('name')
    ? 'sirene'
    : 'list';
}

function recognise(key: string, layout: Layout): Recognised | null {
  const found = MATCHERS[layout].find(({pattern}) => pattern.test(key));
  return found ? {field: found.field, rank: found.rank} : null;
}

/** What a header means beside the others of its row. */
function inContext(
  key: string,
  keys: string[],
  alone: (Recognised | null)[],
): Recognised | null | undefined {
  const has = (field: HeaderField) =>
    alone.some(found => found?.field === field);
  if (OSM_TYPE_TAGS.includes(key) && keys.includes('name')) {
    return {field: 'category', rank: 0};
  }
  if (key === 'nom' && has('firstName')) {
    return {field: 'lastName', rank: 0};
  }
  // A lone "N°" numbers the rows unless the street comes next.
  if (/^(?:n|no|num|numero|number)$/.test(key)) {
    const next = alone[keys.indexOf(key) + 1]?.field ?? '';
    const isStreet = ['address', 'streetType', 'streetNumber'].includes(next);
    return isStreet ? undefined : null;
  }
  return undefined;
}

export function recogniseHeaders(headers: string[]): {
  layout: Layout;
  columns: (Recognised | null)[];
} {
  const keys = headers.map(headerKey);
  const layout = layoutOf(keys);
  const alone = keys.map((key, index) => {
    const found = recognise(key, layout);
    // "Tél. 1" is read before "Tél. 2", wherever it stands.
    const ordinal = Number(/\d/.exec(headers[index] ?? '') ?? 0) / 10;
    return found && {...found, rank: found.rank + ordinal};
  });
  if (layout !== 'list') {
    return {layout, columns: alone};
  }
  const columns = keys.map((key, index) => {
    const meaning = inContext(key, keys, alone);
    return meaning === undefined ? (alone[index] ?? null) : meaning;
  });
  return {layout, columns};
}
