import {recogniseHeaders} from '../columns/recognise';
import {FAULTS, FileFault} from './faults';
import {centreOf, isRecord, withOutlines} from './geometry';
import {SheetReader} from './SheetReader';
import type {TableBuilder} from './TableBuilder';

/** OpenStreetMap has hundreds of tags: the commonest unknown ones can be mapped. */
const MOST_UNKNOWN_COLUMNS = 20;
const MOST_TAGS = 3000;

type Tags = Record<string, unknown>;

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(/\s+/g, ' ').slice(0, 100);
    throw new FileFault(FAULTS.badJson(cause));
  }
}

/** GeoJSON's features, or the elements of an answer from Overpass. */
function featuresOf(json: unknown): unknown[] {
  const features = isRecord(json)
    ? (json.features ?? json.elements ?? (json.properties && [json]))
    : json;
  if (!Array.isArray(features)) {
    throw new FileFault(FAULTS.noFeatures);
  }
  return features;
}

function osmIdOf({type, id}: Tags): string | undefined {
  return [id, `${type}/${id}`]
    .map(String)
    .find(text => /^(?:node|way|relation)\/\d+$/.test(text));
}

const TRADE_TAGS = ['shop', 'amenity', 'craft', 'office', 'tourism'];

/** OpenStreetMap keeps a shop that has closed, as `disused:shop` or `shop=vacant`. */
function hasShutDown(tags: Tags): boolean {
  return (
    tags.shop === 'vacant' ||
    (TRADE_TAGS.some(tag => tags[`disused:${tag}`] ?? tags[`was:${tag}`]) &&
      !TRADE_TAGS.some(tag => tags[tag]))
  );
}

function tagsOf(feature: unknown): Tags {
  if (!isRecord(feature)) {
    return {};
  }
  const properties = isRecord(feature.properties)
    ? feature.properties
    : feature;
  const point = isRecord(feature.center) ? feature.center : feature;
  const centre = centreOf(feature.geometry) ?? {lat: point.lat, lng: point.lon};
  // Overpass lists the bare corners of a building after the building.
  if (properties === feature && osmIdOf(feature) && !feature.tags) {
    return {};
  }
  const tags = isRecord(properties.tags) ? properties.tags : properties;
  return {
    kind: tags.club || tags.association ? 'association' : undefined,
    status: hasShutDown(tags) ? 'closed' : undefined,
    osm_id: osmIdOf(feature) ?? osmIdOf(properties),
    'geo:lat': centre.lat,
    'geo:lon': centre.lng,
    ...tags,
  };
}

function textOf(value: unknown): string {
  if (Array.isArray(value)) {
    return value.filter(item => typeof item !== 'object').join('; ');
  }
  return typeof value === 'object' ? '' : String(value ?? '');
}

function headersOf(features: unknown[]): string[] {
  const uses = new Map<string, number>();
  for (const feature of features) {
    for (const [tag, value] of Object.entries(tagsOf(feature))) {
      if (value !== undefined && (uses.size < MOST_TAGS || uses.has(tag))) {
        uses.set(tag, (uses.get(tag) ?? 0) + 1);
      }
    }
  }
  const tags = [...uses.keys()];
  const {columns} = recogniseHeaders(tags);
  const unknown = tags
    .filter((_, index) => !columns[index])
    .sort((a, b) => (uses.get(b) ?? 0) - (uses.get(a) ?? 0));
  const dropped = new Set(unknown.slice(MOST_UNKNOWN_COLUMNS));
  return tags.filter(tag => !dropped.has(tag));
}

export function readGeoJson(text: string, table: TableBuilder): void {
  const features = withOutlines(featuresOf(parse(text)));
  const headers = headersOf(features);
  const sheet = new SheetReader(table, '');
  sheet.start(headers);
  features.forEach((feature, index) => {
    const tags = tagsOf(feature);
    sheet.add(
      index + 1,
      headers.map(header => textOf(tags[header])),
    );
  });
}
