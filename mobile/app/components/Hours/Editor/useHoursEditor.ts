import {
  EMPTY_GRID,
  writeGrid,
  type Grid,
} from '@village/contract/hours/grid/grid';
import {toGrid} from '@village/contract/hours/grid/toGrid';
import {useMemo, useState} from 'react';

import {useHoursText} from '../useHoursText';

/** What the person last did, which holds as long as the text is still `text`. */
interface Edit {
  text: string | null;
  /** Null while writing in words. */
  grid: Grid | null;
}

export function useHoursEditor(
  value: string | null,
  onChange: (text: string | null) => void,
) {
  const {schedule} = useHoursText(value);
  const [lastEdit, setLastEdit] = useState<Edit>();
  const [replaced, setReplaced] = useState<string | null>(null);
  const edit = lastEdit?.text === value ? lastEdit : undefined;

  const grid = useMemo(() => {
    if (edit) {
      return edit.grid;
    }
    return value === null ? EMPTY_GRID : schedule && toGrid(schedule);
  }, [edit, value, schedule]);

  const apply = (next: Edit) => {
    setLastEdit(next);
    onChange(next.text);
  };

  return {
    schedule,
    grid,
    inWords: !grid && (edit !== undefined || !schedule),
    /** The hours that a new grid takes the place of. */
    replaced,
    setGrid: (next: Grid) => apply({text: writeGrid(next), grid: next}),
    setWords: (text: string) => apply({text: text || null, grid: null}),
    startGrid: () => {
      const same = schedule && toGrid(schedule);
      setReplaced(same ? null : value);
      setLastEdit({text: value, grid: same ?? EMPTY_GRID});
    },
    restore: () => {
      setLastEdit(undefined);
      setReplaced(null);
      onChange(replaced);
    },
  };
}
