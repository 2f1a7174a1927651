import polyline from '@mapbox/polyline';
import type {LatLon} from '../geo';

export function encodeLine(line: readonly LatLon[]): string {
  return polyline.encode(line.map(({lat, lon}) => [lat, lon]));
}

export function decodeLine(encoded: string): LatLon[] {
  return polyline.decode(encoded).map(([lat, lon]) => ({lat, lon}));
}
