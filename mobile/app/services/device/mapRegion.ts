import type {Position} from '@village/contract/villages/distance';

/** About 500 m: a few streets around a lone pin. */
const SMALLEST_SPAN = 0.005;
const MARGIN = 1.4;

function axis(values: number[]) {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  return {
    middle: (low + high) / 2,
    span: Math.max(SMALLEST_SPAN, (high - low) * MARGIN),
  };
}

/** The view that shows every position, of which there is at least one. */
export function regionAround(positions: Position[]) {
  const lat = axis(positions.map(position => position.lat));
  const lng = axis(positions.map(position => position.lng));
  return {
    latitude: lat.middle,
    longitude: lng.middle,
    // iOS throws on a span that is larger than the globe.
    latitudeDelta: Math.min(180, lat.span),
    longitudeDelta: Math.min(360, lng.span),
  };
}
