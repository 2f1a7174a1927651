import RBush from 'rbush';
import {
  isInRange,
  SMALLEST_TILE_SIZE,
  type GridRange,
} from '../../../src/core/map';
import {
  boxAround,
  distance,
  squaresUnder,
  type Box,
  type Point,
} from '../geometry';
import type {Caption} from './measure';

/** A caption centred on a point, in points from the world's corner. */
export interface Label extends Caption, Point {
  /** Whole degrees clockwise. */
  angle: number;
}

/** In points: the clear room around a label, and the gap to a repeat of it. */
export interface Spacing {
  margin: number;
  repeat: number;
}

/** Points by which glyphs may stick out of a label's measured box. */
const INK_MARGIN = 2;
const CORNERS = [
  {x: -1, y: -1},
  {x: 1, y: -1},
  {x: 1, y: 1},
  {x: -1, y: 1},
];

export function cornersOf(
  {x, y, width, height, angle}: Label,
  margin: number,
): Point[] {
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  const along = width / 2 + margin;
  const across = height / 2 + margin;
  return CORNERS.map(corner => ({
    x: x + corner.x * along * cos - corner.y * across * sin,
    y: y + corner.x * along * sin + corner.y * across * cos,
  }));
}

export function tilesUnder(label: Label): GridRange {
  return squaresUnder(
    boxAround(cornersOf(label, INK_MARGIN)),
    SMALLEST_TILE_SIZE,
  );
}

function hasSideFacingAway(a: Point[], b: Point[]): boolean {
  return a.some((from, i) => {
    const to = a[(i + 1) % a.length];
    return b.every(
      ({x, y}) =>
        (to.x - from.x) * (y - from.y) < (to.y - from.y) * (x - from.x),
    );
  });
}

/** For rectangles whose corners run clockwise on screen. */
export function overlap(a: Point[], b: Point[]): boolean {
  return !hasSideFacingAway(a, b) && !hasSideFacingAway(b, a);
}

/**
 * The labels of one zoom, for the whole city at once, with its tiles at their
 * smallest. Larger tiles move the labels apart while they keep their size, so
 * labels that are clear of each other here stay clear.
 */
export class LabelBoard {
  readonly labels: Label[] = [];
  private readonly tiles: GridRange;
  private readonly taken = new RBush<Box & {corners: Point[]}>();
  private readonly byText = new Map<string, Point[]>();

  constructor(tiles: GridRange) {
    this.tiles = tiles;
  }

  /** Keeps the label if there is room for it. */
  offer(label: Label, {margin, repeat}: Spacing): void {
    const key = label.text.replace('\n', ' ');
    const centre = {x: label.x, y: label.y};
    const namesakes = this.byText.get(key) ?? [];
    if (namesakes.findLast(other => distance(centre, other) < repeat)) {
      return;
    }
    const corners = cornersOf(label, margin);
    const box = boxAround(corners);
    if (
      corners.every(({x, y}) =>
        isInRange(
          Math.floor(x / SMALLEST_TILE_SIZE),
          Math.floor(y / SMALLEST_TILE_SIZE),
          this.tiles,
        ),
      ) &&
      !this.taken.search(box).some(other => overlap(corners, other.corners))
    ) {
      this.labels.push(label);
      this.taken.insert({...box, corners});
      namesakes.push(centre);
      this.byText.set(key, namesakes);
    }
  }
}
