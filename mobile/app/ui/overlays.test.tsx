import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {confirm} from './confirmations';
import {MenuSheet} from './MenuSheet';
import {hideToast, showToast} from './showToast';
import {ThemeProvider} from './ThemeProvider';

const app = (visible, items = []) => (
  <ThemeProvider>
    <MenuSheet
      title="Menu"
      visible={visible}
      items={items}
      onClose={() => {}}
    />
  </ThemeProvider>
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(async () => hideToast()));

test('on iOS a menu item runs once its sheet has left', () => {
  const onPress = jest.fn();
  render(app(true, [{label: 'Camera', onPress}]));
  fireEvent.press(screen.getByRole('button', {name: 'Camera'}));
  expect(onPress).not.toHaveBeenCalled();
  act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a question outlives the sheet that it was asked in', async () => {
  render(app(true));
  let answer;
  act(() => {
    answer = confirm({title: 'Delete?', confirmLabel: 'Delete'});
  });
  screen.rerender(app(false));
  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));
  await expect(answer).resolves.toBe(true);
});

test('a toast and its action outlive the sheet that they appeared in', () => {
  const onPress = jest.fn();
  render(app(true));
  act(() => showToast('No reply', {action: {label: 'Retry', onPress}}));
  screen.rerender(app(false));
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('No reply')).toBeNull();
});
