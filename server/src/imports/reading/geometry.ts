import type {Position} from '@village/contract/villages/distance';

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A GeoJSON point, or the middle of the box around any other shape. */
export function centreOf(geometry: unknown): Position | null {
  if (!isRecord(geometry) || !Array.isArray(geometry.coordinates)) {
    return null;
  }
  const box = {
    west: Infinity,
    east: -Infinity,
    south: Infinity,
    north: -Infinity,
  };
  const pending: unknown[] = [geometry.coordinates];
  for (const item of pending) {
    if (!Array.isArray(item)) {
      continue;
    }
    if (Array.isArray(item[0])) {
      item.forEach(child => pending.push(child));
    } else {
      const [lng, lat] = [parseFloat(item[0]), parseFloat(item[1])];
      box.west = Math.min(box.west, lng);
      box.east = Math.max(box.east, lng);
      box.south = Math.min(box.south, lat);
      box.north = Math.max(box.north, lat);
    }
  }
  const lat = (box.south + box.north) / 2;
  const lng = (box.west + box.east) / 2;
  return Number.isFinite(lat + lng) ? {lat, lng} : null;
}

/** Gives a GeoJSON shape to Overpass's buildings, whose corners are points or node ids. */
export function withOutlines(elements: unknown[]): unknown[] {
  const nodes = new Map(
    elements
      .filter(isRecord)
      .filter(({type}) => type === 'node')
      .map(node => [node.id, node]),
  );
  return elements.map(element => {
    if (!isRecord(element) || element.type !== 'way') {
      return element;
    }
    const corners = element.geometry ?? element.nodes;
    const coordinates = (Array.isArray(corners) ? corners : [])
      .map(corner => nodes.get(corner) ?? corner)
      .filter(isRecord)
      .map(({lat, lon}) => [lon, lat]);
    return {...element, geometry: {coordinates}};
  });
}
