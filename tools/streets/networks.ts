import {lengthOf} from '../../src/core/routing/graph';
import {addTo, headOf, tailOf, type Edge, type Vertex} from './edge';

/** A network this long is real even if it nearly touches another. */
const SURELY_REAL_M = 100_000;
const LEAST_ISLAND_M = 500;
/** Vertices in the same or touching squares of this side count as close. */
const CLOSE_M = 40;

/**
 * Numbers the networks, within which every edge leads to every other, from the
 * longest down. It drops fragments, such as paths behind a private gate, since
 * a rider snapped to one would be stranded beside a good street.
 */
export function keepNetworks(edges: readonly Edge[]): Edge[] {
  const candidates = stronglyConnected(edges)
    .map(members => ({
      members,
      metres: members.reduce((sum, {line}) => sum + lengthOf(line), 0),
    }))
    .sort((a, b) => b.metres - a.metres);

  const taken = new Set<number>();
  const isClose = ({x, y}: Vertex) =>
    [-CLOSE_M, 0, CLOSE_M].some((east, _, steps) =>
      steps.some(north => taken.has(squareOf(x + east, y + north))),
    );
  const networks: Edge[][] = [];
  for (const {members, metres} of candidates) {
    if (
      networks.length === 0 ||
      metres >= SURELY_REAL_M ||
      (metres >= LEAST_ISLAND_M &&
        !members.some(({line}) => line.some(isClose)))
    ) {
      for (const edge of members) {
        edge.network = networks.length;
        edge.line.forEach(({x, y}) => taken.add(squareOf(x, y)));
      }
      networks.push(members);
    }
  }
  return networks.flat();
}

function squareOf(x: number, y: number): number {
  return Math.floor(x / CLOSE_M) * 2 ** 15 + Math.floor(y / CLOSE_M);
}

/** Kosaraju's algorithm. A one-way edge between two groups is in neither. */
function stronglyConnected(edges: readonly Edge[]): Edge[][] {
  const onward = new Map<Vertex, Vertex[]>();
  const back = new Map<Vertex, Vertex[]>();
  const link = (from: Vertex, to: Vertex) => {
    addTo(onward, from, to);
    addTo(back, to, from);
  };
  for (const edge of edges) {
    if (edge.forward) {
      link(tailOf(edge), headOf(edge));
    }
    if (edge.backward) {
      link(headOf(edge), tailOf(edge));
    }
  }

  const finished = [...explore(onward.keys(), onward).keys()];
  const rootOf = explore(finished.reverse(), back);
  const groups = new Map<Vertex | undefined, Edge[]>();
  for (const edge of edges) {
    const root = rootOf.get(tailOf(edge));
    if (root === rootOf.get(headOf(edge))) {
      addTo(groups, root, edge);
    }
  }
  return [...groups.values()];
}

/**
 * Goes depth first from each root in turn, using up `links`. Gives the root
 * that reached each vertex, in the order that the vertices were finished.
 */
function explore(roots: Iterable<Vertex>, links: Map<Vertex, Vertex[]>) {
  const seen = new Set<Vertex>();
  const rootOf = new Map<Vertex, Vertex>();
  for (const root of roots) {
    const path = seen.has(root) ? [] : [root];
    seen.add(root);
    while (path.length > 0) {
      const next = links.get(path[path.length - 1])?.pop();
      if (!next) {
        rootOf.set(path.pop()!, root);
      } else if (!seen.has(next)) {
        seen.add(next);
        path.push(next);
      }
    }
  }
  return rootOf;
}
