import './phoneGlobals';

import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import {Linking} from 'react-native';

import '../../index';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-task-manager', () => ({defineTask() {}}));
jest.mock('expo-background-task', () => ({async registerTaskAsync() {}}));

configure({asyncUtilTimeout: 10_000});

const [[Root]] = registerRootComponent.mock.calls;

export const linkTo = path => `https://village.example.org/valmoulin/${path}`;

/** Starts the app from its entry file, by its icon or by a link. */
export function launch(url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  render(<Root />);
}

/** Hands a link to the running app. */
export function tapLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({url}));
}

export async function press(name, role = 'button') {
  const found = await screen.findAllByRole(role, {name, disabled: false});
  await act(async () => fireEvent.press(found.at(-1)));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Text outside a `Text`, which a browser shows and a phone refuses. */
export function strayText(node = screen.toJSON()) {
  if (typeof node === 'string') {
    return [node];
  }
  const children = node.type === 'Text' ? [] : (node.children ?? node);
  return Array.isArray(children)
    ? children.flatMap(child => strayText(child))
    : [];
}

export const heading = name => screen.findByRole('heading', {name});
