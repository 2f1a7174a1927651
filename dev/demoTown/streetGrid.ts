import {boulevards, type Neighbourhood} from './geography';
import {FAR_M, parkDrives, shoreDrives, type Road} from './mainRoads';
import {
  between,
  closed,
  cut,
  gap,
  isInside,
  segmentsOf,
  type Line,
  type Point,
} from './plane';
import type {StreetNames} from './streetNames';

const BLOCK_LENGTH_M = 210;
const BLOCK_DEPTH_M = 105;
const SHORTEST_STREET_M = 90;
const LINES_EACH_WAY = 30;
const SQUARES_TRIED = 5;

/** The land between a neighbourhood's shore, boulevards and large parks. */
function landOf({bank, centre}: Neighbourhood) {
  const limits = [-FAR_M, ...boulevards.map(({y}) => y), FAR_M];
  const next = limits.findIndex(y => y > centre[1]);
  const band = closed([
    [-FAR_M, limits[next - 1]],
    [FAR_M, limits[next - 1]],
    [FAR_M, limits[next]],
    [-FAR_M, limits[next]],
  ]);
  const outlines = [band, shoreDrives[bank]];
  const edges = [...outlines, ...parkDrives].flatMap(segmentsOf);
  const holds = (point: Point) =>
    outlines.every(ring => isInside(point, ring)) &&
    !parkDrives.some(ring => isInside(point, ring));
  const clip = (from: Point, to: Point) =>
    segmentsOf(cut(from, to, edges)).filter(
      ([a, b]) => gap(a, b) > SHORTEST_STREET_M && holds(between(a, b, 0.5)),
    );
  return {holds, clip};
}

/** Side streets are one-way, in turn each way, between two-way main streets. */
function streetTags(row: number): Road['tags'] {
  return row % 7 === 0
    ? {highway: 'tertiary'}
    : {highway: 'residential', oneway: row % 2 ? 'yes' : '-1'};
}

function avenueTags(column: number): Road['tags'] {
  return column % 4 === 0
    ? {highway: 'secondary', cycleway: 'lane'}
    : {highway: 'residential'};
}

/** A neighbourhood's streets, and the blocks that are garden squares. */
export function layGrid(
  neighbourhood: Neighbourhood,
  names: StreetNames,
  random: () => number,
): {roads: Road[]; squares: Line[]} {
  const land = landOf(neighbourhood);
  const angle = (neighbourhood.turn * Math.PI) / 180;
  const roads: Road[] = [];

  function corner(column: number, row: number): Point {
    const [along, up] = [column * BLOCK_LENGTH_M, row * BLOCK_DEPTH_M];
    return [
      neighbourhood.centre[0] + along * Math.cos(angle) - up * Math.sin(angle),
      neighbourhood.centre[1] + along * Math.sin(angle) + up * Math.cos(angle),
    ];
  }

  function lay(
    from: Point,
    to: Point,
    tags: Road['tags'],
    nextName: () => string,
  ) {
    const stretches = land.clip(from, to);
    if (stretches.length > 0) {
      const name = nextName();
      roads.push(...stretches.map(line => ({tags: {...tags, name}, line})));
    }
  }

  const end = LINES_EACH_WAY;
  for (let i = -end; i <= end; i++) {
    lay(corner(-end, i), corner(end, i), streetTags(i), names.street);
    lay(corner(i, -end), corner(i, end), avenueTags(i), names.avenue);
  }

  const squares = Array.from({length: SQUARES_TRIED}, (_, i) => {
    const column = 2 * i - SQUARES_TRIED;
    const row = Math.floor(random() * 14) - 7;
    return closed([
      corner(column, row),
      corner(column + 1, row),
      corner(column + 1, row + 1),
      corner(column, row + 1),
    ]);
  }).filter(square => square.every(land.holds));
  for (const square of squares) {
    roads.push({tags: {highway: 'footway'}, line: [square[0], square[2]]});
  }

  return {roads, squares};
}
