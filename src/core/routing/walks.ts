import type {LatLon} from '../geo';
import type {StreetMap} from './streetMap';
import {COST_PER_M, metresBetween} from './graph';
import {
  needsNoStreet,
  networkOf,
  Search,
  type Anchor,
  type Pace,
} from './search';

/**
 * The shortest walk to a place in metres. Null when there is none, and Infinity
 * when it is longer than `limitM`.
 */
export type WalkTo = (place: LatLon, limitM?: number) => Promise<number | null>;

/** Measures walks from one start, sharing the work between them. */
export function walksFrom(map: StreetMap, start: Anchor, pace: Pace): WalkTo {
  const search = new Search(map.graph, start, pace);
  const anchors = new Map<LatLon, Anchor | null>();

  return async (place, limitM = Infinity) => {
    await pace();
    if (!anchors.has(place) && map.mayBeOn(networkOf(start), place)) {
      anchors.set(place, await map.snap(place));
    }
    const goal = anchors.get(place);
    if (!goal || networkOf(goal) !== networkOf(start)) {
      return null;
    }
    if (needsNoStreet(start, goal)) {
      return metresBetween(start.origin, goal.origin);
    }
    const gapsM = start.gapM + goal.gapM;
    const cost = await search.costTo(goal, (limitM - gapsM) * COST_PER_M);
    return gapsM + cost / COST_PER_M;
  };
}
