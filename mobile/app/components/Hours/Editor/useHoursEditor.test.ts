import {act, renderHook} from '@testing-library/react-native';
import {EMPTY_GRID} from '@village/contract/hours/grid/grid';
import {useState} from 'react';

import {useHoursEditor} from './useHoursEditor';

const MONDAY_MORNING = {
  ...EMPTY_GRID,
  week: EMPTY_GRID.week.with(0, {open: [[540, 720]], appointment: []}),
};

const edit = initial =>
  renderHook(() => {
    const [value, setValue] = useState(initial);
    return {value, ...useHoursEditor(value, setValue)};
  }).result;

test.each([
  ['selon la météo', true],
  ['Mo-Sa 09:00-19:00; PH Mo-Fr 09:00-12:00', false],
])(
  '"%s" fits no grid, stays until replaced, and can come back',
  (text, inWords) => {
    const editor = edit(text);
    expect(editor.current).toMatchObject({grid: null, inWords});
    act(() => editor.current.startGrid());
    expect(editor.current.value).toBe(text);
    act(() => editor.current.setGrid(MONDAY_MORNING));
    expect(editor.current.value).toBe('Mo 09:00-12:00');
    act(() => editor.current.restore());
    expect(editor.current).toMatchObject({value: text, grid: null});
  },
);

test('words stay words while typed, and then fill the grid', () => {
  const editor = edit(null);
  act(() => editor.current.setWords('Lundi de 9h à midi'));
  expect(editor.current.inWords).toBe(true);
  act(() => editor.current.startGrid());
  expect(editor.current.grid).toEqual(MONDAY_MORNING);
  expect(editor.current.value).toBe('Lundi de 9h à midi');
});
