import {distanceBetween, type LatLon, type UserPoint} from '../geo';
import type {StationBoard} from '../stations';
import {threatAtStop} from './changes';
import {placeOnLine} from './placeOnLine';
import type {Leg, RoutePlan} from './plan';
import {currentLeg, type Trip} from './progress';

const ARRIVED_WITHIN_M = 30;
const STRAYED_BEYOND_M = 50;
const RIDDEN_OFF_M = 150;
// A rougher fix would "arrive" from blocks away.
const ROUGHEST_USEFUL_FIX_M = 100;

export function startTrip(plan: RoutePlan): Trip {
  return onLeg(plan, 0);
}

export function finishLeg(trip: Trip): Trip {
  return onLeg(trip, trip.legIndex + 1);
}

/** Swaps in a new route for the current leg, unless the trip has moved on since. */
export function rerouteLeg(trip: Trip, replaced: Leg, leg: Leg): Trip {
  return currentLeg(trip) === replaced
    ? onLeg(
        {...trip, legs: trip.legs.map(old => (old === replaced ? leg : old))},
        trip.legIndex,
      )
    : trip;
}

export function followRider(
  trip: Trip,
  rider: UserPoint,
  board: StationBoard,
): Trip {
  const leg = currentLeg(trip);
  if (!leg || rider.accuracyM > ROUGHEST_USEFUL_FIX_M) {
    return trip;
  }
  const isNear = (place: LatLon, metres: number) =>
    distanceBetween(rider, place) <= metres + rider.accuracyM;

  if (leg.kind === 'walk' && isNear(trip.target, ARRIVED_WITHIN_M)) {
    return onLeg(trip, trip.legs.length);
  }
  // Standing at an empty pickup or a full dock does not finish the leg.
  if (isNear(leg.to, ARRIVED_WITHIN_M) && !threatAtStop(leg, trip, board)) {
    return followRider(finishLeg(trip), rider, board);
  }

  const {offM, share} = placeOnLine(rider, leg.points, trip.shareDone);
  if (offM <= STRAYED_BEYOND_M + rider.accuracyM) {
    return {...trip, shareDone: share, strayedAt: null};
  }
  if (leg.stop === 'pickup' && hasRiddenOff(trip, rider)) {
    return followRider(finishLeg(trip), rider, board);
  }
  // A rider deep in a park or building is off every line: route once from there.
  return isNear(trip.strayedAt ?? leg.from, STRAYED_BEYOND_M)
    ? trip
    : {...trip, strayedAt: rider};
}

/** A locked phone misses the pickup, and wakes well along the ride. */
function hasRiddenOff(trip: Trip, rider: UserPoint): boolean {
  const [walk, ride] = trip.legs;
  const leastOnFootM = Math.min(
    ...walk.points.map(point => distanceBetween(point, ride.to)),
  );
  return distanceBetween(rider, ride.to) < leastOnFootM - RIDDEN_OFF_M;
}

function onLeg({legs, target}: RoutePlan, legIndex: number): Trip {
  return {legs, target, legIndex, shareDone: 0, strayedAt: null};
}
