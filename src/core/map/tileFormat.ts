import type {LabelKind} from './labelFormat';

/** Raise it whenever the builder's output changes, so that packs are rebuilt. */
export const TILE_FORMAT_VERSION = 6;

export const MIN_ZOOM = 11;
export const MAX_ZOOM = 18;
/** The last zoom with tiles of its own. Deeper ones show a part of these. */
export const DETAIL_ZOOM = 15;
/** Points a side at a whole zoom. */
export const TILE_SIZE = 256;
/** A tile also serves the half zoom below its own. */
export const SMALLEST_TILE_SIZE = 181;
/** Cells a side of a stored tile. A deeper tile takes only its cells' paths. */
export const TILE_CELLS = 4;

/** Units a side of a stored tile. The last zoom is magnified, so it has more. */
export function tileExtent(z: number): number {
  return z < DETAIL_ZOOM ? 512 : 2048;
}

export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** Columns and rows, both ends included. */
export interface GridRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface TileIndex {
  /** The stored tiles of each zoom from MIN_ZOOM to DETAIL_ZOOM. */
  ranges: Record<number, GridRange>;
}

/** In drawing order. Park outlines reach into rivers, so water covers them. */
export const MAP_LAYERS = [
  'park',
  'water',
  'pier',
  'jetty',
  'runway',
  'path',
  'lane',
  'street',
  'avenue',
  'highway',
  'bikePath',
] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

/** Labels that are spaced for tiles of one size, and show from that size up. */
export interface LabelSet {
  name: string;
  zoom: number;
  tileSize: number;
  /** Its labels fill the gaps of the set before, which shows with it. */
  addsToLast: boolean;
}

const plainSet = (zoom: number): LabelSet => ({
  name: `${zoom}`,
  zoom,
  tileSize: SMALLEST_TILE_SIZE,
  addsToLast: false,
});

/** At the zooms where names compete for room, larger tiles show more of them. */
const roomySet = (zoom: number): LabelSet => ({
  name: `${zoom}+`,
  zoom,
  tileSize: 290,
  addsToLast: true,
});

export const LABEL_SETS: readonly LabelSet[] = [
  ...[11, 12, 13].map(plainSet),
  ...[14, 15].flatMap(zoom => [plainSet(zoom), roomySet(zoom)]),
  ...[16, 17].map(plainSet),
  {...plainSet(18), addsToLast: true},
];

/** A caption's index, x, y, and degrees clockwise. */
export const LABEL_FIELDS = 4;

export interface StoredTile {
  /** SVG path text, keyed by the packed range of cells that it touches. */
  paths: Partial<Record<MapLayer, Record<number, string>>>;
  captions: [text: string, width: number][];
  /** By label set and kind, LABEL_FIELDS numbers a label. */
  labels: Record<string, Partial<Record<LabelKind, number[]>>>;
}

/** A file holds a block of two by two tiles, as an array of four. */
export function tileAddress({z, x, y}: TileId): {file: string; slot: number} {
  return {file: `${z}-${x >> 1}-${y >> 1}`, slot: (y & 1) * 2 + (x & 1)};
}

export function isInRange(x: number, y: number, range: GridRange): boolean {
  return (
    x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY
  );
}

/** A range within 0 to 7 as one number, three bits an edge. */
export function packRange({minX, minY, maxX, maxY}: GridRange): number {
  return (minX << 9) | (minY << 6) | (maxX << 3) | maxY;
}

export function packedRangeTouches(packed: number, range: GridRange): boolean {
  return (
    packed >> 9 <= range.maxX &&
    ((packed >> 6) & 7) <= range.maxY &&
    ((packed >> 3) & 7) >= range.minX &&
    (packed & 7) >= range.minY
  );
}
