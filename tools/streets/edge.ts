import type {EdgeKind, Point} from '../../src/core/routing/graph';

/** A point in whole metres. Edges that share the object meet there. */
export type Vertex = Point;

export interface Edge extends EdgeKind {
  line: Vertex[];
  /** How far off a street may be to lend this edge its name; 0 if none may. */
  borrowsWithinM: number;
}

export function tailOf({line}: Edge): Vertex {
  return line[0];
}

export function headOf({line}: Edge): Vertex {
  return line[line.length - 1];
}

export function reversed(edge: Edge): Edge {
  return {
    ...edge,
    line: edge.line.toReversed(),
    forward: edge.backward,
    backward: edge.forward,
  };
}

export function addTo<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}

export function toVertex({x, y}: Point): Vertex {
  return {x: Math.round(x), y: Math.round(y)};
}
