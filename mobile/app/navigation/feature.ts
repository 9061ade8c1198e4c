import type {Localised} from '@village/contract/language';
import type {ComponentType} from 'react';

import type {IconName} from '../ui/Icon';
import type {MenuGroup} from './menuGroups';

export type NoParams = object;

/**
 * Each screen's parameters, besides the slug. They travel in links, so they are
 * strings. A feature adds its own by declaration merging.
 */
export interface ScreenParams {}

/** The same, for the tabs that take any. */
export interface TabParams {}

export type ScreenName = keyof ScreenParams;
export type TabName = 'Home' | 'Agenda' | 'Noticeboard' | 'Directory' | 'More';

export type ScreenProps<Name extends ScreenName> = ScreenParams[Name];
export type TabProps<Name extends TabName> = Name extends keyof TabParams
  ? TabParams[Name]
  : NoParams;

/** Who may open a screen. An operator passes the publisher's guard. */
export type Guard = 'user' | 'publisher' | 'operator';

export interface ScreenSpec<Props = object> {
  /** Under `/:slug/`. With a leading slash, the screen belongs to no village. */
  path: string;
  load(): Promise<ComponentType<Props>>;
  guard?: Guard;
  /** May use the width of a large browser window. */
  wide?: boolean;
}

export type MenuPlace = 'more' | 'account' | 'console' | 'publisher';

export interface MenuEntry {
  place: MenuPlace;
  /** Rows without one come first, under no heading. */
  group?: MenuGroup;
  screen: ScreenName;
  icon: IconName;
  label: Localised;
  order: number;
  params?: Record<string, string>;
  /** The operator's queue whose length the row shows. */
  queue?: string;
  /** Any other count to show. */
  useCount?(): number;
}

/** All that a feature adds to the app's shell. */
export interface Feature {
  screens?: {[Name in ScreenName]?: ScreenSpec<ScreenProps<Name>>};
  menu?: MenuEntry[];
  /** Mounted once, outside any screen. */
  Effect?: ComponentType;
}
