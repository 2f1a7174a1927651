import type {LatLon} from '../../src/core/geo';
import {createStreets} from '../../src/core/routing';
import {Plane} from '../../src/core/routing/graph';
import {buildStreets, type StreetWay} from '../../tools/streets';

/** About 17 by 22 km. */
export const BOUNDS = {west: 10, south: 40, east: 10.2, north: 40.2};

const plane = new Plane(BOUNDS);

/** The place so many metres east and north of the south-west corner. */
export function at(x: number, y: number): LatLon {
  return plane.toLatLon({x, y});
}

/** `way('footway bridge=yes', '0,0 100,0')`. Ways meet at shared points. */
export function way(tags: string, points: string, name?: string): StreetWay {
  const nodes = points.split(' ').map(point => {
    const [x, y] = point.split(',').map(Number);
    return {id: x * 100_000 + y, ...at(x, y)};
  });
  return {tags: {...tagsOf(tags), ...(name && {name})}, nodes};
}

export function street(name: string, points: string): StreetWay {
  return way('residential', points, name);
}

export function tagsOf(text: string): StreetWay['tags'] {
  const pairs = `highway=${text}`.split(' ').map(tag => tag.split('='));
  return Object.fromEntries(pairs);
}

/** Builds streets in memory. `reads` lists the pieces as they are read. */
export function drawStreets(ways: StreetWay[], shores?: LatLon[][]) {
  const files = new Map<string, string>();
  const write = (name: string, json: unknown) =>
    files.set(name, JSON.stringify(json));
  const reads: string[] = [];
  const part = {
    index: buildStreets(ways, BOUNDS, write, shores),
    async read(name: string): Promise<unknown> {
      reads.push(name);
      return JSON.parse(files.get(name)!);
    },
  };
  return {streets: createStreets(part), part, reads};
}
