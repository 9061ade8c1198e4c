import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {chooseHome} from '../common/homeVillage';
import {stateAt} from './links';
import {openPath, setPathOpener} from './openPath';
import {belongsToVillage, screens} from './registry';
import {tabs} from './tabs';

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

test('Android’s manifest claims every screen that a guest may be sent to', () => {
  const manifest = readFileSync(
    join(__dirname, '../../android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const sections = [...manifest.matchAll(/villagePattern}\/(\w+)\.\*/g)];
  const unclaimed = Object.values({...screens, ...tabs})
    .filter(screen => screen.path && !screen.guard && belongsToVillage(screen))
    .map(({path}) => path)
    .filter(path => !sections.some(([, section]) => path.startsWith(section)));
  expect(unclaimed).toEqual([]);
});

test('a link is held until the navigator is ready, and opens once', () => {
  const opener = jest.fn();
  openPath('/orme/about');
  setPathOpener(opener);
  setPathOpener(opener);
  expect(opener.mock.calls).toEqual([['/orme/about']]);
});
