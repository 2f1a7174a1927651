import {partWay, type Grid} from '../../src/core/routing/graph';
import {addTo, toVertex, type Edge, type Vertex} from './edge';

/** Groups edges by cell, cutting those that cross a border. */
export function cutIntoCells(
  edges: readonly Edge[],
  grid: Grid,
): Map<number, Edge[]> {
  const cells = new Map<number, Edge[]>();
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

function borderCrossings(a: Vertex, b: Vertex, sideM: number): Vertex[] {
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
    .map(share => toVertex(partWay(a, b, share)));
}
