import {
  CATEGORIES,
  type CategoryId,
  OTHER_CATEGORY,
} from '@village/contract/directory/categories';
import {
  categoryFromLabel,
  tradeFromLabel,
} from '@village/contract/directory/categoryFromLabel';
import type {EntryKind} from '@village/contract/directory/entry';

import {isNafCode, nafCategory} from '../codes/nafActivities';
import {osmCategory} from '../codes/osmTags';
import {rnaTheme} from '../codes/rnaObjects';
import type {Candidate} from './candidate';
import {fitted} from './checked';
import {oneLine, type RowCells} from './RowCells';

export interface Classed {
  category: CategoryId;
  trade: string | null;
  /** False when only the name hinted at the category. */
  isStated: boolean;
}

type Subject = Pick<Candidate, 'name' | 'kind'>;

function namedBy(text: string, kind: EntryKind): CategoryId | undefined {
  const category = isNafCode(text)
    ? nafCategory(text)
    : categoryFromLabel(text, kind);
  return category &&
    CATEGORIES[category].kind === kind &&
    category !== OTHER_CATEGORY[kind]
    ? category
    : undefined;
}

/** The title narrows a theme ("Tennis club" within sport) but does not contradict it. */
export function classByRnaObject(
  row: RowCells,
  {name, kind}: Subject,
): Classed {
  const {theme, isCatchAll} = rnaTheme(row.first('category'));
  const titled =
    namedBy(name.replace(/^amicale/i, ''), kind) ?? namedBy(name, kind);
  const narrows =
    titled &&
    (isCatchAll ||
      ((theme === 'sport' || theme === 'culture') &&
        CATEGORIES[titled].group === theme));
  const category = narrows ? titled : (theme ?? titled);
  return {
    category: category ?? OTHER_CATEGORY[kind],
    trade: null,
    isStated: category !== undefined,
  };
}

/** OpenStreetMap's labels are English tags, which are never shown as a trade. */
export function classByLabels(
  row: RowCells,
  {name, kind, heading}: Subject & {heading: string},
  isOsm: boolean,
): Classed {
  const typedTrade = oneLine(row.first('trade'));
  const labels = row.all('category');
  const named = (labels.length > 0 ? labels : [typedTrade])
    .map(label => (isOsm && osmCategory(label, kind)) || namedBy(label, kind))
    .find(Boolean);
  // In our own export, an entry's category and trade are not to be improved on.
  const isExported = row.has('id') && row.has('kind') && labels.length > 0;
  const category =
    named ??
    (isExported
      ? undefined
      : (namedBy(typedTrade, kind) ??
        namedBy(name, kind) ??
        namedBy(heading, kind))) ??
    OTHER_CATEGORY[kind];

  const label = isOsm ? undefined : labels.find(text => /\p{L}{2}/u.test(text));
  const trade =
    isExported && typedTrade
      ? typedTrade
      : tradeFromLabel(typedTrade || (label ?? ''), category);
  return {
    category,
    trade: fitted(row, 'trade', trade ?? '') ?? null,
    isStated: Boolean(named ?? trade),
  };
}
