import {NODE_BITS, type PieceFile} from './format';
import {unpackIntegers} from './integers';
import {unpackKinds, type EdgeKind} from './kinds';
import type {Point} from './plane';

/** Costs are whole numbers, which an interpreter adds much faster. */
export const COST_PER_M = 100;
/** The cost of going against a one-way edge, and of an unreached node. */
export const NO_WAY = 2 ** 28;

/**
 * Edge `e` has two arcs: `2e` runs along it and `2e + 1` against it, so an
 * arc starts at `head[arc ^ 1]`. In every array -1 means none.
 */
export interface Piece {
  cell: number;
  x: Int32Array;
  y: Int32Array;
  /** The same node in the next piece. Where three or four meet, a ring. */
  twin: Int32Array;
  /** With `nextArc`, a linked list of the arcs that leave a node. */
  firstArc: Int32Array;
  nextArc: Int32Array;
  head: Uint16Array;
  arcCost: Int32Array;
  /** Each edge's length, rounded up. */
  spanM: Uint16Array;
  kindOf: Int32Array;
  kinds: EdgeKind[];
  firstBend: Int32Array;
  bendX: Int32Array;
  bendY: Int32Array;
  /** Left packed, as few points are far enough from a street to need them. */
  shores: string;
}

export function decodePiece(cell: number, file: PieceFile): Piece {
  const x = unpackIntegers(file.x);
  const y = unpackIntegers(file.y);
  const nodeCount = x.length;
  for (let node = 1; node < nodeCount; node++) {
    x[node] += x[node - 1];
    y[node] += y[node - 1];
  }

  const twin = new Int32Array(nodeCount).fill(-1);
  const twins = unpackIntegers(file.twins);
  for (let i = 0; i < twins.length; i += 3) {
    twin[twins[i]] = (twins[i + 1] << NODE_BITS) | twins[i + 2];
  }
  return {cell, x, y, twin, shores: file.shores, ...decodeEdges(file, x, y)};
}

function decodeEdges(file: PieceFile, x: Int32Array, y: Int32Array) {
  const kinds = unpackKinds(file);
  const {ceil, sqrt} = Math;
  const tails = unpackIntegers(file.tails);
  const heads = unpackIntegers(file.heads);
  const kindOf = unpackIntegers(file.kindOf);
  const bendCounts = unpackIntegers(file.bendCounts);
  const bendX = unpackIntegers(file.bendX);
  const bendY = unpackIntegers(file.bendY);
  const edgeCount = tails.length;
  const firstArc = new Int32Array(x.length).fill(-1);
  const nextArc = new Int32Array(edgeCount * 2);
  const head = new Uint16Array(edgeCount * 2);
  const arcCost = new Int32Array(edgeCount * 2);
  const spanM = new Uint16Array(edgeCount);
  const firstBend = new Int32Array(edgeCount + 1);

  let from = 0;
  let bend = 0;
  for (let edge = 0; edge < edgeCount; edge++) {
    from += tails[edge];
    const to = from + heads[edge];
    let atX = x[from];
    let atY = y[from];
    let metres = 0;
    for (const end = bend + bendCounts[edge]; bend < end; bend++) {
      const east = bendX[bend];
      const north = bendY[bend];
      metres += sqrt(east * east + north * north);
      bendX[bend] = atX += east;
      bendY[bend] = atY += north;
    }
    const east = x[to] - atX;
    const north = y[to] - atY;
    metres += sqrt(east * east + north * north);
    firstBend[edge + 1] = bend;
    spanM[edge] = ceil(metres);

    const {forward, backward} = kinds[kindOf[edge]];
    const along = edge * 2;
    const against = along + 1;
    head[along] = to;
    arcCost[along] = forward ? ceil(metres * forward) : NO_WAY;
    nextArc[along] = firstArc[from];
    firstArc[from] = along;
    head[against] = from;
    arcCost[against] = backward ? ceil(metres * backward) : NO_WAY;
    nextArc[against] = firstArc[to];
    firstArc[to] = against;
  }
  return {
    firstArc,
    nextArc,
    head,
    arcCost,
    spanM,
    kindOf,
    kinds,
    firstBend,
    bendX,
    bendY,
  };
}

export function edgeKind(piece: Piece, edge: number): EdgeKind {
  return piece.kinds[piece.kindOf[edge]];
}

export function edgeLine(piece: Piece, edge: number): Point[] {
  const {x, y, head, firstBend, bendX, bendY} = piece;
  const from = head[edge * 2 + 1];
  const to = head[edge * 2];
  const line = [{x: x[from], y: y[from]}];
  for (let bend = firstBend[edge]; bend < firstBend[edge + 1]; bend++) {
    line.push({x: bendX[bend], y: bendY[bend]});
  }
  line.push({x: x[to], y: y[to]});
  return line;
}
