import type {City} from '../../src/core/city';
import {METRES_PER_DEGREE, type LatLon} from '../../src/core/geo';
import {blob, type Point} from './plane';

// In the open Atlantic, where no real town is.
const CENTRE = {lat: 36, lon: -45};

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
  bank: 'west' | 'east';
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
