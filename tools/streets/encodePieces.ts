import {
  packIntegers,
  packKinds,
  type EdgeKind,
  type Grid,
  type PieceFile,
  type Point,
} from '../../src/core/routing/graph';
import {addTo, headOf, tailOf, turnRound, type Edge} from './edge';

/** Nodes are numbered along strips this tall, so that differences stay small. */
const STRIP_M = 64;

/** The cell and number that a border node has in each piece that holds it. */
type Homes = Map<Point, {cell: number; node: number}[]>;

export function* encodePieces(
  cells: ReadonlyMap<number, Edge<Point>[]>,
  {sideM}: Grid,
): Generator<[cell: number, file: Omit<PieceFile, 'shores'>]> {
  const homes: Homes = new Map();
  const pieces = [...cells].map(([cell, edges]) => {
    const nodes = [...new Set([...edges.map(tailOf), ...edges.map(headOf)])];
    nodes.sort(alongStrips).forEach((point, node) => {
      if (point.x % sideM === 0 || point.y % sideM === 0) {
        addTo(homes, point, {cell, node});
      }
    });
    return {cell, edges, nodes};
  });
  for (const {cell, edges, nodes} of pieces) {
    yield [
      cell,
      {
        x: packIntegers(differences(nodes.map(({x}) => x))),
        y: packIntegers(differences(nodes.map(({y}) => y))),
        twins: packIntegers(twinsOf(cell, nodes, homes)),
        ...encodeEdges(edges, nodes),
      },
    ];
  }
}

function alongStrips(a: Point, b: Point): number {
  return Math.floor(a.y / STRIP_M) - Math.floor(b.y / STRIP_M) || a.x - b.x;
}

function differences(values: number[]): number[] {
  return values.map((value, i) => (i === 0 ? value : value - values[i - 1]));
}

function twinsOf(cell: number, nodes: Point[], homes: Homes): number[] {
  return nodes.flatMap((point, node) => {
    const ring = homes.get(point);
    if (!ring || ring.length === 1) {
      return [];
    }
    const here = ring.findIndex(home => home.cell === cell);
    const next = ring[(here + 1) % ring.length];
    return [node, next.cell, next.node];
  });
}

function encodeEdges(unordered: Edge<Point>[], nodes: Point[]) {
  const numbers = new Map(nodes.map((point, node) => [point, node]));
  const rows = unordered
    .map(edge => {
      const tail = numbers.get(tailOf(edge))!;
      const head = numbers.get(headOf(edge))!;
      if (tail > head) {
        turnRound(edge);
      }
      return {edge, tail: Math.min(tail, head), head: Math.max(tail, head)};
    })
    .sort((a, b) => a.tail - b.tail || a.head - b.head);
  const edges = rows.map(({edge}) => edge);
  const bent = edges.filter(({line}) => line.length > 2);
  const bends = (axis: keyof Point) =>
    bent.flatMap(({line}) =>
      differences(line.map(point => point[axis])).slice(1, -1),
    );
  return {
    tails: packIntegers(differences(rows.map(({tail}) => tail))),
    heads: packIntegers(rows.map(({tail, head}) => head - tail)),
    bendCounts: packIntegers(edges.map(({line}) => line.length - 2)),
    bendX: packIntegers(bends('x')),
    bendY: packIntegers(bends('y')),
    ...encodeKinds(edges),
  };
}

function encodeKinds(edges: Edge<Point>[]) {
  const kinds: EdgeKind[] = [];
  const places = new Map<string, number>();
  const kindOf = edges.map(({label, forward, backward, network}) => {
    const {street, way, offGround} = label;
    const kind = {street, way, offGround, forward, backward, network};
    const key = Object.values(kind).join();
    if (!places.has(key)) {
      places.set(key, kinds.push(kind) - 1);
    }
    return places.get(key)!;
  });
  return {kindOf: packIntegers(kindOf), ...packKinds(kinds)};
}
