import {
  distanceBetween,
  nearestFirst,
  WALK_M_PER_MIN,
  type LatLon,
} from '../geo';
import type {Pace} from './search';
import type {StreetMap} from './streetMap';
import type {Reach} from './streets';
import {walksFrom, type WalkTo} from './walks';

const DETOUR_FACTOR = 2;
const DETOUR_M = 10 * WALK_M_PER_MIN;
const WIDENING = 1.3;

/** A place is cut off when its walk is longer than this. */
function longestFairWalk(from: LatLon, place: LatLon): number {
  const straightM = distanceBetween(from, place);
  return Math.max(straightM * DETOUR_FACTOR, straightM + DETOUR_M);
}

function judge<Place extends LatLon>(
  from: LatLon,
  place: Place,
  walkM: number,
): Reach<Place> {
  return walkM === Infinity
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
  const [closest] = nearestFirst(from, places);
  if (!closest) {
    return null;
  }
  const start = await map.snap(from);
  if (!start) {
    return unjudged(closest);
  }
  const walkTo = walksFrom(map, start, pace);
  const walkM = await walkTo(closest, longestFairWalk(from, closest));
  return walkM < Infinity
    ? judge(from, closest, walkM)
    : shortestWalk(from, places, walkTo);
}

async function shortestWalk<Place extends LatLon>(
  from: LatLon,
  places: readonly Place[],
  walkTo: WalkTo,
): Promise<Reach<Place> | null> {
  const ranked = [...nearestFirst(from, places)];
  let best: Place | undefined;
  for (
    let limitM = distanceBetween(from, ranked[0]) + DETOUR_M;
    limitM < 200_000;
    limitM *= WIDENING
  ) {
    for (const place of ranked) {
      if (distanceBetween(from, place) > limitM) {
        break;
      }
      const walkM = await walkTo(place, limitM);
      if (walkM < limitM) {
        best = place;
        limitM = walkM;
      }
    }
    if (best) {
      return judge(from, best, limitM);
    }
  }
  return null;
}
