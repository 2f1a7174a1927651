import {
  packRange,
  TILE_CELLS,
  TILE_SIZE,
  tileAddress,
  tileExtent,
  type GridRange,
  type LabelSet,
  type MapLayer,
  type StoredTile,
} from '../../src/core/map';
import {squaresOf, squaresUnder, type Box, type Point} from './geometry';
import {tilesUnder, type Label} from './labels';

/** Counts a column or row of the world's cells from a tile's edge. */
function cellWithin(tile: number, cell: number): number {
  return Math.min(Math.max(cell - tile * TILE_CELLS, 0), TILE_CELLS - 1);
}

function cellsUnder(reach: Box, {x, y}: Point): number {
  const cells = squaresUnder(reach, TILE_SIZE / TILE_CELLS);
  return packRange({
    minX: cellWithin(x, cells.minX),
    minY: cellWithin(y, cells.minY),
    maxX: cellWithin(x, cells.maxX),
    maxY: cellWithin(y, cells.maxY),
  });
}

/** Empty when all the points are the same. */
function pathText(points: Point[], isRing: boolean): string {
  const steps = points
    .slice(1, isRing ? -1 : undefined)
    .map(({x, y}, i) => `${x - points[i].x} ${y - points[i].y}`)
    .filter(step => step !== '0 0');
  const text = `M${points[0].x} ${points[0].y}l${steps.join(' ')}${isRing ? 'z' : ''}`;
  return steps.length > 0 ? text.replaceAll(' -', '-') : '';
}

/** The stored tiles of one zoom, as they are filled. */
export class TileSheet {
  readonly z: number;
  readonly files = new Map<string, StoredTile[]>();
  private readonly extent: number;

  constructor(z: number, range: GridRange) {
    this.z = z;
    this.extent = tileExtent(z);
    for (const tile of squaresOf(range)) {
      const {file, slot} = tileAddress({z, ...tile});
      const block = this.files.get(file) ?? [];
      block[slot] = {paths: {}, captions: [], labels: {}};
      this.files.set(file, block);
    }
  }

  /** In points from the world's corner. `reach` is all that it may cover. */
  addPath(
    tile: Point,
    layer: MapLayer,
    {points, isRing}: {points: Point[]; isRing: boolean},
    reach: Box,
  ): void {
    const stored = this.tileAt(tile);
    const text = pathText(
      points.map(point => this.inUnits(point, TILE_SIZE, tile)),
      isRing,
    );
    if (stored && text) {
      const pieces = (stored.paths[layer] ??= {});
      const cells = cellsUnder(reach, tile);
      pieces[cells] = (pieces[cells] ?? '') + text;
    }
  }

  /** Every tile that a label touches draws its own part of it. */
  addLabel({name, zoom}: LabelSet, label: Label): void {
    const across = 2 ** (zoom - this.z);
    const {kind, text, width, angle} = label;
    for (const tile of squaresOf(squaresUnder(tilesUnder(label), across))) {
      const stored = this.tileAt(tile);
      if (!stored) {
        continue;
      }
      const {captions} = stored;
      const known = captions.findIndex(
        other => other[0] === text && other[1] === width,
      );
      const caption = known >= 0 ? known : captions.push([text, width]) - 1;
      const {x, y} = this.inUnits(label, label.tileSize * across, tile);
      ((stored.labels[name] ??= {})[kind] ??= []).push(caption, x, y, angle);
    }
  }

  private inUnits({x, y}: Point, pointsAcrossTile: number, tile: Point): Point {
    return {
      x: Math.round((x / pointsAcrossTile - tile.x) * this.extent),
      y: Math.round((y / pointsAcrossTile - tile.y) * this.extent),
    };
  }

  private tileAt({x, y}: Point): StoredTile | undefined {
    const {file, slot} = tileAddress({z: this.z, x, y});
    return this.files.get(file)?.[slot];
  }
}
