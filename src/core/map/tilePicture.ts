import {
  cellsTouch,
  DETAIL_ZOOM,
  LABEL_FIELDS,
  LABEL_TYPE,
  MAP_LAYERS,
  TILE_CELLS,
  TILE_EXTENT,
  type GridRange,
  type LabelKind,
  type MapLayer,
  type StoredTile,
  type TileId,
} from './tileFormat';

/** One line of text, centred on its point. */
export interface TileLabel {
  text: string;
  x: number;
  y: number;
  /** Degrees clockwise, from -90 to 90. */
  angle: number;
}

/** What one tile shows. Coordinates are in the units of the stored tile. */
export interface TilePicture {
  z: number;
  /** The square of the stored tile that fills the picture. */
  view: {x: number; y: number; side: number};
  paths: {layer: MapLayer; d: string}[];
  labelGroups: {kind: LabelKind; labels: TileLabel[]}[];
}

const CELL_UNITS = TILE_EXTENT / TILE_CELLS;
const LABEL_KINDS = Object.keys(LABEL_TYPE) as LabelKind[];
// Android's path parser throws on the UI thread, where nothing can catch it.
const SUBPATH = /M-?\d+[ -]\d+l-?\d+[ -]\d+(?:[ -]\d+[ -]\d+)*z?/g;

export function storedTileOf({z, x, y}: TileId): TileId {
  const depth = Math.max(0, z - DETAIL_ZOOM);
  return {z: z - depth, x: x >> depth, y: y >> depth};
}

/** Keeps only what touches tile `id`. Throws if the stored tile is damaged. */
export function cutPicture(id: TileId, tile: StoredTile): TilePicture {
  const across = 2 ** (id.z - storedTileOf(id).z);
  const span = TILE_CELLS / across;
  const minX = (id.x % across) * span;
  const minY = (id.y % across) * span;
  const cells = {minX, minY, maxX: minX + span - 1, maxY: minY + span - 1};
  return {
    z: id.z,
    view: {x: minX * CELL_UNITS, y: minY * CELL_UNITS, side: span * CELL_UNITS},
    paths: MAP_LAYERS.map(layer => ({
      layer,
      d: pathWithin(cells, tile.paths[layer] ?? {}),
    })).filter(({d}) => d !== ''),
    labelGroups: LABEL_KINDS.map(kind => ({
      kind,
      labels: labelsWithin(cells, tile.labels[id.z]?.[kind] ?? [], tile.names),
    })).filter(({labels}) => labels.length > 0),
  };
}

function pathWithin(cells: GridRange, pieces: Record<number, string>): string {
  let d = '';
  for (const packed in pieces) {
    if (cellsTouch(Number(packed), cells)) {
      d += pieces[packed];
    }
  }
  if (d.replace(SUBPATH, '') !== '') {
    throw new Error('A path is malformed.');
  }
  return d;
}

function labelsWithin(
  cells: GridRange,
  fields: number[],
  names: string[],
): TileLabel[] {
  const labels: TileLabel[] = [];
  for (let i = 0; i < fields.length; i += LABEL_FIELDS) {
    if (cellsTouch(fields[i + LABEL_FIELDS - 1], cells)) {
      const [name, x, y, angle] = fields.slice(i, i + LABEL_FIELDS);
      const text = names[name];
      if (typeof text !== 'string' || ![x, y, angle].every(Number.isFinite)) {
        throw new Error('A label is malformed.');
      }
      labels.push({text, x, y, angle});
    }
  }
  return labels;
}
