import type {Feature, Geometry} from 'geojson';
import type {City} from '../../src/core/city';
import type {LatLon} from '../../src/core/geo';
import type {StreetWay} from '../../tools/streets';

/** Metres east and north of the town's centre. */
export function townPoint(east: number, north: number): LatLon {
  return {lat: 10 + north / 111_200, lon: 20 + east / 109_500};
}

const southWest = townPoint(-1300, -1300);
const northEast = townPoint(1300, 1300);

/** A slanted grid of streets, cut by a river that is 100 m wide. */
export const riverTown: City = {
  id: 'river-town',
  name: 'River Town',
  feedUrl: '',
  centre: townPoint(0, 0),
  bounds: {
    west: southWest.lon,
    south: southWest.lat,
    east: northEast.lon,
    north: northEast.lat,
  },
};

const BLOCKS = Array.from({length: 17}, (_, i) => i);

function junction(column: number, row: number) {
  const [east, north] = [(column - 8) * 130, (row - 8) * 130];
  return {
    id: 1 + row * BLOCKS.length + column,
    ...townPoint(east + north / 5, north - east / 5),
  };
}

export const riverTownWays: StreetWay[] = BLOCKS.flatMap(n => [
  {
    tags: {highway: 'residential', name: `West ${n + 4}th Street`},
    nodes: BLOCKS.map(column => junction(column, n)),
  },
  {
    tags: {highway: 'residential', name: `${n + 4}th Avenue`},
    nodes: BLOCKS.map(row => junction(n, row)),
  },
]);

const position = ({lat, lon}: LatLon) => [lon, lat];

function feature(
  layer: string,
  properties: object,
  geometry: Geometry,
): Feature {
  return {type: 'Feature', properties: {layer, ...properties}, geometry};
}

function road(kind: string, detail: string, name: string, points: LatLon[]) {
  return feature(
    'roads',
    {kind, kind_detail: detail, name},
    {type: 'LineString', coordinates: points.map(position)},
  );
}

function strip(
  layer: string,
  kind: string,
  west: number,
  east: number,
  reach: number,
) {
  const ring = [
    [west, -reach],
    [east, -reach],
    [east, reach],
    [west, reach],
    [west, -reach],
  ];
  return feature(
    layer,
    {kind},
    {
      type: 'Polygon',
      coordinates: [ring.map(([x, y]) => position(townPoint(x, y)))],
    },
  );
}

function place(
  name: string,
  kind: string,
  detail: string,
  east: number,
  north: number,
) {
  return feature(
    'places',
    {kind, kind_detail: detail, name},
    {type: 'Point', coordinates: position(townPoint(east, north))},
  );
}

export const riverTownFeatures: Feature[] = [
  strip('water', 'water', -50, 50, 20_000),
  strip('landuse', 'park', -400, 0, 200),
  strip('buildings', 'building', 500, 600, 50),
  road('path', 'footway', '', [townPoint(-380, 0), townPoint(-100, 90)]),
  road('minor_road', 'service', '', [townPoint(300, 0), townPoint(900, 0)]),
  road('path', 'sidewalk', 'Sidewalk Walk', [
    townPoint(300, 20),
    townPoint(900, 20),
  ]),
  ...riverTownWays.map(({tags, nodes}) =>
    road('minor_road', 'residential', tags.name, nodes),
  ),
  place('Westbank', 'neighbourhood', 'neighbourhood', -150, 0),
  place(
    'Eastfield Waterfront District',
    'neighbourhood',
    'neighbourhood',
    1000,
    -600,
  ),
  place('Uptown', 'neighbourhood', 'neighbourhood', -900, 1100),
  place('Riverton', 'locality', 'town', -900, -1100),
];
