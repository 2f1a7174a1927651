import FlatQueue from 'flatqueue';
import {COST_PER_M, NODE_BITS, NODE_MASK} from '../graph';
import type {Search} from './search';

/** One step fewer is worth this much more travel. */
const STEP_COST = 25 * COST_PER_M;
/** A way with no name is harder to follow, so counts as this much longer. */
const UNNAMED_SURCHARGE = 0.05;
/** An edge this short is part of a corner, whatever its name. */
const CORNER_M = 15;

/** A way from a node to the goal. */
interface Trail {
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

  add(trail: Trail): void {
    const costBefore = this.search.costAt(trail.id);
    if (costBefore + trail.cost <= this.mostCost && !this.isBeaten(trail)) {
      this.queue.push(trail, costBefore + trail.effort);
    }
  }

  /** There is always one, since each can go on by the search's own way. */
  next(): Trail {
    return this.queue.pop()!;
  }

  extend(rest: Trail): void {
    if (this.isBeaten(rest)) {
      return;
    }
    const {id, cost, effort, street} = rest;
    this.extended.set(id, this.extended.get(id)?.concat(rest) ?? [rest]);
    const {piece, cost: costBefore} = this.search.visits[id >> NODE_BITS]!;
    const {nextArc, head, arcCost} = piece;
    const node = id & NODE_MASK;
    if (piece.twin[node] >= 0) {
      this.add({id: piece.twin[node], cost, effort, street, arc: -1, rest});
    }
    const spare = this.mostCost - cost;
    for (let back = piece.firstArc[node]; back >= 0; back = nextArc[back]) {
      const arc = back ^ 1;
      const added = arcCost[arc];
      if (costBefore[head[back]] + added <= spare) {
        const kind = piece.kinds[piece.kindOf[arc >> 1]];
        const isTold =
          kind.way !== 'crossing' && piece.spanM[arc >> 1] > CORNER_M;
        const isStep = isTold && street !== undefined && kind.street !== street;
        const surcharge =
          isTold && !kind.street ? added * UNNAMED_SURCHARGE : 0;
        this.add({
          id: id - node + head[back],
          cost: cost + added,
          effort: (effort + added + surcharge + (isStep ? STEP_COST : 0)) | 0,
          street: isTold ? kind.street : street,
          arc,
          rest,
        });
      }
    }
  }

  /** By an easier trail from its node on its street, or a whole step easier. */
  private isBeaten({id, effort, street}: Trail): boolean {
    const rivals = this.extended.get(id);
    return (
      rivals !== undefined &&
      (rivals[0].effort + STEP_COST <= effort ||
        rivals.some(rival => rival.street === street))
    );
  }
}
