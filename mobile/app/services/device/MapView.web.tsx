import type * as Phone from './MapView';

/** A browser has no map, which would need a tile server. */
export const MapView: typeof Phone.MapView = () => null;
