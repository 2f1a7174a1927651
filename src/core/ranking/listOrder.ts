import {distanceBetween, nearestFirst, type LatLon} from '../geo';
import type {Reach, Streets} from '../routing';
import type {Station} from '../stations';

export type ReachById = ReadonlyMap<string, Reach<Station>>;

const BATCH = 8;
const MOST_CHECKED = 96;
// About an hour on foot: rows past it show their distance and claim no walk.
const FURTHEST_CHECKED_M = 5000;

/** Checks the walks to the nearest stations until `wanted` are not cut off. */
export async function checkNearest(
  streets: Streets,
  from: LatLon,
  stations: readonly Station[],
  wanted: number,
  signal?: AbortSignal,
): Promise<ReachById> {
  const queue: Station[] = [];
  for (const station of nearestFirst(from, stations)) {
    if (
      queue.length === MOST_CHECKED ||
      (queue.length > 0 && distanceBetween(from, station) > FURTHEST_CHECKED_M)
    ) {
      break;
    }
    queue.push(station);
  }

  const checked: Reach<Station>[] = [];
  for (let missing = wanted; missing > 0 && queue.length > 0;) {
    const batch = await streets.survey(
      from,
      queue.splice(0, Math.max(missing, BATCH)),
      signal,
    );
    checked.push(...batch);
    missing -= batch.filter(({cutOff}) => !cutOff).length;
  }
  return new Map(checked.map(reach => [reach.place.id, reach]));
}

/**
 * Reorders stations that are listed nearest first: a cut-off one drops to where
 * its walk belongs among those checked. The unchecked ones follow.
 */
export function withCutOffDemoted<Listed extends Station>(
  nearest: readonly Listed[],
  reachById: ReachById,
): Listed[] {
  const walkM = ({id}: Station) => reachById.get(id)?.walkM ?? Infinity;
  const ordered = nearest.filter(({id}) => reachById.get(id)?.cutOff === false);
  for (const station of nearest.filter(({id}) => reachById.get(id)?.cutOff)) {
    let place = ordered.length;
    while (place > 0 && walkM(ordered[place - 1]) > walkM(station)) {
      place--;
    }
    ordered.splice(place, 0, station);
  }
  return ordered.concat(nearest.filter(({id}) => !reachById.has(id)));
}
