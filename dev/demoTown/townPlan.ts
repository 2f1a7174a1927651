import RBush from 'rbush';
import type {StreetWay} from '../../tools/streets/streetWay';
import {neighbourhoods, toLatLon} from './geography';
import {mainRoads, type Road} from './mainRoads';
import {cut, segmentsOf, type Line, type Point} from './plane';
import {seededRandom} from './random';
import {layGrid} from './streetGrid';
import {createStreetNames} from './streetNames';

const SEED = 1817;

export interface TownPlan {
  ways: StreetWay[];
  squares: Line[];
}

function boxOf([a, b]: Line) {
  return {
    minX: Math.min(a[0], b[0]) - 1,
    minY: Math.min(a[1], b[1]) - 1,
    maxX: Math.max(a[0], b[0]) + 1,
    maxY: Math.max(a[1], b[1]) + 1,
    segment: [a, b],
  };
}

/** Gives roads a shared node wherever they cross. */
function joinRoads(roads: Road[]): StreetWay[] {
  const segments = new RBush<ReturnType<typeof boxOf>>().load(
    roads.flatMap(({line}) => segmentsOf(line).map(boxOf)),
  );
  const nodesByPlace = new Map<string, StreetWay['nodes'][number]>();

  function nodeAt(point: Point) {
    const place = toLatLon(point);
    const key = `${place.lat},${place.lon}`;
    const node = nodesByPlace.get(key) ?? {id: nodesByPlace.size + 1, ...place};
    nodesByPlace.set(key, node);
    return node;
  }

  return roads.map(({tags, line}) => ({
    tags,
    nodes: segmentsOf(line)
      .flatMap(([a, b]) => {
        const nearby = segments.search(boxOf([a, b])).map(box => box.segment);
        return cut(a, b, nearby).map(nodeAt);
      })
      .filter((node, i, nodes) => node !== nodes[i - 1]),
  }));
}

export function planTown(): TownPlan {
  const names = createStreetNames();
  const random = seededRandom(SEED);
  const grids = neighbourhoods.map(each => layGrid(each, names, random));
  return {
    ways: joinRoads([...mainRoads(), ...grids.flatMap(grid => grid.roads)]),
    squares: grids.flatMap(grid => grid.squares),
  };
}
