import FlatQueue from 'flatqueue';
import {COST_PER_M, NODE_BITS, NODE_MASK} from '../graph';
import type {Search} from './search';

/** One step fewer is worth this much more travel. */
const STEP_COST = 25 * COST_PER_M;
/** A way with no name is harder to follow, so counts as this much longer. */
const UNNAMED_SURCHARGE = 0.05;
/** An edge this short is part of a corner, whatever its name. */
const CORNER_M = 15;
/** The way still to go will have steps too. Expecting some saves much work. */
const LIKELY_EFFORT = 1.08;

/** A way from a node to the goal. */
export interface Trail {
  id: number;
  cost: number;
  /** The cost, with what its steps and unnamed ways add. */
  effort: number;
  /** The street that it sets off on; undefined while it has none. */
  street: string | null | undefined;
  /** Its first arc; -1 where it passes to a twin or leaves for the goal. */
  arc: number;
  rest: Trail | null;
}

/** Trails that can still reach the start within `mostCost`, easiest first. */
export class Trails {
  private readonly search: Search;
  private readonly mostCost: number;
  private readonly queue = new FlatQueue<Trail>();
  private readonly extended = new Map<number, Trail[]>();

  constructor(search: Search, mostCost: number) {
    this.search = search;
    this.mostCost = mostCost;
  }

  add(trail: Trail, costBefore = this.search.costAt(trail.id)): void {
    if (costBefore + trail.cost <= this.mostCost) {
      this.queue.push(trail, (costBefore * LIKELY_EFFORT + trail.effort) | 0);
    }
  }

  /** There is always one, since each can go on by the search's own way. */
  next(): Trail {
    for (;;) {
      const trail = this.queue.pop()!;
      const rivals = this.extended.get(trail.id);
      if (!rivals || !isBeaten(trail, rivals)) {
        this.extended.set(trail.id, rivals ? rivals.concat(trail) : [trail]);
        return trail;
      }
    }
  }

  extend(rest: Trail): void {
    const {id, cost, effort, street} = rest;
    const visit = this.search.visits[id >> NODE_BITS]!;
    const {piece} = visit;
    const {nextArc, head, arcCost} = piece;
    const node = id & NODE_MASK;
    if (piece.twin[node] >= 0) {
      this.add({id: piece.twin[node], cost, effort, street, arc: -1, rest});
    }
    const spare = this.mostCost - cost;
    for (let back = piece.firstArc[node]; back >= 0; back = nextArc[back]) {
      const arc = back ^ 1;
      const added = arcCost[arc];
      const costBefore = visit.cost[head[back]];
      if (costBefore + added <= spare && back !== rest.arc) {
        const trail = {
          id: id - node + head[back],
          cost: cost + added,
          effort: effort + added,
          street,
          arc,
          rest,
        };
        const kind = piece.kinds[piece.kindOf[arc >> 1]];
        if (kind.way !== 'crossing' && piece.spanM[arc >> 1] > CORNER_M) {
          trail.street = kind.street;
          if (street !== undefined && street !== kind.street) {
            trail.effort += STEP_COST;
          }
          if (kind.street === null) {
            trail.effort += Math.round(added * UNNAMED_SURCHARGE);
          }
        }
        this.add(trail, costBefore);
      }
    }
  }
}

/** By an earlier trail from its node on its street, or one a whole step easier. */
function isBeaten({effort, street}: Trail, rivals: Trail[]): boolean {
  for (let i = 0; i < rivals.length; i++) {
    if (rivals[i].street === street || rivals[i].effort + STEP_COST <= effort) {
      return true;
    }
  }
  return false;
}
