import {boulevards, footbridge, island, largeParks} from './geography';
import {
  between,
  blob,
  cut,
  inset,
  isInside,
  segmentsOf,
  type Line,
  type Point,
} from './plane';
import {banks, mainland} from './terrain';

/** Farther than any shore is from anywhere in town. */
export const FAR_M = 9000;

export interface Road {
  /** OpenStreetMap tags. */
  tags: Record<string, string>;
  line: Line;
}

export const shoreDrives = {
  west: inset(banks.west, 60),
  east: inset(banks.east, 60),
};

export const parkDrives = largeParks.map(({centre, radii}) =>
  blob(centre, ...radii),
);

/** The west bank's stretch, the span over the river and the east bank's. */
function acrossTown(y: number): Line[] {
  const shores = Object.values(shoreDrives).flatMap(segmentsOf);
  return segmentsOf(cut([-FAR_M, y], [FAR_M, y], shores)).slice(1, -1);
}

/** Winds out of town to the edge of the map, west for -1 and east for 1. */
function countryRoad([x, y]: Point, side: number, name: string): Road {
  const line = Array.from({length: 80}, (_, i): Point => [
    x + side * 200 * i,
    y + (i * y) / 50 + 300 * (1 - Math.cos(i / 4)),
  ]);
  return {tags: {highway: 'primary', name}, line};
}

function crossTownRoads(): Road[] {
  const primary = {highway: 'primary', cycleway: 'lane', sidewalk: 'both'};
  const roads: Road[] = [];
  for (const {y, name, bridge} of boulevards) {
    const [west, span, east] = acrossTown(y);
    roads.push(...[west, east].map(line => ({tags: {...primary, name}, line})));
    roads.push(countryRoad(east[1], 1, name));
    if (isInside([west[0][0] - 1500, y], mainland[0])) {
      roads.push(countryRoad(west[0], -1, name));
    }
    if (bridge) {
      roads.push({tags: {...primary, name: bridge, bridge: 'yes'}, line: span});
    }
  }
  return roads;
}

function waterfrontRoads(): Road[] {
  const shared = {highway: 'cycleway', foot: 'designated'};
  return [
    {
      tags: {highway: 'secondary', name: 'Sunset Drive'},
      line: shoreDrives.west,
    },
    {
      tags: {highway: 'secondary', name: 'Sunrise Drive'},
      line: shoreDrives.east,
    },
    {tags: {...shared, name: 'Sunset Greenway'}, line: inset(banks.west, 22)},
    {tags: {...shared, name: 'Sunrise Greenway'}, line: inset(banks.east, 22)},
    {
      tags: {...shared, name: footbridge.name, bridge: 'yes'},
      line: acrossTown(footbridge.y)[1],
    },
  ];
}

/** A loop round the middle of `ring`, and paths from it out to the ring. */
function parkPaths(centre: Point, ring: Line): Road[] {
  const loop = ring.map(point => between(centre, point, 0.58));
  const spokes = loop
    .map((point, i) => [point, ring[(i + 3) % ring.length]])
    .filter((_, i) => i % 9 === 1);
  return [loop, ...spokes].map(line => ({tags: {highway: 'footway'}, line}));
}

function islandRoads(): Road[] {
  const ring = inset(island.shore, 45);
  const [x, y] = island.centre;
  const through = (name: string, a: Point, b: Point) => ({
    tags: {highway: 'residential', name},
    line: cut(a, b, segmentsOf(ring)).slice(1, -1),
  });
  return [
    {tags: {highway: 'residential', name: 'Castaway Loop'}, line: ring},
    through('Lighthouse Lane', [x, y - FAR_M], [x, y + FAR_M]),
    through('Driftwood Lane', [x - FAR_M, y], [x + FAR_M, y]),
  ];
}

/** Every road and path that is not part of a neighbourhood's grid. */
export function mainRoads(): Road[] {
  return [
    ...crossTownRoads(),
    ...waterfrontRoads(),
    ...islandRoads(),
    ...largeParks.flatMap(({name, centre}, i) => [
      {tags: {highway: 'tertiary', name: `${name} Drive`}, line: parkDrives[i]},
      ...parkPaths(centre, parkDrives[i]),
    ]),
  ];
}
