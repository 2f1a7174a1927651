import {partWay, type Grid, type Point} from '../../src/core/routing/graph';
import {addTo, type Edge} from './edge';

/** Groups edges by cell, cutting those that cross a border. */
export function cutIntoCells(
  edges: Iterable<Edge<Point>>,
  grid: Grid,
): Map<number, Edge<Point>[]> {
  const cells = new Map<number, Edge<Point>[]>();
  for (const edge of edges) {
    const line = [edge.line[0]];
    for (let i = 1; i < edge.line.length; i++) {
      const next = edge.line[i];
      line.push(...borderCrossings(edge.line[i - 1], next, grid.sideM), next);
    }
    const cellBefore = (i: number) =>
      grid.cellAt(partWay(line[i - 1], line[i], 0.5));
    let start = 0;
    for (let i = 1; i < line.length; i++) {
      const cell = cellBefore(i);
      if (i === line.length - 1 || cellBefore(i + 1) !== cell) {
        addTo(cells, cell, {...edge, line: line.slice(start, i + 1)});
        start = i;
      }
    }
  }
  return cells;
}

function borderCrossings(a: Point, b: Point, sideM: number): Point[] {
  const shares: number[] = [];
  for (const axis of ['x', 'y'] as const) {
    const low = Math.min(a[axis], b[axis]);
    const high = Math.max(a[axis], b[axis]);
    const first = (Math.floor(low / sideM) + 1) * sideM;
    for (let border = first; border < high; border += sideM) {
      shares.push((border - a[axis]) / (b[axis] - a[axis]));
    }
  }
  return shares
    .sort((one, other) => one - other)
    .map(share => partWay(a, b, share))
    .map(({x, y}) => ({x: Math.round(x), y: Math.round(y)}));
}
