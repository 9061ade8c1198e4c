import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';

import {homeSlug} from '../common/homeVillage';

export type RouteParams = {slug?: string; [name: string]: unknown};
export type StackParams = Record<string, RouteParams | undefined>;

interface StackRoute {
  name: string;
  params?: RouteParams;
}

/** The stack's screen that holds a village's five tabs. */
export const TABS = 'Village';
/** Where the app opens when it has no home village yet. */
export const START = 'Start';

export const navigationRef = createNavigationContainerRef<StackParams>();

export function stackRoutes(): StackRoute[] {
  const state = navigationRef.isReady() && navigationRef.getRootState();
  return state ? (state.routes as StackRoute[]) : [];
}

/** The village of the topmost screen that has one. */
export function slugOnTop(): string | null {
  const slugs = stackRoutes().flatMap(({params}) => params?.slug ?? []);
  return slugs.pop() ?? homeSlug();
}

/** The bottom of the stack: home, or else the tabs of the given village. */
export function baseRoute(otherwise?: string) {
  const slug = homeSlug() ?? otherwise;
  return slug ? {name: TABS, params: {slug}} : {name: START};
}

/** Goes back to a village's tabs when they are in the stack, else adds them. */
export function showTab(slug: string, tab: string, params?: object) {
  return CommonActions.navigate(TABS, {slug, screen: tab, params}, {pop: true});
}

export function showHome(): NavigationAction {
  const home = homeSlug();
  const [bottom] = stackRoutes();
  return home && bottom?.name === TABS && bottom.params?.slug === home
    ? showTab(home, 'Home')
    : CommonActions.reset({routes: [baseRoute()]});
}

/** Adds a screen unless it is already on top, as after a double tap. */
export function pushOnce(name: string, params: RouteParams = {}) {
  const top = stackRoutes().at(-1);
  const isThere =
    top?.name === name &&
    Object.keys({...top.params, ...params}).every(
      key => top.params?.[key] === params[key],
    );
  return isThere
    ? CommonActions.navigate(name, params)
    : StackActions.push(name, params);
}
