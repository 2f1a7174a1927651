import {COST_PER_M, NODE_BITS} from '../graph';
import type {Pace} from './pace';
import {
  costOf,
  directPassage,
  rampsOf,
  wholeArc,
  type Passage,
  type Ramp,
} from './passage';
import type {Search} from './search';
import type {Anchor} from './snap';
import {Trails, type Trail} from './trails';

const TRAILS_PER_BURST = 300;

/** How much dearer than the cheapest route a simpler one may be. */
function allowanceOver(leastCost: number): number {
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

  const firstPassages = new Map(
    rampsOf(search.start, 'start')
      .filter(({id, cost}) => cost === search.costAt(id))
      .map(({id, passage}) => [id, passage]),
  );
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
    const trail = trails.next();
    const first = firstPassages.get(trail.id);
    if (first) {
      return [first, ...passagesOf(trail, search, lastRamps)];
    }
    trails.extend(trail);
    if (count % TRAILS_PER_BURST === 0) {
      await pace();
    }
  }
}

function passagesOf(trail: Trail, search: Search, lastRamps: Ramp[]) {
  const passages: Passage[] = [];
  let end = trail;
  for (; end.rest; end = end.rest) {
    if (end.arc >= 0) {
      const {piece} = search.visits[end.id >> NODE_BITS]!;
      passages.push(wholeArc(piece, end.arc));
    }
  }
  const last = lastRamps.find(
    ({id, cost}) => id === end.id && cost === end.cost,
  )!;
  return [...passages, last.passage];
}
