import {createContext, type ReactNode} from 'react';

interface Defaults {
  onBack?: () => void;
  banner?: ReactNode;
  wide?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  hasTabBar?: boolean;
}

/** What the navigator knows of a screen, so that each one need not pass it on. */
export const ScreenDefaults = createContext<Defaults>({});
