import {captionReach, LABEL_TYPE, type LabelKind} from './labelFormat';
import {
  DETAIL_ZOOM,
  LABEL_FIELDS,
  LABEL_SETS,
  MAP_LAYERS,
  packedRangeTouches,
  TILE_CELLS,
  tileExtent,
  type GridRange,
  type MapLayer,
  type StoredTile,
  type TileId,
} from './tileFormat';

/** One or two lines of text, centred on a point. */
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
  /** A group shows when the tile is at least `minSize` points a side. */
  labelGroups: {kind: LabelKind; minSize: number; labels: TileLabel[]}[];
}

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
  const column = id.x % across;
  const row = id.y % across;
  const side = tileExtent(id.z) / across;
  const view = {x: column * side, y: row * side, side};
  const span = TILE_CELLS / across;
  const cells = {
    minX: Math.floor(column * span),
    minY: Math.floor(row * span),
    maxX: Math.ceil((column + 1) * span) - 1,
    maxY: Math.ceil((row + 1) * span) - 1,
  };
  return {
    z: id.z,
    view,
    paths: MAP_LAYERS.map(layer => ({
      layer,
      d: pathWithin(cells, tile.paths[layer] ?? {}),
    })).filter(({d}) => d !== ''),
    labelGroups: labelGroupsOf(tile, id.z, view),
  };
}

function pathWithin(cells: GridRange, pieces: Record<number, string>): string {
  let d = '';
  for (const packed in pieces) {
    if (packedRangeTouches(Number(packed), cells)) {
      d += pieces[packed];
    }
  }
  if (d.replace(SUBPATH, '') !== '') {
    throw new Error('A path is malformed.');
  }
  return d;
}

function labelGroupsOf(
  tile: StoredTile,
  z: number,
  view: TilePicture['view'],
): TilePicture['labelGroups'] {
  return LABEL_SETS.flatMap((set, i) => {
    if (set.zoom !== z) {
      return [];
    }
    const last = LABEL_SETS[i - 1];
    const sets = set.addsToLast && last.zoom < z ? [last, set] : [set];
    return LABEL_KINDS.map(kind => {
      const group = {kind, minSize: set.tileSize};
      const fields = sets.flatMap(({name}) => tile.labels[name]?.[kind] ?? []);
      return {
        ...group,
        labels: labelsWithin(view, group, fields, tile.captions),
      };
    });
  }).filter(({labels}) => labels.length > 0);
}

function labelsWithin(
  view: TilePicture['view'],
  {kind, minSize}: {kind: LabelKind; minSize: number},
  fields: number[],
  captions: StoredTile['captions'],
): TileLabel[] {
  const half = view.side / 2;
  const unitsPerPoint = view.side / minSize;
  const labels: TileLabel[] = [];
  for (let i = 0; i < fields.length; i += LABEL_FIELDS) {
    const [text, width] = captions[fields[i]];
    const x = fields[i + 1];
    const y = fields[i + 2];
    const angle = fields[i + 3];
    if (typeof text !== 'string' || !Number.isFinite(x + y + angle)) {
      throw new Error('A label is malformed.');
    }
    const reach = captionReach({kind, text, width}, angle);
    if (
      Math.abs(x - view.x - half) < half + reach.x * unitsPerPoint &&
      Math.abs(y - view.y - half) < half + reach.y * unitsPerPoint
    ) {
      labels.push({text, x, y, angle});
    }
  }
  return labels;
}
