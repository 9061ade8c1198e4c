import type {Village} from '@village/contract/villages/village';
import {createContext} from 'react';

/** Where a component is: its village and its route in the stack. */
export const PlaceContext = createContext<{slug?: string; routeKey?: string}>(
  {},
);

export const VillageContext = createContext<Village | null>(null);

/** Tells the offline banner the date of some data on show; returns the undo. */
export const SavedAtContext = createContext<
  ((savedAt: number) => () => void) | null
>(null);

/** The key of the stack's first route, the only one with no way back. */
export const BottomRouteContext = createContext<string | undefined>(undefined);
