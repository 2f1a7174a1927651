import {
  LABEL_HOME,
  packRange,
  SMALLEST_TILE_SIZE,
  TILE_CELLS,
  TILE_SIZE,
  tileAddress,
  tileExtent,
  type GridRange,
  type MapLayer,
  type StoredTile,
} from '../../src/core/map';
import {squaresOf, squaresUnder, type Box, type Point} from './geometry';
import {tilesUnder, type Label} from './labels';

function clamp(value: number, most: number): number {
  return Math.min(Math.max(value, 0), most);
}

/** Packs a range as counted from a corner, with no edge past `most`. */
function packFrom({x, y}: Point, range: GridRange, most: number): number {
  return packRange({
    minX: clamp(range.minX - x, most),
    minY: clamp(range.minY - y, most),
    maxX: clamp(range.maxX - x, most),
    maxY: clamp(range.maxY - y, most),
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
      block[slot] = {paths: {}, names: [], labels: {}};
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
      const cells = packFrom(
        {x: tile.x * TILE_CELLS, y: tile.y * TILE_CELLS},
        squaresUnder(reach, TILE_SIZE / TILE_CELLS),
        TILE_CELLS - 1,
      );
      pieces[cells] = (pieces[cells] ?? '') + text;
    }
  }

  /** Every tile that a label touches draws its own part of it. */
  addLabel(zoom: number, label: Label): void {
    const across = 2 ** (zoom - this.z);
    const touched = tilesUnder(label);
    for (const tile of squaresOf(squaresUnder(touched, across))) {
      const stored = this.tileAt(tile);
      if (!stored) {
        continue;
      }
      if (!stored.names.includes(label.text)) {
        stored.names.push(label.text);
      }
      const {x, y} = this.inUnits(label, SMALLEST_TILE_SIZE * across, tile);
      const corner = {
        x: Math.floor((tile.x + x / this.extent) * across) - LABEL_HOME,
        y: Math.floor((tile.y + y / this.extent) * across) - LABEL_HOME,
      };
      ((stored.labels[zoom] ??= {})[label.kind] ??= []).push(
        stored.names.indexOf(label.text),
        x,
        y,
        label.angle,
        packFrom(corner, touched, 2 * LABEL_HOME),
      );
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
