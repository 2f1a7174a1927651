import FlatQueue from 'flatqueue';
import {getDistance} from 'geolib';
import type {LatLon} from './latLon';

export const METRES_PER_DEGREE = 111_319.5;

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
  const keys = new Float64Array(places.length);
  let nearest = 0;
  for (let i = 0; i < places.length; i++) {
    const {lat, lon} = places[i];
    const north = lat - from.lat;
    const east =
      (lon - from.lon) * Math.cos((lat + from.lat) * HALF_RADIAN_PER_DEGREE);
    keys[i] = north * north + east * east;
    if (keys[i] < keys[nearest]) {
      nearest = i;
    }
  }
  // Most callers stop here, before any queue is filled.
  if (places.length > 0) {
    yield places[nearest];
  }

  const queue = new FlatQueue<Place>();
  for (let i = 0; i < places.length; i++) {
    if (i !== nearest) {
      queue.push(places[i], keys[i]);
    }
  }
  for (let place = queue.pop(); place; place = queue.pop()) {
    yield place;
  }
}
