import {blob, rounded, type Line, type Point} from './plane';

/** Beyond the edge of the map. */
export const HORIZON_M = 60_000;

/** The river's middle and its half width, from the bay northwards. */
const RIVER = [
  {x: 500, y: -3900, half: 1150},
  {x: 400, y: -2900, half: 520},
  {x: 100, y: -2200, half: 150},
  {x: 150, y: -1300, half: 115},
  {x: 620, y: -400, half: 110},
  {x: 600, y: 600, half: 110},
  {x: 500, y: 1200, half: 105},
  {x: -50, y: 1900, half: 100},
  {x: -150, y: 2700, half: 100},
  {x: 200, y: 3400, half: 90},
  {x: 250, y: 4100, half: 90},
];
const UPSTREAM = Array.from({length: 50}, (_, i) => ({
  x: 250 + 160 * i + 650 * Math.sin(i * 1.3),
  y: 5000 + 1100 * i,
  half: 80,
}));

// The town's outline, anticlockwise, where it is not the river.
// prettier-ignore
const EDGES: Record<string, Line> = {
  westInland: [[-1500, 4200], [-2300, 3300], [-3100, 2700], [-3000, 1300]],
  westCoast: [[-2900, 400], [-2300, -200], [-2900, -1200], [-2800, -2500], [-1800, -3700]],
  eastCoast: [[2700, -3300], [2800, -2300]],
  eastInland: [[3600, -1500], [3700, 300], [3000, 1500], [2300, 3100], [1200, 3700]],
  wildWestCoast: [[-14000, 3000], [-10000, -600], [-7500, 1600], [-5600, 100], [-4200, 1300]],
  wildEastCoast: [[4200, -2300], [5200, -4600], [7500, -3600], [9500, -6500], [14000, -5000]],
};

function riverside(stretch: typeof RIVER, side: -1 | 1): Point[] {
  const points = stretch.map(({x, y, half}): Point => [x + side * half, y]);
  return side < 0 ? points : points.reverse();
}

/** The built-up land on each side of the river. */
export const banks = {
  west: rounded([
    ...riverside(RIVER, -1),
    ...EDGES.westInland,
    ...EDGES.westCoast,
  ]),
  east: rounded([
    ...riverside(RIVER, 1),
    ...EDGES.eastCoast,
    ...EDGES.eastInland,
  ]),
};

export const mainland = [
  rounded([
    ...riverside([...RIVER, ...UPSTREAM], -1),
    [-HORIZON_M, HORIZON_M],
    [-HORIZON_M, 0],
    ...EDGES.wildWestCoast,
    ...EDGES.westCoast,
  ]),
  rounded([
    ...riverside([...RIVER, ...UPSTREAM], 1),
    ...EDGES.eastCoast,
    ...EDGES.wildEastCoast,
    [HORIZON_M, 0],
    [HORIZON_M, HORIZON_M],
  ]),
];

export const woods = [
  blob([-4700, 4200], 1300, 1700),
  blob([-1500, 6100], 1400, 1000),
  blob([3900, 5000], 1500, 1500),
  blob([5500, 200], 1100, 1900),
];
