import {COST_PER_M, edgeKind, NODE_BITS, type Piece} from '../graph';
import type {Anchor} from './snap';

/** A dock this near a corner is at it, so needs no ride round the block. */
const AT_THE_CORNER_M = 3;

/** Travel on one edge, between two distances from its first node. */
export interface Passage {
  piece: Piece;
  edge: number;
  fromM: number;
  toM: number;
}

/** A way between an anchor and one end of its edge. */
export interface Ramp {
  /** The node at that end, as known across pieces. */
  id: number;
  passage: Passage;
  cost: number;
}

/** Infinite against a one-way edge. */
export function costOf({piece, edge, fromM, toM}: Passage): number {
  const {forward, backward} = edgeKind(piece, edge);
  const metres = Math.abs(toM - fromM);
  const wrongWay = metres < AT_THE_CORNER_M ? COST_PER_M : Infinity;
  return Math.ceil(metres * ((toM > fromM ? forward : backward) || wrongWay));
}

export function rampsOf(anchor: Anchor, role: 'start' | 'goal'): Ramp[] {
  const {piece, edge, alongM, edgeM} = anchor;
  return [edgeM, 0]
    .map((endM, side) => {
      const passage =
        role === 'start'
          ? {piece, edge, fromM: alongM, toM: endM}
          : {piece, edge, fromM: endM, toM: alongM};
      return {
        id: (piece.cell << NODE_BITS) | piece.head[edge * 2 + side],
        passage,
        cost: costOf(passage),
      };
    })
    .filter(ramp => ramp.cost < Infinity);
}

/** The way between two anchors that meets no node, if they share an edge. */
export function directPassage(start: Anchor, goal: Anchor): Passage | null {
  const {piece, edge} = start;
  return piece.cell === goal.piece.cell && edge === goal.edge
    ? {piece, edge, fromM: start.alongM, toM: goal.alongM}
    : null;
}

export function wholeArc(piece: Piece, arc: number): Passage {
  const edge = arc >> 1;
  return arc & 1
    ? {piece, edge, fromM: Infinity, toM: 0}
    : {piece, edge, fromM: 0, toM: Infinity};
}
