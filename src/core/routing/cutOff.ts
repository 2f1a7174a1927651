import {
  distanceBetween,
  nearestFirst,
  WALK_M_PER_MIN,
  type LatLon,
} from '../geo';
import {metresBetween} from './graph';
import type {Pace} from './search';
import type {StreetMap} from './streetMap';
import type {Reach} from './streets';
import {walksFrom, type WalkTo} from './walks';

const DETOUR_FACTOR = 2;
const DETOUR_M = 10 * WALK_M_PER_MIN;
const WIDENING = 1.3;

interface Walk<Place> {
  place: Place;
  walkM: number;
}

/** A place is cut off when its walk is longer than this. */
function longestFairWalk(from: LatLon, place: LatLon): number {
  const straightM = distanceBetween(from, place);
  return Math.max(straightM * DETOUR_FACTOR, straightM + DETOUR_M);
}

function judge<Place extends LatLon>(
  from: LatLon,
  place: Place,
  walkM: number | null,
): Reach<Place> {
  return walkM === null
    ? {place, walkM: null, cutOff: true}
    : {
        place,
        walkM: Math.round(walkM),
        cutOff: walkM > longestFairWalk(from, place),
      };
}

function unjudged<Place>(place: Place): Reach<Place> {
  return {place, walkM: null, cutOff: false};
}

export async function survey<Place extends LatLon>(
  map: StreetMap,
  from: LatLon,
  places: readonly Place[],
  pace: Pace,
): Promise<Reach<Place>[]> {
  const start = await map.snap(from);
  if (!start) {
    return places.map(unjudged);
  }
  const walkTo = walksFrom(map, start, pace);
  const reaches: Reach<Place>[] = [];
  for (const place of places) {
    reaches.push(judge(from, place, await walkTo(place)));
  }
  return reaches;
}

export async function nearest<Place extends LatLon>(
  map: StreetMap,
  from: LatLon,
  places: readonly Place[],
  pace: Pace,
): Promise<Reach<Place> | null> {
  const outwards = nearestFirst(from, places);
  const closest = outwards.next().value;
  if (!closest) {
    return null;
  }
  // Snapping both now has their pieces read side by side.
  const [start] = await Promise.all([map.snap(from), map.snap(closest)]);
  if (!start) {
    return unjudged(closest);
  }
  const walkTo = walksFrom(map, start, pace);
  const fairM = longestFairWalk(from, closest);
  const walkM = await walkTo(closest, fairM);
  if (walkM !== null && walkM <= fairM) {
    return judge(from, closest, walkM);
  }

  const origin = map.plane.toPoint(from);
  const best = await shortestWalk(closest, outwards, walkTo, place =>
    metresBetween(origin, map.plane.toPoint(place)),
  );
  return best && judge(from, best.place, best.walkM);
}

/**
 * Looks within a limit that widens until some walk fits, so that no time goes
 * on following the long way round to a place across the water.
 */
async function shortestWalk<Place extends LatLon>(
  closest: Place,
  outwards: Iterator<Place, void>,
  walkTo: WalkTo,
  straightM: (place: Place) => number,
): Promise<Walk<Place> | null> {
  let best: Walk<Place> | null = null;
  let limitM = straightM(closest) + DETOUR_M;
  let next: Place | void = closest;
  const tooFar: Place[] = [];

  const consider = async (place: Place) => {
    const walkM = await walkTo(place, limitM);
    if (walkM === Infinity) {
      tooFar.push(place);
    } else if (walkM !== null && (!best || walkM < best.walkM)) {
      best = {place, walkM};
      limitM = walkM;
    }
  };

  for (; !best && (next || tooFar.length > 0); limitM *= WIDENING) {
    for (const place of tooFar.splice(0)) {
      await consider(place);
    }
    for (; next && straightM(next) <= limitM; next = outwards.next().value) {
      await consider(next);
    }
  }
  return best;
}
