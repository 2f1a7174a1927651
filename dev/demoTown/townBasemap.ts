import type {Feature, Geometry, Position} from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type {StreetWay} from '../../tools/streets/streetWay';
import {
  BASEMAP_EXTENT,
  type Basemap,
  type BasemapFeature,
} from '../../tools/tiles/basemap';
import {island, largeParks, neighbourhoods, toLatLon} from './geography';
import {parkDrives, shoreDrives} from './mainRoads';
import {blob, type Line, type Point} from './plane';
import {banks, HORIZON_M, mainland, woods} from './terrain';
import type {TownPlan} from './townPlan';

type Properties = BasemapFeature['properties'] & {layer: string};

const FEATURE_TYPES = {1: 'point', 2: 'line', 3: 'polygon'} as const;

function position(point: Point): Position {
  const {lat, lon} = toLatLon(point);
  return [lon, lat];
}

function feature(properties: Properties, geometry: Geometry): Feature {
  return {type: 'Feature', properties, geometry};
}

function area(layer: string, kind: string, ...rings: Line[]): Feature {
  const coordinates = rings.map(ring => ring.map(position));
  return feature({layer, kind}, {type: 'Polygon', coordinates});
}

function label(layer: string, kind: string, name: string, at: Point): Feature {
  return feature(
    {layer, kind, name},
    {type: 'Point', coordinates: position(at)},
  );
}

function roadKind(highway: string): string {
  if (highway === 'footway' || highway === 'cycleway') {
    return 'path';
  }
  return highway === 'residential' ? 'minor_road' : 'major_road';
}

function road({tags, nodes}: StreetWay): Feature {
  return feature(
    {
      layer: 'roads',
      kind: roadKind(tags.highway),
      kind_detail: tags.highway,
      is_bridge: tags.bridge === 'yes',
      ...(tags.name && {name: tags.name}),
    },
    {type: 'LineString', coordinates: nodes.map(({lat, lon}) => [lon, lat])},
  );
}

/** The town as GeoJSON, with the layers and kinds of the Protomaps schema. */
export function drawTown({ways, squares}: TownPlan): Feature[] {
  const sea = blob([0, 0], 2 * HORIZON_M, 2 * HORIZON_M);
  const ponds = largeParks.map(({centre, radii}) =>
    blob(centre, radii[0] * 0.36, radii[1] * 0.24),
  );
  return [
    area('water', 'ocean', sea, ...mainland, island.shore),
    ...ponds.map(pond => area('water', 'lake', pond)),
    area('landuse', 'park', banks.west, shoreDrives.west),
    area('landuse', 'park', banks.east, shoreDrives.east),
    ...[island.shore, ...parkDrives, ...squares].map(ring =>
      area('landuse', 'park', ring),
    ),
    ...woods.map(wood => area('landuse', 'nature_reserve', wood)),
    ...ways.map(road),
    ...[...neighbourhoods, island].map(({name, centre}) =>
      label('places', 'neighbourhood', name, centre),
    ),
    ...largeParks.map(({name, centre: [x, y]}) =>
      label('pois', 'park', name, [x, y + 260]),
    ),
    label('water', 'bay', 'Sprocket Bay', [400, -3050]),
    label('water', 'river', 'Chain River', [610, 200]),
  ];
}

export function sliceIntoTiles(features: Feature[]): Basemap {
  const tiles = new GeoJSONVT(
    {type: 'FeatureCollection', features},
    {extent: BASEMAP_EXTENT},
  );
  return {
    readTile: async (zoom, column, row) =>
      (tiles.getTile(zoom, column, row)?.features ?? []).map(sliced => {
        const {layer, ...properties} = sliced.tags as Properties;
        const parts = sliced.type === 1 ? [sliced.geometry] : sliced.geometry;
        return {
          layer,
          properties,
          type: FEATURE_TYPES[sliced.type],
          geometry: parts.map(part => part.map(([x, y]) => ({x, y}))),
        };
      }),
  };
}
