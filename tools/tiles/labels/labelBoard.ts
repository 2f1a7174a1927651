import RBush from 'rbush';
import {
  captionHeight,
  captionReach,
  isInRange,
  type Caption,
  type GridRange,
} from '../../../src/core/map';
import {
  boxAround,
  distance,
  squaresUnder,
  type Box,
  type Point,
} from '../geometry';

/** A caption centred on a point, in points from the world's corner. */
export interface Label extends Caption, Point {
  /** Whole degrees clockwise. */
  angle: number;
  /** Points a side of the tiles that it was placed on. */
  tileSize: number;
}

/** In points: the clear room around a label, and the gap to a repeat of it. */
export interface Spacing {
  margin: number;
  repeat: number;
}

const CORNERS = [
  {x: -1, y: -1},
  {x: 1, y: -1},
  {x: 1, y: 1},
  {x: -1, y: 1},
];

export function cornersOf(label: Label, margin: number): Point[] {
  const {x, y, width, angle} = label;
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  const along = width / 2 + margin;
  const across = captionHeight(label) / 2 + margin;
  return CORNERS.map(corner => ({
    x: x + corner.x * along * cos - corner.y * across * sin,
    y: y + corner.x * along * sin + corner.y * across * cos,
  }));
}

export function tilesUnder(label: Label): GridRange {
  const {x, y} = label;
  const reach = captionReach(label, label.angle);
  return squaresUnder(
    {
      minX: x - reach.x,
      minY: y - reach.y,
      maxX: x + reach.x,
      maxY: y + reach.y,
    },
    label.tileSize,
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
function overlap(a: Point[], b: Point[]): boolean {
  return !hasSideFacingAway(a, b) && !hasSideFacingAway(b, a);
}

function nameOf({text}: Label): string {
  return text.replace('\n', ' ');
}

/**
 * The labels of one set, for the whole city at once. Larger tiles move labels
 * apart while they keep their size, so those that are clear here stay clear.
 */
export class LabelBoard {
  readonly labels: Label[] = [];
  private readonly tiles: GridRange;
  private readonly taken = new RBush<Box & {corners: Point[]}>();
  private readonly byName = new Map<string, Point[]>();

  constructor(tiles: GridRange) {
    this.tiles = tiles;
  }

  /** Takes the label's room, whether or not it is free. */
  reserve(label: Label, {margin}: Spacing): void {
    const corners = cornersOf(label, margin);
    this.taken.insert({...boxAround(corners), corners});
    const namesakes = this.byName.get(nameOf(label)) ?? [];
    namesakes.push({x: label.x, y: label.y});
    this.byName.set(nameOf(label), namesakes);
  }

  /** Keeps the label if there is room for it. */
  offer(label: Label, spacing: Spacing): void {
    const centre = {x: label.x, y: label.y};
    // The latest namesake is the likeliest to be near.
    const isRepeat = this.byName
      .get(nameOf(label))
      ?.findLast(other => distance(centre, other) < spacing.repeat);
    if (!isRepeat && this.hasRoomFor(label, spacing)) {
      this.labels.push(label);
      this.reserve(label, spacing);
    }
  }

  private hasRoomFor(label: Label, {margin}: Spacing): boolean {
    const {minX, minY, maxX, maxY} = tilesUnder(label);
    const corners = cornersOf(label, margin);
    return (
      isInRange(minX, minY, this.tiles) &&
      isInRange(maxX, maxY, this.tiles) &&
      !this.taken
        .search(boxAround(corners))
        .some(other => overlap(corners, other.corners))
    );
  }
}
