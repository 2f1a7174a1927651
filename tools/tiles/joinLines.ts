import RBush from 'rbush';
import {boxAround, distance, type Box, type Point} from './geometry';

// Neighbouring tiles round the same crossing of their edge differently.
const MEETING_UNITS = 2;
const SHARPEST_TURN_COSINE = Math.cos((2 * Math.PI) / 3);

/** Line n starts at end 2n and stops at end 2n + 1. */
interface LineEnd extends Box {
  id: number;
  outward: Point;
}

function endOf(id: number, tip: Point, next: Point): LineEnd {
  const length = distance(tip, next);
  return {
    id,
    outward: {x: (tip.x - next.x) / length, y: (tip.y - next.y) / length},
    ...boxAround([tip], MEETING_UNITS / 2),
  };
}

/** Pairs the ends that meet, the straightest pairs first. */
function pairEnds(lines: Point[][]): Map<number, number> {
  const ends = lines.flatMap((line, n) => [
    endOf(2 * n, line[0], line[1]),
    endOf(2 * n + 1, line[line.length - 1], line[line.length - 2]),
  ]);
  const index = new RBush<LineEnd>().load(ends);
  const meetings = ends.flatMap(a =>
    index
      .search(a)
      .filter(b => b.id >> 1 > a.id >> 1)
      .map(b => ({
        a: a.id,
        b: b.id,
        cosine: -(a.outward.x * b.outward.x + a.outward.y * b.outward.y),
      }))
      .filter(({cosine}) => cosine >= SHARPEST_TURN_COSINE),
  );
  const partners = new Map<number, number>();
  for (const {a, b} of meetings.sort((p, q) => q.cosine - p.cosine)) {
    if (!partners.has(a) && !partners.has(b)) {
      partners.set(a, b).set(b, a);
    }
  }
  return partners;
}

/** Chains lines that continue one another, across junctions and tile edges. */
export function joinLines(lines: Point[][]): Point[][] {
  const partners = pairEnds(lines);
  const used = new Set<number>();
  const ends = Array.from({length: lines.length * 2}, (_, id) => id);
  const chains: Point[][] = [];
  // Loose ends go first, so that only loops are entered in the middle.
  for (const start of [...ends.filter(id => !partners.has(id)), ...ends]) {
    const chain: Point[] = [];
    let end: number | undefined = start;
    while (end !== undefined && !used.has(end >> 1)) {
      const line = lines[end >> 1];
      used.add(end >> 1);
      chain.pop();
      chain.push(...(end & 1 ? [...line].reverse() : line));
      end = partners.get(end ^ 1);
    }
    if (chain.length > 0) {
      chains.push(chain);
    }
  }
  return chains;
}
