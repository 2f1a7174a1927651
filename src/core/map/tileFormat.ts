/** Raise it whenever the builder's output changes, so that packs are rebuilt. */
export const TILE_FORMAT_VERSION = 1;

export const MIN_ZOOM = 11;
export const MAX_ZOOM = 18;
/** The last zoom with tiles of its own. Deeper ones show a part of these. */
export const DETAIL_ZOOM = 15;
/** Points a side at a whole zoom. */
export const TILE_SIZE = 256;
/** Units a side of a stored tile. */
export const TILE_EXTENT = 2048;
/** Cells a side of a stored tile. At DETAIL_ZOOM each is one MAX_ZOOM tile. */
export const TILE_CELLS = 2 ** (MAX_ZOOM - DETAIL_ZOOM);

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

/** Labels are placed for this type, in points, so it is part of the format. */
export const LABEL_TYPE = {
  street: {weight: 'regular', fontSize: 10.5, letterSpacing: 0},
  water: {weight: 'regular', fontSize: 11, letterSpacing: 0.8},
  place: {weight: 'medium', fontSize: 10, letterSpacing: 1.3},
} as const;

export type LabelKind = keyof typeof LABEL_TYPE;

/** Name index, x, y, degrees clockwise, and packed cells. */
export const LABEL_FIELDS = 5;

export interface StoredTile {
  /** SVG path text, keyed by the packed cells that it touches. */
  paths: Partial<Record<MapLayer, Record<number, string>>>;
  names: string[];
  /** For each zoom that the tile serves, LABEL_FIELDS numbers a label. */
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

/** A range of a tile's cells as one number, three bits an edge. */
export function packCells({minX, minY, maxX, maxY}: GridRange): number {
  return (minX << 9) | (minY << 6) | (maxX << 3) | maxY;
}

export function cellsTouch(packed: number, range: GridRange): boolean {
  return (
    packed >> 9 <= range.maxX &&
    ((packed >> 6) & 7) <= range.maxY &&
    ((packed >> 3) & 7) >= range.minX &&
    (packed & 7) >= range.minY
  );
}
