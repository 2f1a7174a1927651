import Supercluster from 'supercluster';
import type {LiveStation} from '../../stations';
import {project} from '../mercator';
import {TILE_SIZE} from '../tileFormat';
import type {ClusterMarker, Marker} from './marker';

type Tally = Pick<ClusterMarker, 'id' | 'free'>;

const CLUSTER_RADIUS_POINTS = 46;

/** Clusters for this one zoom, which need not be whole. */
export function clusterAt(
  zoom: number,
  stations: readonly LiveStation[],
): Marker[] {
  const level = Math.floor(zoom);
  return new Supercluster<LiveStation, Tally>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE * 2 ** (zoom - level),
    radius: CLUSTER_RADIUS_POINTS,
    map: ({id, category}) => ({id, free: category === 'free' ? 1 : 0}),
    reduce: (tally, {free}) => {
      tally.free += free;
    },
  })
    .load(
      stations.map(station => ({
        type: 'Feature',
        properties: station,
        geometry: {type: 'Point', coordinates: [station.lon, station.lat]},
      })),
    )
    .getClusters([-180, -90, 180, 90], level)
    .map(({properties, geometry}): Marker => {
      const {x, y} = project({
        lon: geometry.coordinates[0],
        lat: geometry.coordinates[1],
      });
      if ('cluster' in properties) {
        const {id, free, point_count: count} = properties;
        return {kind: 'cluster', x, y, id, free, stations: count};
      }
      return {kind: 'station', x, y, station: properties, featured: false};
    });
}
