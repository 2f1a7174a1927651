import type {LatLon} from '../geo';

/** Web Mercator: 0 to 1 across the world, from its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

export function project({lat, lon}: LatLon): WorldPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unproject({x, y}: WorldPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}
