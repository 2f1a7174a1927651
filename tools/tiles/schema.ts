import type {MapLayer} from '../../src/core/map';
import type {BasemapFeature} from './basemap';

/** The only layers that are read: no buildings. */
export const BASEMAP_LAYERS = [
  'earth',
  'water',
  'landuse',
  'roads',
  'places',
  'pois',
];

/** What a named point is, in the order in which labels claim room. */
export const SPOT_KINDS = [
  'borough',
  'town',
  'district',
  'island',
  'neighbourhood',
  'water',
  'park',
] as const;

export type SpotKind = (typeof SPOT_KINDS)[number];

const oneOf = (...values: string[]) => new Set<unknown>(values);

const PARKS = oneOf(
  'park',
  'cemetery',
  'garden',
  'golf_course',
  'nature_reserve',
  'recreation_ground',
  'playground',
  'zoo',
);
const OPEN_GROUNDS = oneOf(
  'park',
  'nature_reserve',
  'recreation_ground',
  'pier',
);
const NAMED_PARKS = oneOf('park', 'cemetery');
const NOT_OPEN_WATER = oneOf('swimming_pool', 'fountain', 'reef');
const WATERWAYS = oneOf('river', 'strait', 'bay', 'canal');
const FOOTPATHS = oneOf('footway', 'path', 'steps', 'track', 'bridleway');
const TOWNS = oneOf('city', 'town', 'village');
/** A city that the basemap shows from this far out is the whole map. */
const METROPOLIS_ZOOM = 5;

function roadLayer({
  kind,
  kind_detail: detail,
  is_link: isLink,
}: BasemapFeature['properties']): MapLayer | null {
  if (kind === 'highway' || kind === 'major_road') {
    if (isLink) {
      return 'street';
    }
    return kind === 'highway' ? 'highway' : 'avenue';
  }
  switch (detail) {
    case 'residential':
    case 'unclassified':
    case 'living_street':
    case 'busway':
      return 'street';
    case 'pedestrian':
    case 'service':
      return 'lane';
    case 'cycleway':
      return 'bikePath';
    case 'pier':
      return 'jetty';
    case 'runway':
      return 'runway';
    default:
      return FOOTPATHS.has(detail) ? 'path' : null;
  }
}

/** The layer that draws a feature, or null when the map leaves it out. */
export function layerOf({
  layer,
  type,
  properties,
}: BasemapFeature): MapLayer | null {
  if (layer === 'roads' && type === 'line') {
    return roadLayer(properties);
  }
  if (layer === 'water' && type === 'polygon') {
    return NOT_OPEN_WATER.has(properties.kind) ? null : 'water';
  }
  if (layer === 'landuse' && type === 'polygon') {
    if (properties.kind === 'pier') {
      return 'pier';
    }
    return PARKS.has(properties.kind) ? 'park' : null;
  }
  return null;
}

/** Outside parks, nameless footways and service roads are mostly driveways. */
export function isDrawnOnlyInParks({properties}: BasemapFeature): boolean {
  const {kind_detail: detail, name, is_bridge: isBridge} = properties;
  return (FOOTPATHS.has(detail) || detail === 'service') && !name && !isBridge;
}

export function showsItsPaths({properties}: BasemapFeature): boolean {
  return OPEN_GROUNDS.has(properties.kind);
}

export function isWaterway({layer, type, properties}: BasemapFeature): boolean {
  return layer === 'water' && type === 'line' && WATERWAYS.has(properties.kind);
}

function placeKind(properties: BasemapFeature['properties']): SpotKind | null {
  const {kind, kind_detail: detail} = properties;
  if (kind === 'macrohood') {
    return 'district';
  }
  if (kind === 'neighbourhood') {
    return detail === 'suburb' ? 'borough' : 'neighbourhood';
  }
  // Most hamlets are names from old gazetteers that nobody uses.
  if (detail === 'hamlet' && properties.wikidata) {
    return 'neighbourhood';
  }
  const isMetropolis = Number(properties.min_zoom) <= METROPOLIS_ZOOM;
  return TOWNS.has(detail) && !isMetropolis ? 'town' : null;
}

export function spotKindOf({
  layer,
  type,
  properties,
}: BasemapFeature): SpotKind | null {
  if (type !== 'point') {
    return null;
  }
  switch (layer) {
    case 'places':
      return placeKind(properties);
    case 'earth':
      return properties.kind === 'island' ? 'island' : null;
    case 'pois':
      return NAMED_PARKS.has(properties.kind) ? 'park' : null;
    default:
      return layer === 'water' ? 'water' : null;
  }
}
