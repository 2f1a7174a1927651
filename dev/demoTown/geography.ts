import type {City} from '../../src/core/city';
import type {LatLon} from '../../src/core/geo';
import {blob, rounded, type Line, type Point} from './plane';

// In the open Atlantic, where no real town is.
const CENTRE = {lat: 36, lon: -45};
const METRES_PER_DEGREE = 111_320;

export function toLatLon([x, y]: Point): LatLon {
  const narrowing = Math.cos((CENTRE.lat * Math.PI) / 180);
  return {
    lat: Number((CENTRE.lat + y / METRES_PER_DEGREE).toFixed(6)),
    lon: Number((CENTRE.lon + x / METRES_PER_DEGREE / narrowing).toFixed(6)),
  };
}

export const demoCity: City = {
  id: 'demo-town',
  name: 'Sprocket Bay',
  feedUrl: '/feeds/demo-town/gbfs.json',
  bounds: {west: -45.07, south: 35.93, east: -44.93, north: 36.07},
  centre: CENTRE,
};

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
  {x: 200, y: 3400, half: 110},
  {x: 250, y: 4100, half: 260},
];

// prettier-ignore
const WEST_COAST: Line = [
  [-1100, 4300], [-2100, 3600], [-2100, 2700], [-2900, 1900], [-3000, 700],
  [-2400, -200], [-2900, -1200], [-2800, -2500], [-1800, -3700],
];
// prettier-ignore
const EAST_COAST: Line = [
  [2700, -3300], [3000, -2100], [2700, -1200], [3400, -200], [3300, 1100],
  [2600, 2000], [2700, 3000], [1700, 4000],
];

export const banks = {
  west: rounded([
    ...RIVER.map(({x, y, half}): Point => [x - half, y]),
    ...WEST_COAST,
  ]),
  east: rounded([
    ...RIVER.map(({x, y, half}): Point => [x + half, y]).reverse(),
    ...EAST_COAST,
  ]),
};

const ISLAND_CENTRE: Point = [480, -3900];
export const island = {
  name: 'Castaway Island',
  centre: ISLAND_CENTRE,
  shore: blob(ISLAND_CENTRE, 480, 400),
};

/** They run east to west across both banks, between the neighbourhoods. */
export const boulevards = [
  {y: -1300, name: 'Tandem Boulevard', bridge: 'Tandem Bridge'},
  {y: 600, name: 'Old Ferry Road'},
  {y: 2500, name: 'Tailwind Boulevard', bridge: 'Tailwind Bridge'},
];

export const footbridge = {y: -2000, name: 'Bell Footbridge'};

export interface Neighbourhood {
  name: string;
  bank: keyof typeof banks;
  centre: Point;
  /** How far its grid of streets is turned, in degrees. */
  turn: number;
}

export const neighbourhoods: Neighbourhood[] = [
  {name: 'Kickstand Point', bank: 'west', centre: [-1400, -2300], turn: 28},
  {name: 'The Hub', bank: 'west', centre: [-700, -300], turn: -16},
  {name: 'Saddle Hill', bank: 'west', centre: [-700, 1400], turn: 22},
  {name: 'Upper Crank', bank: 'west', centre: [-1100, 3300], turn: -24},
  {name: 'Mudguard Docks', bank: 'east', centre: [1800, -2300], turn: -32},
  {name: 'Spokeside', bank: 'east', centre: [1300, -100], turn: 14},
  {name: 'Freewheel', bank: 'east', centre: [1700, 1500], turn: -55},
  {name: 'Pannier Heights', bank: 'east', centre: [1300, 3200], turn: 18},
];

export interface Park {
  name: string;
  centre: Point;
  radii: Point;
}

export const largeParks: Park[] = [
  {name: 'Penny Farthing Park', centre: [-1750, 1500], radii: [560, 680]},
  {name: 'Velodrome Park', centre: [2200, -350], radii: [460, 560]},
];

/** Places that tests can count on. Each is on a street or a path. */
export const landmarks = {
  /** On the west bank. The preview's rider starts here. */
  townHall: toLatLon([-800, -1300]),
  /** On the same bank, 2 km north of the town hall. */
  library: toLatLon([-1400, 600]),
  /** These two face each other over the river, 1.9 km from either bridge. */
  westQuay: toLatLon([380, 600]),
  eastQuay: toLatLon([800, 600]),
  /** No bridge leads here. */
  island: toLatLon(ISLAND_CENTRE),
};
