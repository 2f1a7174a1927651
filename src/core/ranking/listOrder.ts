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
  // The shortest walk, which the card then takes, may lead past those checked.
  const shortest =
    checked[0]?.cutOff && (await streets.nearest(from, stations, signal));
  if (shortest) {
    checked.push(shortest);
  }
  return new Map(checked.map(reach => [reach.place.id, reach]));
}

/**
 * The card's rule, for stations listed nearest first. Cut-off ones drop below the
 * other checked ones, and if the nearest is cut off the walks decide the whole
 * order. Unchecked stations follow.
 */
export function withCutOffDemoted<Listed extends Station>(
  nearest: readonly Listed[],
  reachById: ReachById,
): Listed[] {
  const isCutOff = ({id}: Station) => reachById.get(id)?.cutOff;
  const walkM = ({id}: Station) => reachById.get(id)?.walkM ?? Number.MAX_VALUE;
  const checked = nearest.filter(({id}) => reachById.has(id));
  const goesByWalk = (station: Station) =>
    isCutOff(checked[0]) || isCutOff(station);

  return checked
    .filter(station => !goesByWalk(station))
    .concat(
      checked.filter(goesByWalk).sort((a, b) => walkM(a) - walkM(b)),
      nearest.filter(({id}) => !reachById.has(id)),
    );
}
