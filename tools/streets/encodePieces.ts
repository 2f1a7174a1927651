import {
  packIntegers,
  type EdgeKind,
  type PieceFile,
} from '../../src/core/routing/graph';
import {addTo, headOf, reversed, tailOf, type Edge, type Vertex} from './edge';

/** Nodes are numbered along strips this tall, so that differences stay small. */
const STRIP_M = 64;

/** The cell and node number that a vertex has in each piece that holds it. */
type Homes = Map<Vertex, {cell: number; node: number}[]>;

export function* encodePieces(
  cells: ReadonlyMap<number, Edge[]>,
): Generator<[cell: number, file: PieceFile]> {
  const homes: Homes = new Map();
  const pieces = [...cells].map(([cell, edges]) => {
    const nodes = [...new Set([...edges.map(tailOf), ...edges.map(headOf)])];
    nodes.sort(alongStrips);
    nodes.forEach((vertex, node) => addTo(homes, vertex, {cell, node}));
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

function alongStrips(a: Vertex, b: Vertex): number {
  return Math.floor(a.y / STRIP_M) - Math.floor(b.y / STRIP_M) || a.x - b.x;
}

function differences(values: number[]): number[] {
  return values.map((value, i) => (i === 0 ? value : value - values[i - 1]));
}

function twinsOf(cell: number, nodes: Vertex[], homes: Homes): number[] {
  return nodes.flatMap((vertex, node) => {
    const ring = homes.get(vertex)!;
    const here = ring.findIndex(home => home.cell === cell);
    const next = ring[(here + 1) % ring.length];
    return ring.length > 1 ? [node, next.cell, next.node] : [];
  });
}

function encodeEdges(unordered: Edge[], nodes: Vertex[]) {
  const numbers = new Map(nodes.map((vertex, node) => [vertex, node]));
  const rows = unordered
    .map(edge => {
      const tail = numbers.get(tailOf(edge))!;
      const head = numbers.get(headOf(edge))!;
      return tail <= head
        ? {edge, tail, head}
        : {edge: reversed(edge), tail: head, head: tail};
    })
    .sort((a, b) => a.tail - b.tail || a.head - b.head);
  const edges = rows.map(({edge}) => edge);
  const bends = (axis: keyof Vertex) =>
    edges.flatMap(({line}) =>
      differences(line.map(vertex => vertex[axis])).slice(1, -1),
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

function encodeKinds(edges: Edge[]) {
  const kinds: EdgeKind[] = [];
  const places = new Map<string, number>();
  const kindOf = edges.map(edge => {
    const {street, way, offGround, forward, backward, network} = edge;
    const kind = {street, way, offGround, forward, backward, network};
    const key = Object.values(kind).join();
    if (!places.has(key)) {
      places.set(key, kinds.push(kind) - 1);
    }
    return places.get(key)!;
  });
  return {kindOf: packIntegers(kindOf), kinds};
}
