import {StackActions, type NavigationAction} from '@react-navigation/native';
import {useContext, useMemo} from 'react';

import {useSlug} from '../common/useSlug';
import type {ScreenName, ScreenParams, TabName, TabProps} from './feature';
import {openPath} from './openPath';
import {PlaceContext} from './ScreenContext';
import {navigationRef, pushOnce, showHome, showTab, stackRoutes} from './stack';

type InVillage<Params> = object extends Params
  ? [params?: Params & {slug?: string}]
  : [params: Params & {slug?: string}];

/** Each move stays in the screen's village unless its params name a `slug`. */
export interface Go {
  push<Name extends ScreenName>(
    name: Name,
    ...params: InVillage<ScreenParams[Name]>
  ): void;
  replace<Name extends ScreenName>(
    name: Name,
    ...params: InVillage<ScreenParams[Name]>
  ): void;
  back(): void;
  tab<Name extends TabName>(name: Name, params?: TabProps<Name>): void;
  visit(slug: string): void;
  home(): void;
  open(path: string): void;
}

const dispatch = (action: NavigationAction) => navigationRef.dispatch(action);

export function useGo(): Go {
  const slug = useSlug();
  const {routeKey} = useContext(PlaceContext);

  return useMemo(() => {
    const withSlug = (params?: {slug?: string}) => ({
      ...params,
      slug: params?.slug ?? slug,
    });
    // Tied to this screen: a save that ends after the user left closes no other.
    const fromHere = (action: NavigationAction) =>
      dispatch({
        ...action,
        source: routeKey,
        target: navigationRef.getRootState()?.key,
      });
    return {
      push: (name, ...[params]) => dispatch(pushOnce(name, withSlug(params))),
      replace: (name, ...[params]) =>
        fromHere(StackActions.replace(name, withSlug(params))),
      back: () =>
        stackRoutes().length > 1
          ? fromHere(StackActions.pop())
          : dispatch(showHome()),
      tab: (name, params) => dispatch(showTab(slug, name, params)),
      visit: other => dispatch(showTab(other, 'Home')),
      home: () => dispatch(showHome()),
      open: openPath,
    };
  }, [slug, routeKey]);
}
