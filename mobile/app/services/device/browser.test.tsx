import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {showToast} from '../../ui/showToast';
import {openWebPage} from './browser';
import {BrowserHost} from './BrowserHost';

jest.mock('../../ui/showToast');

const SITE = 'https://boulangerie.example.org/pains';

function open(url) {
  render(<BrowserHost />);
  act(() => openWebPage(url));
  return screen.UNSAFE_queryByType('WebView');
}

test('a site opens under its host’s name, and closes', () => {
  expect(open(SITE).props.source).toEqual({uri: SITE});
  expect(screen.getByText('boulangerie.example.org')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  expect(screen.toJSON()).toBeNull();
});

test('the page reached is the one handed to the system’s browser', () => {
  const url = 'https://moulin.example.org/';
  fireEvent(open(SITE), 'navigationStateChange', {url, canGoBack: true});
  fireEvent.press(screen.getByRole('button', {name: 'Open in the browser'}));
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test.each([
  'file:///notes.txt',
  'data:text/html,hello',
  'https://',
  'https://[',
  'boulangerie',
])('%s is not opened', url => {
  expect(open(url)).toBeNull();
  expect(showToast.mock.calls[0][0]).toMatch(/not the address of a website/);
});

test('a page may start a call, but launches no other app', () => {
  const mayLoad = open(SITE).props.onShouldStartLoadWithRequest;
  expect(mayLoad({url: 'http://example.org/'})).toBe(true);
  expect(mayLoad({url: 'intent://scan'})).toBe(false);
  expect(mayLoad({url: 'tel:0261910001'})).toBe(false);
  expect(Linking.openURL.mock.calls).toEqual([['tel:0261910001']]);
});
