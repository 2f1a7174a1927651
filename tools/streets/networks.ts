import {lengthOf} from '../../src/core/routing/graph';
import type {Edge, Vertex} from './edge';

/** A network this long is real even if it nearly touches another. */
const SURELY_REAL_M = 100_000;
const LEAST_ISLAND_M = 1000;
/** Vertices in the same or touching squares of this side count as close. */
const CLOSE_M = 40;

/**
 * Numbers the networks, within which every edge leads to every other, from the
 * longest down. It drops fragments, such as paths behind a private gate, since
 * a rider snapped to one would be stranded beside a good street.
 */
export function keepNetworks(groups: readonly Edge[][]): Edge[] {
  const candidates = groups
    .map(members => ({
      members,
      metres: members.reduce((sum, {line}) => sum + lengthOf(line), 0),
    }))
    .sort((a, b) => b.metres - a.metres);

  const taken = new Set<number>();
  const isClose = ({x, y}: Vertex) =>
    [-CLOSE_M, 0, CLOSE_M].some((east, _, steps) =>
      steps.some(north => taken.has(squareOf(x + east, y + north))),
    );
  const networks: Edge[][] = [];
  for (const {members, metres} of candidates) {
    if (
      networks.length === 0 ||
      metres >= SURELY_REAL_M ||
      (metres >= LEAST_ISLAND_M &&
        !members.some(({line}) => line.some(isClose)))
    ) {
      for (const edge of members) {
        edge.network = networks.length;
        edge.line.forEach(({x, y}) => taken.add(squareOf(x, y)));
      }
      networks.push(members);
    }
  }
  return networks.flat();
}

function squareOf(x: number, y: number): number {
  return Math.floor(x / CLOSE_M) * 2 ** 15 + Math.floor(y / CLOSE_M);
}
