import {distanceBetween, nearestFirst, type LatLon} from '../../src/core/geo';
import type {StreetWay} from '../../tools/streets/streetWay';
import {stationListSource, type FeedSource} from '../fakeFeed';
import {seededRandom} from './random';
import {shorten} from './streetNames';
import {planTown} from './townPlan';

const SEED = 1885;
const LEAST_SPACING_M = 260;

interface Corner extends LatLon {
  name: string;
}

function namedCorners(ways: StreetWay[]): Corner[] {
  const streetsAt = new Map<LatLon, Set<string>>();
  for (const {tags, nodes} of ways.filter(
    way => way.tags.name && !way.tags.bridge,
  )) {
    for (const node of nodes) {
      const streets = streetsAt.get(node) ?? new Set();
      streetsAt.set(node, streets.add(shorten(tags.name)));
    }
  }
  return [...streetsAt].flatMap(([{lat, lon}, [first, second]]) =>
    second ? [{lat, lon, name: `${first} & ${second}`}] : [],
  );
}

function spreadOut(corners: Corner[], random: () => number): Corner[] {
  const shuffled = corners
    .map(corner => ({corner, order: random()}))
    .sort((a, b) => a.order - b.order);
  const chosen: Corner[] = [];
  for (const {corner} of shuffled) {
    const [nearest] = nearestFirst(corner, chosen);
    const hasRoom =
      !nearest || distanceBetween(corner, nearest) > LEAST_SPACING_M;
    if (hasRoom && !chosen.some(({name}) => name === corner.name)) {
      chosen.push(corner);
    }
  }
  return chosen;
}

/** A count that rises to `most` and falls to rest at 0, every hour or two. */
function tide(most: number, random: () => number): (nowS: number) => number {
  const periodMin = 60 * (1 + random());
  const phase = random();
  return nowS => {
    const wave = Math.sin(
      2 * Math.PI * (Math.floor(nowS / 60) / periodMin + phase),
    );
    return Math.round((most * (1 + wave)) / 2);
  };
}

/** The town's stations, whose counts depend on the time alone. */
export function demoFeedSource(): FeedSource {
  const corners = namedCorners(planTown().ways);
  const random = seededRandom(SEED);
  const upTo = (most: number) => Math.ceil(random() * most);
  const stations = spreadOut(corners, random).map((corner, i) => ({
    site: {...corner, id: `demo-${i + 1}`},
    capacity: 22 + upTo(10),
    ebikesAt: tide(upTo(10), random),
    classicAt: tide(upTo(12), random),
  }));

  return stationListSource(nowS =>
    stations.map(({site, capacity, ebikesAt, classicAt}) => {
      const ebikes = ebikesAt(nowS);
      const classic = classicAt(nowS);
      return {...site, ebikes, classic, docks: capacity - ebikes - classic};
    }),
  );
}
