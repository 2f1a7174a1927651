import {distanceBetween} from './distance';
import type {LatLon} from './latLon';

/** Where the rider is. It lives in memory and is never stored or sent. */
export interface UserPoint extends LatLon {
  readonly source: 'gps' | 'manual';
  readonly accuracyM: number;
}

/** How far a good fix wanders among tall buildings. */
export const JITTER_M = 35;
const MOST_ERROR_ALLOWED_FOR_M = 150;

/** Whether `next` is a real move from `settled`, and not the fix wandering. */
export function isRealMove(settled: UserPoint, next: UserPoint): boolean {
  const isSharper =
    settled.accuracyM > JITTER_M && next.accuracyM < settled.accuracyM / 2;
  return (
    settled.source === 'manual' ||
    next.source === 'manual' ||
    isSharper ||
    distanceBetween(settled, next) >
      JITTER_M + Math.min(next.accuracyM, MOST_ERROR_ALLOWED_FOR_M)
  );
}
