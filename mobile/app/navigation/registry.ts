import type {MenuPlace, ScreenSpec} from './feature';
import {features} from './features';

export const screens: Record<string, ScreenSpec> = Object.assign(
  {},
  ...features.map(feature => feature.screens),
);

export function menuOf(place: MenuPlace) {
  return features
    .flatMap(feature => feature.menu ?? [])
    .filter(entry => entry.place === place)
    .sort((a, b) => a.order - b.order);
}

export function belongsToVillage({path}: ScreenSpec): boolean {
  return !path.startsWith('/');
}
