import type {City} from '../core/city';

export const newYork: City = {
  id: 'new-york',
  name: 'New York',
  feedUrl: 'https://gbfs.citibikenyc.com/gbfs/2.3/gbfs.json',
  bounds: {west: -74.12, south: 40.59, east: -73.8, north: 40.93},
  centre: {lat: 40.7359, lon: -73.9911},
};

/** Read by `npm run map:build` alone. The app never calls these addresses. */
export const newYorkMapSources = {
  tiles: {
    file: 'map/new-york.pmtiles',
    url: 'https://data.source.coop/protomaps/openstreetmap/v4.pmtiles',
  },
  streets: {
    file: 'map/new-york.osm.pbf',
    url: 'https://download.bbbike.org/osm/bbbike/NewYork/NewYork.osm.pbf',
  },
};
