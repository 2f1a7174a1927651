import type {GridRange} from '../../src/core/map';

export interface Point {
  x: number;
  y: number;
}

export type Box = GridRange;

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function between(a: Point, b: Point, share: number): Point {
  return {x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share};
}

export function scaled({x, y}: Point, factor: number): Point {
  return {x: x * factor, y: y * factor};
}

export function lengthOf(line: Point[]): number {
  return line.slice(1).reduce((sum, end, i) => sum + distance(line[i], end), 0);
}

export function areaOf(ring: Point[]): number {
  const twice = ring.reduce((sum, a, i) => {
    const b = ring[(i + 1) % ring.length];
    return sum + (b.x - a.x) * (a.y + b.y - 2 * ring[0].y);
  }, 0);
  return Math.abs(twice) / 2;
}

export function boxAround(points: Point[], margin = 0): Box {
  const box = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  for (const {x, y} of points) {
    box.minX = Math.min(box.minX, x - margin);
    box.minY = Math.min(box.minY, y - margin);
    box.maxX = Math.max(box.maxX, x + margin);
    box.maxY = Math.max(box.maxY, y + margin);
  }
  return box;
}

/** The squares, in a grid of the given side, that a box touches. */
export function squaresUnder(box: Box, side: number): GridRange {
  return {
    minX: Math.floor(box.minX / side),
    minY: Math.floor(box.minY / side),
    maxX: Math.floor(box.maxX / side),
    maxY: Math.floor(box.maxY / side),
  };
}

export function* squaresOf(range: GridRange): Generator<Point> {
  for (let y = range.minY; y <= range.maxY; y++) {
    for (let x = range.minX; x <= range.maxX; x++) {
      yield {x, y};
    }
  }
}

export function squareBox({x, y}: Point, side: number, margin = 0): Box {
  const corners = [
    {x, y},
    {x: x + 1, y: y + 1},
  ];
  return boxAround(
    corners.map(corner => scaled(corner, side)),
    margin,
  );
}

/** Where rings cross a horizontal line, from the left. Odd gaps are inside. */
export function crossingsAt(y: number, rings: Point[][]): number[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    ring.forEach((a, i) => {
      const b = ring[(i + 1) % ring.length];
      if (a.y > y !== b.y > y) {
        crossings.push(between(a, b, (y - a.y) / (b.y - a.y)).x);
      }
    });
  }
  return crossings.sort((a, b) => a - b);
}

export function isInside({x, y}: Point, rings: Point[][]): boolean {
  return crossingsAt(y, rings).filter(at => at < x).length % 2 === 1;
}
