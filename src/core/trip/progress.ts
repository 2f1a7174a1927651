import type {LatLon, Stretch} from '../geo';
import {totalOf, type Leg, type RoutePlan} from './plan';

export interface Trip extends RoutePlan {
  /** One past the last leg once the rider has arrived. */
  legIndex: number;
  /** Of the current leg, from 0 to 1. */
  shareDone: number;
  /** Where the rider left the line, until the leg is routed again. */
  strayedAt: LatLon | null;
  /**
   * Where a fix cannot tell whether the rider has the bike: at the leg's pickup
   * or dock, or at the target with no dock seen on the way.
   */
  standingAt: 'stop' | 'target' | null;
}

/** Null once the rider has arrived. */
export function currentLeg(trip: Trip): Leg | null {
  return trip.legs[trip.legIndex] ?? null;
}

/** True from reaching the pickup until leaving the dock. */
export function mayHaveBike(trip: Trip): boolean {
  return currentLeg(trip)?.kind === 'ride' || trip.standingAt === 'stop';
}

/** What is left of the trip, or of its legs up to and including `lastIndex`. */
export function remainderOf(
  trip: Trip,
  lastIndex = trip.legs.length - 1,
): Stretch {
  const total = totalOf(trip.legs.slice(trip.legIndex, lastIndex + 1));
  const leg = currentLeg(trip);
  return {
    distanceM: total.distanceM - (leg?.distanceM ?? 0) * trip.shareDone,
    durationS: total.durationS - (leg?.durationS ?? 0) * trip.shareDone,
  };
}

export function currentStep({steps, distanceM}: Leg, shareDone: number) {
  let index = 0;
  let leftM = (steps[0]?.distanceM ?? distanceM) - distanceM * shareDone;
  while (leftM <= 0 && index < steps.length - 1) {
    leftM += steps[++index].distanceM;
  }
  return {index, leftM: Math.max(0, leftM)};
}
