import {addTo, headOf, tailOf, type Edge} from './edge';

/**
 * Groups edges so that within a group each leads to every other, by Kosaraju's
 * algorithm. A one-way edge between two groups is in neither.
 */
export function stronglyConnected(
  edges: readonly Edge[],
  vertexCount: number,
): Edge[][] {
  const froms: number[] = [];
  const tos: number[] = [];
  for (const edge of edges) {
    if (edge.forward) {
      froms.push(tailOf(edge).id);
      tos.push(headOf(edge).id);
    }
    if (edge.backward) {
      froms.push(headOf(edge).id);
      tos.push(tailOf(edge).id);
    }
  }
  const {finished} = explore(froms, froms, tos, vertexCount);
  const {rootOf} = explore(finished.reverse(), tos, froms, vertexCount);

  const groups = new Map<number, Edge[]>();
  for (const edge of edges) {
    const root = rootOf[tailOf(edge).id];
    if (root === rootOf[headOf(edge).id]) {
      addTo(groups, root, edge);
    }
  }
  return [...groups.values()];
}

/** Goes depth first from each root in turn, over arcs `froms[i]` to `tos[i]`. */
function explore(
  roots: readonly number[],
  froms: readonly number[],
  tos: readonly number[],
  vertexCount: number,
) {
  const untried = new Int32Array(vertexCount).fill(-1);
  const nextArc = new Int32Array(froms.length);
  froms.forEach((from, arc) => {
    nextArc[arc] = untried[from];
    untried[from] = arc;
  });

  const rootOf = new Int32Array(vertexCount).fill(-1);
  const finished: number[] = [];
  const path: number[] = [];
  const enter = (vertex: number, root: number) => {
    if (rootOf[vertex] < 0) {
      rootOf[vertex] = root;
      path.push(vertex);
    }
  };
  for (const root of roots) {
    enter(root, root);
    while (path.length > 0) {
      const vertex = path[path.length - 1];
      const arc = untried[vertex];
      if (arc < 0) {
        finished.push(vertex);
        path.pop();
      } else {
        untried[vertex] = nextArc[arc];
        enter(tos[arc], root);
      }
    }
  }
  return {rootOf, finished};
}
