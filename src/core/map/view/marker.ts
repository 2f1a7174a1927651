import type {LiveStation} from '../../stations';
import type {WorldPoint} from '../mercator';

export interface StationMarker extends WorldPoint {
  kind: 'station';
  station: LiveStation;
  featured: boolean;
}

export interface ClusterMarker extends WorldPoint {
  kind: 'cluster';
  /** The id of one of its stations, which outlasts most polls. */
  id: string;
  stations: number;
  free: number;
}

export type Marker = StationMarker | ClusterMarker;

export function markerKey(marker: Marker): string {
  return `${marker.kind} ${marker.kind === 'station' ? marker.station.id : marker.id}`;
}
