import {distanceKm, type Position} from '@village/contract/villages/distance';

import {WARNINGS} from '../notes';
import {centreOf} from '../reading/geometry';
import type {RowCells} from './RowCells';

const NEAR_KM = 150;

/** "47,75", "−1.64", "1.64-", "1,64° O", "4.775E+01". */
function degreesIn(cell: string): number {
  const [, before, digits, after] =
    /^([-−–(+]?)\s*(\d*[.,]?\d+(?:e[-+]?\d+)?)\s*°?\s*([-)nsewo]?)$/i.exec(
      cell,
    ) ?? [];
  const isNegative = /[-−–(swo]/i.test(`${before}${after}`);
  return Number(digits?.replace(',', '.')) * (isNegative ? -1 : 1);
}

function geometryIn(cell: string): Position | null {
  try {
    return centreOf(JSON.parse(cell.replaceAll("'", '"')));
  } catch {
    return null;
  }
}

/** GeoJSON and WKT put the longitude first; people and map apps, the latitude. */
function pairIn(cell: string): Position | null {
  if (cell.startsWith('{')) {
    return geometryIn(cell);
  }
  const [first, second, ...more] = (
    cell.match(/[-−]?\d{1,3}[.,]\d+(?:\s?°?\s?[nsewo]\b)?/gi) ?? []
  ).map(degreesIn);
  if (first === undefined || second === undefined || more.length > 0) {
    return null;
  }
  return /point/i.test(cell)
    ? {lat: second, lng: first}
    : {lat: first, lng: second};
}

/** Latitude and longitude are swapped back when only that lands near the village. */
export function readPosition(
  row: RowCells,
  village: Position,
): Position | undefined {
  const [lat, lng, pair] = [
    row.first('lat'),
    row.first('lng'),
    row.first('position'),
  ];
  const split = lat || lng;
  if (!split && !pair) {
    return undefined;
  }
  const given = split
    ? {lat: degreesIn(lat), lng: degreesIn(lng)}
    : pairIn(pair);
  if (!given || !(Math.abs(given.lat) <= 90 && Math.abs(given.lng) <= 180)) {
    return row.warn(WARNINGS.position(split ? `${lat} ; ${lng}` : pair));
  }
  if (given.lat === 0 && given.lng === 0) {
    return undefined;
  }
  const swapped = {lat: given.lng, lng: given.lat};
  const isNear = (place: Position) => distanceKm(village, place) < NEAR_KM;
  return isNear(swapped) && !isNear(given) ? swapped : given;
}
