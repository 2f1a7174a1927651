import {
  COST_PER_M,
  NO_WAY,
  NODE_BITS,
  NODE_MASK,
  type Graph,
  type Piece,
  type Point,
} from '../graph';
import type {Pace} from './pace';
import {costOf, directPassage, rampsOf} from './passage';
import {networkOf, type Anchor} from './snap';

/** A bucket spans about 5 m of estimated cost. */
const BUCKET_BITS = 9;
/** The aim is the goal rounded to whole metres, so may be this much farther. */
const AIM_ERROR = COST_PER_M;
const NODES_PER_BURST = 1500;

/** What one search knows of one piece. */
interface Visit {
  piece: Piece;
  /** The cheapest way yet from the start to each node. */
  cost: Int32Array;
  /** 1 where that cost has still to be passed on to the node's neighbours. */
  open: Uint8Array;
}

/**
 * A* from one start to any number of goals in turn, each building on the work
 * done for the last. Open nodes wait in buckets by estimated cost, since a heap
 * would take most of the time without a JIT. A bucket is unordered, so a node
 * reopens when its cost falls, and the result is exact.
 */
export class Search {
  readonly start: Anchor;
  /** By cell. */
  readonly visits: (Visit | undefined)[];
  private readonly graph: Graph;
  private readonly pace: Pace;
  private buckets: (number[] | undefined)[] = [];
  private bucket = 0;
  /** The estimated cost at which bucket 0 begins. */
  private floor = 0;
  private aim: Point = {x: 0, y: 0};

  constructor(graph: Graph, start: Anchor, pace: Pace) {
    this.graph = graph;
    this.start = start;
    this.pace = pace;
    this.visits = new Array(graph.grid.cellCount);
    const {cost, open} = this.visit(start.piece);
    this.buckets[0] = rampsOf(start, 'start').map(ramp => {
      const node = ramp.id & NODE_MASK;
      cost[node] = Math.min(cost[node], ramp.cost);
      open[node] = 1;
      return ramp.id;
    });
  }

  /** The least cost to `goal`; Infinity if there is no way within `limit`. */
  async costTo(goal: Anchor, limit = Infinity): Promise<number> {
    if (networkOf(goal) !== networkOf(this.start)) {
      return Infinity;
    }
    const {cost} = this.visits[goal.piece.cell] ?? this.visit(goal.piece);
    const ramps = rampsOf(goal, 'goal');
    const direct = directPassage(this.start, goal);
    let best = direct ? costOf(direct) : Infinity;

    this.aimAt(goal.point);
    await this.run(() => {
      for (let i = 0; i < ramps.length; i++) {
        best = Math.min(best, cost[ramps[i].id & NODE_MASK] + ramps[i].cost);
      }
      return Math.min(best, limit);
    });
    return best < NO_WAY && best <= limit ? best : Infinity;
  }

  /** Finds the cost of each node on a route to the last goal within `limit`. */
  widen(limit: number): Promise<void> {
    return this.run(() => limit);
  }

  costAt(id: number): number {
    return this.visits[id >> NODE_BITS]?.cost[id & NODE_MASK] ?? NO_WAY;
  }

  private async run(bound: () => number): Promise<void> {
    for (let need; (need = this.burst(bound)) !== 'nothing';) {
      if (need !== 'rest') {
        this.visit(await this.graph.piece(need));
      }
      await this.pace();
    }
  }

  private visit(piece: Piece): Visit {
    const nodeCount = piece.x.length;
    return (this.visits[piece.cell] = {
      piece,
      cost: new Int32Array(nodeCount).fill(NO_WAY),
      open: new Uint8Array(nodeCount),
    });
  }

  private aimAt(goal: Point): void {
    const waiting = this.buckets;
    const {x, y} = this.start.point;
    this.aim = {x: Math.round(goal.x), y: Math.round(goal.y)};
    this.floor =
      (Math.floor(Math.hypot(this.aim.x - x, this.aim.y - y)) - 1) * COST_PER_M;
    this.buckets = [];
    this.bucket = 0;
    waiting.forEach(ids => ids?.forEach(id => this.enqueue(id)));
  }

  private enqueue(id: number): void {
    const {piece, cost, open} = this.visits[id >> NODE_BITS]!;
    const node = id & NODE_MASK;
    if (open[node]) {
      const east = piece.x[node] - this.aim.x;
      const north = piece.y[node] - this.aim.y;
      const ahead = Math.sqrt(east * east + north * north) * COST_PER_M;
      const bucket = (cost[node] - this.floor + ahead) >> BUCKET_BITS;
      (this.buckets[bucket] ??= []).push(id);
    }
  }

  /** Works until it is done, is due a rest, or needs the piece of a cell. */
  private burst(bound: () => number): 'nothing' | 'rest' | number {
    let work = 0;
    while (
      this.floor + (this.bucket << BUCKET_BITS) <= bound() + AIM_ERROR &&
      this.bucket < this.buckets.length
    ) {
      const ids = this.buckets[this.bucket];
      if (ids) {
        const missingCell = this.expand(ids);
        if (missingCell >= 0) {
          return missingCell;
        }
        this.buckets[this.bucket] = undefined;
        work += ids.length;
      }
      this.bucket++;
      if (work > NODES_PER_BURST) {
        return 'rest';
      }
    }
    return 'nothing';
  }

  /** Closes a bucket's nodes. Gives the cell that stopped it, or else -1. */
  private expand(ids: number[]): number {
    // The hot loop: imports are copied to locals and `enqueue` is written out.
    const {visits, buckets, floor} = this;
    const {x: aimX, y: aimY} = this.aim;
    const {sqrt} = Math;
    const nodeBits = NODE_BITS;
    const nodeMask = NODE_MASK;
    const costPerM = COST_PER_M;
    for (let i = 0; i < ids.length; i++) {
      const id = ids[i];
      const node = id & nodeMask;
      const {piece, cost, open} = visits[id >> nodeBits]!;
      if (open[node] === 0) {
        continue;
      }
      const here = cost[node];
      const twin = piece.twin[node];
      if (twin >= 0) {
        const next = visits[twin >> nodeBits];
        if (!next) {
          return twin >> nodeBits;
        }
        if (here < next.cost[twin & nodeMask]) {
          next.cost[twin & nodeMask] = here;
          next.open[twin & nodeMask] = 1;
          ids.push(twin);
        }
      }
      open[node] = 0;
      const {nextArc, head, arcCost} = piece;
      for (let arc = piece.firstArc[node]; arc >= 0; arc = nextArc[arc]) {
        const to = head[arc];
        const there = here + arcCost[arc];
        if (there < cost[to]) {
          cost[to] = there;
          open[to] = 1;
          const east = piece.x[to] - aimX;
          const north = piece.y[to] - aimY;
          const ahead = sqrt(east * east + north * north) * costPerM;
          const bucket = (there - floor + ahead) >> BUCKET_BITS;
          (buckets[bucket] ??= []).push(id - node + to);
        }
      }
    }
    return -1;
  }
}
