import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import {Linking} from 'react-native';

import {linkPrefixes} from '../config';
import {belongsToVillage, screens} from './registry';
import {
  baseRoute,
  pushOnce,
  showHome,
  showTab,
  START,
  TABS,
  type RouteParams,
  type StackParams,
} from './stack';
import {tabs} from './tabs';

type State = PartialState<NavigationState>;

const tabPaths = Object.entries(tabs).map(([name, {path}]) => [name, path]);
const screenPaths = Object.entries(screens).map(([name, screen]) => [
  name,
  belongsToVillage(screen) ? `:slug/${screen.path}` : screen.path.slice(1),
]);

const config = {
  screens: {
    [TABS]: {path: ':slug', screens: Object.fromEntries(tabPaths)},
    ...Object.fromEntries(screenPaths),
  },
};

const slugOf = ({params}: {params?: object}) =>
  (params as RouteParams | undefined)?.slug;

/** The screen that a path names, over the home village's tabs as a way back. */
export function stateAt(path: string): State {
  const target = getStateFromPath(path, config)?.routes.at(-1);
  if (!target || target.name === START) {
    return {routes: [baseRoute()]};
  }
  const base = baseRoute(slugOf(target));
  const isBase = target.name === TABS && slugOf(target) === slugOf(base);
  return {routes: isBase ? [target] : [base, target]};
}

/** Reaches that screen in a running app, keeping what is open beneath it. */
export function actionTo(state: State): NavigationAction {
  const target = state.routes.at(-1);
  if (!target || target.name === START) {
    return showHome();
  }
  const tab = target.state?.routes.at(-1);
  return target.name === TABS
    ? showTab(slugOf(target) ?? '', tab?.name ?? 'Home', tab?.params)
    : pushOnce(target.name, {...target.params});
}

export const linking = {
  prefixes: linkPrefixes,
  config,
  getStateFromPath: stateAt,
  getActionFromState: actionTo,
  // The default gives up after 150 ms, which loses the link on a slow phone.
  getInitialURL: () => Linking.getInitialURL(),
} as LinkingOptions<StackParams>;
