import {isInRange} from '../../src/core/map';
import {between, type Box, type Point} from './geometry';

/** How far a point is on the kept side of one edge of a box. */
type Depth = (point: Point) => number;

function edgesOf(box: Box): Depth[] {
  return [
    ({x}) => x - box.minX,
    ({x}) => box.maxX - x,
    ({y}) => y - box.minY,
    ({y}) => box.maxY - y,
  ];
}

function isWhollyIn(points: Point[], box: Box): boolean {
  return points.every(({x, y}) => isInRange(x, y, box));
}

function keptStretches(line: Point[], depthOf: Depth): Point[][] {
  const stretches: Point[][] = [[]];
  line.forEach((point, i) => {
    const depth = depthOf(point);
    const before = i > 0 ? depthOf(line[i - 1]) : depth;
    if (before < 0 && depth >= 0) {
      stretches.push([]);
    }
    const stretch = stretches[stretches.length - 1];
    if (before * depth < 0) {
      stretch.push(between(line[i - 1], point, before / (before - depth)));
    }
    if (depth >= 0) {
      stretch.push(point);
    }
  });
  return stretches;
}

export function clipLine(line: Point[], box: Box): Point[][] {
  if (isWhollyIn(line, box)) {
    return [line];
  }
  return edgesOf(box)
    .reduce((lines, edge) => lines.flatMap(l => keptStretches(l, edge)), [line])
    .filter(stretch => stretch.length > 1);
}

/** Takes and gives a closed ring, or gives none when nothing is in the box. */
export function clipRing(ring: Point[], box: Box): Point[] {
  if (isWhollyIn(ring, box)) {
    return ring;
  }
  return edgesOf(box).reduce((points, edge) => {
    const kept = keptStretches(points, edge).flat();
    return kept[0] === kept[kept.length - 1] ? kept : [...kept, kept[0]];
  }, ring);
}
