import {BASEMAP_EXTENT} from './basemap';
import {
  between,
  boxAround,
  crossingsAt,
  distance,
  scaled,
  type Point,
} from './geometry';
import type {Scene} from './scene';

export const COVER = {land: 0, park: 1, water: 2} as const;

/** Basemap units a cell: about 30 m at zoom 14. */
const CELL_UNITS = 64;
/** About 4 km². */
const LARGEST_ISLAND_CELLS = 5000;

/** A coarse raster of what covers the ground of a scene. */
export class Ground {
  readonly cellsAcrossWorld: number;
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
  readonly cover: Uint8Array;

  constructor({z, range, areas}: Scene) {
    const cellsAcrossTile = BASEMAP_EXTENT / CELL_UNITS;
    this.cellsAcrossWorld = cellsAcrossTile * 2 ** z;
    this.left = range.minX * cellsAcrossTile;
    this.top = range.minY * cellsAcrossTile;
    this.width = (range.maxX + 1) * cellsAcrossTile - this.left;
    this.height = (range.maxY + 1) * cellsAcrossTile - this.top;
    this.cover = new Uint8Array(this.width * this.height);
    for (const kind of ['park', 'water'] as const) {
      for (const {rings} of areas.filter(({layer}) => layer === kind)) {
        const outlines = rings.map(ring =>
          ring.map(point => scaled(point, 1 / CELL_UNITS)),
        );
        this.fill(outlines, COVER[kind]);
        outlines.forEach(outline => this.trace(outline, COVER[kind]));
      }
    }
  }

  /** The cell under a point of a world that is `side` across, or -1. */
  cellUnder(point: Point, side: number): number {
    return this.cellAt(scaled(point, this.cellsAcrossWorld / side));
  }

  neighboursOf(cell: number): number[] {
    const column = cell % this.width;
    return [
      column > 0 ? cell - 1 : -1,
      column < this.width - 1 ? cell + 1 : -1,
      cell - this.width,
      cell + this.width,
    ].filter(next => next >= 0 && next < this.cover.length);
  }

  cellsApart(a: number, b: number): number {
    return distance(this.placeOf(a), this.placeOf(b));
  }

  /** Null when the land is too large to go by one name, as Manhattan is. */
  smallIslandAround(start: number): Set<number> | null {
    const island = new Set([start]);
    for (const cell of island) {
      if (island.size > LARGEST_ISLAND_CELLS) {
        return null;
      }
      this.neighboursOf(cell)
        .filter(next => this.cover[next] !== COVER.water)
        .forEach(next => island.add(next));
    }
    return island;
  }

  private placeOf(cell: number): Point {
    return {x: cell % this.width, y: Math.floor(cell / this.width)};
  }

  private cellAt({x, y}: Point): number {
    const column = Math.floor(x) - this.left;
    const row = Math.floor(y) - this.top;
    const isOnRaster =
      column >= 0 && column < this.width && row >= 0 && row < this.height;
    return isOnRaster ? row * this.width + column : -1;
  }

  private fill(rings: Point[][], cover: number): void {
    const {minY, maxY} = boxAround(rings.flat());
    for (let y = Math.floor(minY) + 0.5; y < maxY; y++) {
      const crossings = crossingsAt(y, rings);
      for (let i = 0; i < crossings.length; i += 2) {
        for (
          let x = Math.round(crossings[i]) + 0.5;
          x < crossings[i + 1];
          x++
        ) {
          this.cover[this.cellAt({x, y})] = cover;
        }
      }
    }
  }

  /** Keeps a creek that is narrower than a cell unbroken. */
  private trace(ring: Point[], cover: number): void {
    for (let i = 1; i < ring.length; i++) {
      const steps = Math.ceil(distance(ring[i - 1], ring[i]));
      for (let step = 0; step < steps; step++) {
        this.cover[this.cellAt(between(ring[i - 1], ring[i], step / steps))] =
          cover;
      }
    }
  }
}
