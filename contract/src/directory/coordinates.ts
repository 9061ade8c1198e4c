import type {Position} from '../villages/distance';

const MAX_LENGTH = 2000;

const DECIMAL = String.raw`([+-]?\d{1,3}\.\d+)`;

/** Where map sites write a position in a link: the pin first, then the view. */
const LINK_FORMS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|ll|query|coordinate)=${DECIMAL}(?:,|%2C)(?:%20)?${DECIMAL}`,
  `(?:@|^geo:)${DECIMAL},${DECIMAL}`,
  `#map=\\d+/${DECIMAL}/${DECIMAL}`,
].map(form => new RegExp(form, 'i'));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const MINUTES_SECONDS = String.raw`(?:\s*(${NUMBER})\s*['’′](?:\s*(${NUMBER})\s*(?:["”″]|''))?)?`;

const angle = (letters: string) =>
  String.raw`([+-]?)(${NUMBER})(?:\s*°${MINUTES_SECONDS})?(?:\s*([${letters}]))?`;

const PAIR = new RegExp(
  String.raw`^\(?${angle('NS')}[\s,;/]+${angle('EWO')}\)?$`,
  'i',
);

const numberOf = (text = '0') => Number(text.replace(',', '.'));

function degreesOf(parts: (string | undefined)[]): number {
  const [sign, degrees, minutes, seconds, letter = ''] = parts;
  if (numberOf(minutes) >= 60 || numberOf(seconds) >= 60) {
    return NaN;
  }
  const size =
    numberOf(degrees) + numberOf(minutes) / 60 + numberOf(seconds) / 3600;
  return sign === '-' || /[SWO]/i.test(letter) ? -size : size;
}

function pairIn(text: string): number[] {
  for (const form of LINK_FORMS) {
    const match = form.exec(text);
    if (match) {
      return match.slice(1).map(Number);
    }
  }
  // "47,72" is one French number, not a position.
  const parts = /^[+-]?\d+,\d+$/.test(text) ? null : PAIR.exec(text);
  return parts ? [parts.slice(1, 6), parts.slice(6)].map(degreesOf) : [];
}

/**
 * A position as people paste it: latitude then longitude, in decimals or in
 * degrees and minutes, or a map site's link. Null when it cannot be read.
 */
export function readCoordinates(text: string): Position | null {
  const [lat = NaN, lng = NaN] =
    text.length > MAX_LENGTH ? [] : pairIn(text.trim().replace(/−/g, '-'));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : null;
}

/** To a tenth of a metre, in a form that `readCoordinates` reads back. */
export function writeCoordinates({lat, lng}: Position): string {
  return [lat, lng].map(degrees => Number(degrees.toFixed(6))).join(', ');
}
