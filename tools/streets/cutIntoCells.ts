import {partWay, type Grid, type Point} from '../../src/core/routing/graph';
import {addTo, rounded} from './edge';

/** Groups edges or shores by cell, cutting those that cross a border. */
export function cutIntoCells<Item extends {line: Point[]}>(
  items: Iterable<Item>,
  grid: Grid,
): Map<number, Item[]> {
  const cells = new Map<number, Item[]>();
  for (const item of items) {
    const line = [item.line[0]];
    for (let i = 1; i < item.line.length; i++) {
      const next = item.line[i];
      line.push(...borderCrossings(item.line[i - 1], next, grid.sideM), next);
    }
    const cellBefore = (i: number) =>
      grid.cellAt(partWay(line[i - 1], line[i], 0.5));
    let start = 0;
    for (let i = 1; i < line.length; i++) {
      const cell = cellBefore(i);
      if (i === line.length - 1 || cellBefore(i + 1) !== cell) {
        addTo(cells, cell, {...item, line: line.slice(start, i + 1)});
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
    .map(share => rounded(partWay(a, b, share)));
}
