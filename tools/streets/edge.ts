import type {EdgeKind, Point} from '../../src/core/routing/graph';

/** A point in whole metres, numbered from 0. Edges that share it meet there. */
export interface Vertex extends Point {
  id: number;
}

/** What directions say of an edge. */
export interface Label extends Pick<EdgeKind, 'street' | 'way' | 'offGround'> {
  /** How far off a street may be to lend its name; 0 if none may. */
  borrowsWithinM: number;
}

export interface Edge<Place extends Point = Vertex> extends Pick<
  EdgeKind,
  'forward' | 'backward' | 'network'
> {
  line: Place[];
  label: Label;
}

export function tailOf<Place extends Point>({line}: Edge<Place>): Place {
  return line[0];
}

export function headOf<Place extends Point>({line}: Edge<Place>): Place {
  return line[line.length - 1];
}

export function turnRound(edge: Edge<Point>): void {
  edge.line.reverse();
  [edge.forward, edge.backward] = [edge.backward, edge.forward];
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

export function rounded({x, y}: Point): Point {
  return {x: Math.round(x), y: Math.round(y)};
}
