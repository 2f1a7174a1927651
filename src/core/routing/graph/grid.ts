import type {Bounds} from '../../geo';
import type {TravelMode} from '../router';
import {PIECE_M} from './format';
import {Plane, type Point} from './plane';

/** The squares that one mode's streets are cut into, numbered row by row. */
export class Grid {
  readonly sideM: number;
  readonly cellCount: number;
  private readonly columns: number;
  private readonly rows: number;

  constructor(bounds: Bounds, mode: TravelMode) {
    const far = new Plane(bounds).toPoint({
      lat: bounds.north,
      lon: bounds.east,
    });
    this.sideM = PIECE_M[mode];
    this.columns = Math.ceil(far.x / this.sideM);
    this.rows = Math.ceil(far.y / this.sideM);
    this.cellCount = this.columns * this.rows;
  }

  cellAt({x, y}: Point): number {
    return this.slot(y, this.rows) * this.columns + this.slot(x, this.columns);
  }

  /** The cells within `reachM`, which is at most half a side, on both axes. */
  cellsNear({x, y}: Point, reachM: number): number[] {
    return [
      this.cellAt({x: x - reachM, y: y - reachM}),
      this.cellAt({x: x + reachM, y: y - reachM}),
      this.cellAt({x: x - reachM, y: y + reachM}),
      this.cellAt({x: x + reachM, y: y + reachM}),
    ].filter((cell, i, cells) => cells.indexOf(cell) === i);
  }

  private slot(metres: number, slots: number): number {
    return Math.max(0, Math.min(slots - 1, Math.floor(metres / this.sideM)));
  }
}
