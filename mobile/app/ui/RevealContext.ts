import {createContext} from 'react';
import type {View} from 'react-native';

/** Scrolls the nearest `FormScroll` to an input. */
export const RevealContext = createContext<((input: View) => void) | null>(
  null,
);
