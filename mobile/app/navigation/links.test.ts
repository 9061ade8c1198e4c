import {chooseHome} from '../common/homeVillage';
import {stateAt} from './links';
import {openPath, setPathOpener} from './openPath';

jest.mock('../config', () => ({homeVillage: null, linkPrefixes: []}));

const stackAt = path =>
  stateAt(path).routes.map(({name, params, state}) =>
    [name, params?.slug, state?.routes[0].name].filter(Boolean).join(' '),
  );

test.each([
  ['/', ['Start']],
  ['/setup?token=abc', ['Start', 'Setup']],
  ['/orme/directory', ['Village orme Directory']],
  ['/orme/about', ['Village orme', 'About orme']],
])('with no home village, %s opens %j', (path, stack) => {
  chooseHome(null);
  expect(stackAt(path)).toEqual(stack);
});

test.each([
  ['/', ['Village valmoulin']],
  ['/valmoulin/agenda', ['Village valmoulin Agenda']],
  ['/valmoulin/account/sign-in', ['Village valmoulin', 'SignIn valmoulin']],
  ['/orme', ['Village valmoulin', 'Village orme Home']],
  ['/orme/about', ['Village valmoulin', 'About orme']],
  ['/orme/no/such/screen', ['Village valmoulin']],
])('with a home village, %s opens %j', (path, stack) => {
  chooseHome('valmoulin');
  expect(stackAt(path)).toEqual(stack);
});

test('a link is held until the navigator is ready, and opens once', () => {
  const opener = jest.fn();
  openPath('/orme/about');
  setPathOpener(opener);
  setPathOpener(opener);
  expect(opener.mock.calls).toEqual([['/orme/about']]);
});
