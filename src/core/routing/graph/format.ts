import type {Bounds} from '../../geo';
import type {TravelMode} from '../router';

/** Raise it whenever the builder's output changes, so that packs rebuild. */
export const STREET_FORMAT_VERSION = 3;

/** The side of a piece. Rides go farther, over a fifth as many edges. */
export const PIECE_M: Record<TravelMode, number> = {walk: 1000, ride: 2000};

/** A node is known across pieces as `cell << NODE_BITS | node`. */
export const NODE_BITS = 16;
export const NODE_MASK = (1 << NODE_BITS) - 1;

export interface StreetIndex {
  bounds: Bounds;
  /** For each grid cell, the networks in its piece. Empty if it has none. */
  networks: Record<TravelMode, number[][]>;
}

/** The streets within one grid cell. Each string is a packed list of integers. */
export interface PieceFile {
  /** For each node, metres east and north of the node before. */
  x: string;
  y: string;
  /** Triples: a node on the border, and its cell and number in the next piece. */
  twins: string;
  /** For each edge, its first node less that of the edge before. */
  tails: string;
  /** For each edge, its last node less its first. */
  heads: string;
  /** For each edge, its place in `kinds`. */
  kindOf: string;
  bendCounts: string;
  /** For each bend, metres east and north of the point before it on its edge. */
  bendX: string;
  bendY: string;
  /** The fields of each `EdgeKind`, with its street as a place in `streets`. */
  kinds: string;
  streets: (string | null)[];
  /** The lines where land meets water. */
  shores: string;
}

export function pieceName(mode: TravelMode, cell: number): string {
  return `${mode}-${cell}`;
}
