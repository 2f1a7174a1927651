import FlatQueue from 'flatqueue';
import {getDistance} from 'geolib';
import type {LatLon} from './latLon';

const ACCURACY_M = 0.1;
const HALF_RADIAN_PER_DEGREE = Math.PI / 360;

/** Great-circle metres. */
export function distanceBetween(from: LatLon, to: LatLon): number {
  return getDistance(from, to, ACCURACY_M);
}

/**
 * Yields places from the nearest outwards, sorting no more than is read.
 * Across a city the flat key orders as the great circle does, and is far
 * cheaper without a JIT.
 */
export function* nearestFirst<Place extends LatLon>(
  from: LatLon,
  places: readonly Place[],
): Generator<Place, void> {
  const queue = new FlatQueue<Place>();
  for (let i = 0; i < places.length; i++) {
    const place = places[i];
    const north = place.lat - from.lat;
    const east =
      (place.lon - from.lon) *
      Math.cos((place.lat + from.lat) * HALF_RADIAN_PER_DEGREE);
    queue.push(place, north * north + east * east);
  }
  for (let place = queue.pop(); place; place = queue.pop()) {
    yield place;
  }
}
