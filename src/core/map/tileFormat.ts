import type {LabelKind} from './labelFormat';

/** Raise it whenever the builder's output changes, so that packs are rebuilt. */
export const TILE_FORMAT_VERSION = 4;

export const MIN_ZOOM = 11;
export const MAX_ZOOM = 18;
/** The last zoom with tiles of its own. Deeper ones show a part of these. */
export const DETAIL_ZOOM = 15;
/** Points a side at a whole zoom. */
export const TILE_SIZE = 256;
/** A tile also serves the half zoom below its own. Labels are spaced for that. */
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

/** A caption's index, x, y, and degrees clockwise. */
export const LABEL_FIELDS = 4;

export interface StoredTile {
  /** SVG path text, keyed by the packed range of cells that it touches. */
  paths: Partial<Record<MapLayer, Record<number, string>>>;
  captions: [text: string, width: number][];
  /**
   * For each zoom that the tile serves, LABEL_FIELDS numbers a label. MAX_ZOOM
   * lists only what it adds to the zoom before, which halves the longest list.
   */
  labels: Record<number, Partial<Record<LabelKind, number[]>>>;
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
