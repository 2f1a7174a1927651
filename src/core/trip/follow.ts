import {distanceBetween, JITTER_M, type LatLon, type UserPoint} from '../geo';
import type {StationBoard} from '../stations';
import {blockageAt} from './changes';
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

  const isAtTarget = isNear(rider, trip.target, ARRIVED_WITHIN_M);
  // A walk that ends at the target is over, even one that set out for a pickup.
  if (isAtTarget && (leg.kind === 'walk' || trip.standingAt === 'stop')) {
    return followRider(finishLeg(trip), rider, board);
  }
  if (trip.standingAt === 'stop') {
    return isNear(rider, leg.to, STRAYED_BEYOND_M)
      ? trip
      : followRider(leaveStop(trip, rider), rider, board);
  }
  if (isNear(rider, leg.to, ARRIVED_WITHIN_M) && canUseStop(leg, trip, board)) {
    return followRider(
      {...trip, shareDone: 1, strayedAt: null, standingAt: 'stop'},
      rider,
      board,
    );
  }
  if (isAtTarget) {
    return {...trip, standingAt: 'target'};
  }
  return followLine({...trip, standingAt: null}, leg, rider, board);
}

/** Once the target has turned free, losing that is a threat like any other. */
export function withTargetTurnedFree(trip: Trip, board: StationBoard): Trip {
  const target = board.byId.get(trip.target.id);
  return target?.category === 'free' && trip.target.category !== 'free'
    ? {...trip, target}
    : trip;
}

function canUseStop(leg: Leg, {target}: Trip, board: StationBoard): boolean {
  const isFreeTarget =
    leg.to.id === target.id && board.byId.get(target.id)?.category === 'free';
  return !isFreeTarget && !blockageAt(leg, board);
}

/** A rough fix can reach a stop that the rider has not, and the next falls back short of it. */
function leaveStop(trip: Trip, rider: UserPoint): Trip {
  const [offWayInM, offWayOnM] = trip.legs
    .slice(trip.legIndex)
    .map(({points}) => placeOnLine(rider, points, 0).offM);
  const isOnWayIn = offWayInM <= JITTER_M && offWayOnM > offWayInM + JITTER_M;
  return isOnWayIn ? {...trip, standingAt: null} : finishLeg(trip);
}

function followLine(
  trip: Trip,
  leg: Leg,
  rider: UserPoint,
  board: StationBoard,
): Trip {
  const {offM, share} = placeOnLine(rider, leg.points, trip.shareDone);
  if (offM <= STRAYED_BEYOND_M + rider.accuracyM) {
    const backM = (trip.shareDone - share) * leg.distanceM;
    const isJitter = backM > 0 && backM < JITTER_M;
    return {
      ...trip,
      shareDone: isJitter ? trip.shareDone : share,
      strayedAt: null,
    };
  }

  if (leg.stop === 'pickup' && hasRiddenOff(trip, rider)) {
    return followRider(finishLeg(trip), rider, board);
  }
  // A rider deep in a park or building is off every line: route once from there.
  return isNear(rider, trip.strayedAt ?? leg.from, STRAYED_BEYOND_M)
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

function isNear(rider: UserPoint, place: LatLon, metres: number): boolean {
  return distanceBetween(rider, place) <= metres + rider.accuracyM;
}

function onLeg({legs, target}: RoutePlan, legIndex: number): Trip {
  return {
    legs,
    target,
    legIndex,
    shareDone: 0,
    strayedAt: null,
    standingAt: null,
  };
}
