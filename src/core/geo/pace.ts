import {distanceBetween} from './distance';
import type {LatLon} from './latLon';

export const WALK_M_PER_MIN = 80;
export const RIDE_M_PER_MIN = 200;

export interface Stretch {
  distanceM: number;
  durationS: number;
}

export function walkSeconds(metres: number): number {
  return (metres / WALK_M_PER_MIN) * 60;
}

export function straightWalk(from: LatLon, to: LatLon): Stretch {
  const distanceM = distanceBetween(from, to);
  return {distanceM, durationS: walkSeconds(distanceM)};
}

/** The minutes a rider is shown, which are also what thresholds compare. */
export function wholeMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}
