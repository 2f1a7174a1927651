import {
  edgeKind,
  edgeLine,
  lengthOf,
  metresBetween,
  nearestOnSegment,
  unpackShores,
  waterBetween,
  type Graph,
  type Piece,
  type Point,
} from '../graph';

/** A point farther than this from every usable edge is off the map. */
export const SNAP_REACH_M = 400;
/** A fix has no height, so one is on a bridge only if this close to it... */
const ON_BRIDGE_M = 30;
/** ...and the ground's nearest edge is this much farther. */
const BRIDGE_HANDICAP_M = 80;
/** Narrower water is within the error of a drawn shore. */
const LEAST_WATER_M = 10;
const A_FEW_PACES_M = 30;

/** Where a point joins the streets. */
export interface Anchor {
  piece: Piece;
  edge: number;
  edgeM: number;
  /** From the edge's first node to `point`. */
  alongM: number;
  point: Point;
  /** The point that was asked for, `gapM` from `point`. */
  origin: Point;
  gapM: number;
}

interface Best {
  anchor: Anchor | null;
  score: number;
  /** The shores that the way to it may not cross. */
  shores: Point[][];
}

/**
 * The nearest point of the nearest usable edge on this side of any water. Null
 * when off the map.
 */
export async function snap(graph: Graph, to: Point): Promise<Anchor | null> {
  const piecesWithin = (reachM: number) =>
    Promise.all(
      graph.grid
        .cellsNear(to, reachM)
        .filter(cell => graph.networks[cell].length > 0)
        .map(cell => graph.piece(cell)),
    );
  const shoresOf = (pieces: Piece[]) =>
    pieces.flatMap(piece => unpackShores(piece.shores));

  // No edge leaves its cell, so the next cells matter only near a border.
  const best: Best = {anchor: null, score: SNAP_REACH_M, shores: []};
  const home = await piecesWithin(0);
  home.forEach(piece => searchPiece(piece, to, best));
  const near = await piecesWithin(best.score);
  near
    .filter(piece => !home.includes(piece))
    .forEach(piece => searchPiece(piece, to, best));
  const {anchor} = best;
  if (
    !anchor ||
    anchor.gapM < LEAST_WATER_M ||
    waterBetween(to, anchor.point, shoresOf(near)) < LEAST_WATER_M
  ) {
    return anchor;
  }

  const all = await piecesWithin(SNAP_REACH_M);
  const dry: Best = {anchor: null, score: SNAP_REACH_M, shores: shoresOf(all)};
  all.forEach(piece => searchPiece(piece, to, dry));
  return dry.anchor;
}

export function networkOf({piece, edge}: Anchor): number {
  return edgeKind(piece, edge).network;
}

/** Whether two points are nearer to each other than either is to a street. */
export function needsNoStreet(a: Anchor, b: Anchor): boolean {
  return (
    metresBetween(a.origin, b.origin) < Math.min(a.gapM, b.gapM, A_FEW_PACES_M)
  );
}

function searchPiece(piece: Piece, to: Point, best: Best): void {
  const {x, y, head, spanM} = piece;
  const toX = Math.round(to.x);
  const toY = Math.round(to.y);
  let withinM = Math.ceil(best.score) + 1;
  for (let edge = spanM.length - 1; edge >= 0; edge--) {
    // All of an edge lies within its own length of either end.
    const reachM = withinM + spanM[edge];
    const end = head[edge * 2];
    const north = y[end] - toY;
    if (north < reachM && north > -reachM) {
      const east = x[end] - toX;
      if (east * east + north * north < reachM * reachM) {
        searchEdge(piece, edge, to, best);
        withinM = Math.ceil(best.score) + 1;
      }
    }
  }
}

function searchEdge(piece: Piece, edge: number, to: Point, best: Best): void {
  const {offGround} = edgeKind(piece, edge);
  const line = edgeLine(piece, edge);
  for (let i = 1; i < line.length; i++) {
    const point = nearestOnSegment(to, line[i - 1], line[i]);
    const gapM = metresBetween(to, point);
    const score = offGround ? gapM + BRIDGE_HANDICAP_M : gapM;
    if (
      score < best.score &&
      (!offGround || gapM <= ON_BRIDGE_M) &&
      waterBetween(to, point, best.shores) < LEAST_WATER_M
    ) {
      const alongM = lengthOf(line.slice(0, i).concat(point));
      best.score = score;
      best.anchor = {
        piece,
        edge,
        edgeM: lengthOf(line),
        alongM,
        point,
        origin: to,
        gapM,
      };
    }
  }
}
