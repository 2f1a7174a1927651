import {COST_PER_M, NODE_BITS, NODE_MASK} from '../graph';
import type {Pace} from './pace';
import {
  costOf,
  directPassage,
  rampsOf,
  wholeArc,
  type Passage,
} from './passage';
import type {Search} from './search';
import type {Anchor} from './snap';
import {Trails} from './trails';

const TRAILS_PER_BURST = 300;

/** How much dearer than the cheapest route a simpler one may be. */
export function allowanceOver(leastCost: number): number {
  return Math.min(leastCost * 0.03, 150 * COST_PER_M);
}

/**
 * The route to a goal whose least cost the search has found. In a grid the
 * very cheapest turns at every corner to save a metre, so this goes back from
 * the goal, guided by the search's costs, for the easiest within the allowance.
 */
export async function trace(
  search: Search,
  goal: Anchor,
  leastCost: number,
  pace: Pace,
): Promise<Passage[]> {
  const direct = directPassage(search.start, goal);
  if (direct && costOf(direct) === leastCost) {
    return [direct];
  }
  const mostCost = Math.floor(leastCost + allowanceOver(leastCost));
  await search.widen(mostCost);

  const firstRamps = rampsOf(search.start, 'start');
  const lastRamps = rampsOf(goal, 'goal');
  const trails = new Trails(search, mostCost);
  for (const {id, cost} of lastRamps) {
    trails.add({
      id,
      cost,
      effort: cost,
      street: undefined,
      arc: -1,
      rest: null,
    });
  }
  for (let count = 1; ; count++) {
    let trail = trails.next();
    const first = firstRamps.find(
      ramp => ramp.id === trail.id && ramp.cost === search.costAt(ramp.id),
    );
    if (first) {
      const passages = [first.passage];
      for (; trail.rest; trail = trail.rest) {
        if (trail.arc >= 0) {
          const {piece} = search.visits[trail.id >> NODE_BITS]!;
          passages.push(wholeArc(piece, trail.arc));
        }
      }
      const last = lastRamps.find(
        ramp => ramp.id === trail.id && ramp.cost === trail.cost,
      )!;
      return [...passages, last.passage];
    }
    trails.extend(trail);
    if (count % TRAILS_PER_BURST === 0) {
      await pace();
    }
  }
}
