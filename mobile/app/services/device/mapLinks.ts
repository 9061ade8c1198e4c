export interface Place {
  label: string;
  address?: string | null;
  lat?: number | null;
  lng?: number | null;
}

function coordinates({lat, lng}: Place): string | null {
  return typeof lat === 'number' && typeof lng === 'number'
    ? `${lat},${lng}`
    : null;
}

/** Brackets too: in a `geo:` link they delimit the pin's label. */
function encode(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

const searchText = (place: Place) => encode(place.address || place.label);

export function geoLink(place: Place): string {
  const at = coordinates(place);
  return at
    ? `geo:${at}?q=${at}(${encode(place.label)})`
    : `geo:0,0?q=${searchText(place)}`;
}

export function appleMapsLink(place: Place): string {
  const at = coordinates(place);
  return at
    ? `maps:?ll=${at}&q=${encode(place.label)}`
    : `maps:?q=${searchText(place)}`;
}

/** What to paste into any map. */
export function placeText(place: Place): string {
  return place.address || (coordinates(place) ?? place.label);
}
