import {distanceBetween, type LatLon} from '../geo';
import {RouteError} from '../routing';
import type {LiveStation} from '../stations';
import {
  planWalk,
  routeLeg,
  totalOf,
  type Leg,
  type PlanContext,
  type RoutePlan,
  type TripMode,
} from './plan';
import {findDock, findPickup} from './stops';

const DOCK_WITHIN_M = 500;

export type NoRideReason =
  'walkingFaster' | 'noClassic' | 'noDock' | 'noBikeRoute';

export interface PlannedTrip {
  plan: RoutePlan;
  /** Why a rider who asked for Bike Nearby got the walk. */
  noRide?: NoRideReason;
}

export async function planTrip(
  context: PlanContext,
  mode: TripMode,
  from: LatLon,
  target: LiveStation,
): Promise<PlannedTrip> {
  const walk = await planWalk(context, from, target);
  if (mode === 'walk') {
    return {plan: walk};
  }

  const legs = await bikeNearbyLegs(context, from, target);
  if (typeof legs === 'string') {
    return {plan: walk, noRide: legs};
  }
  return totalOf(legs).durationS < totalOf(walk.legs).durationS
    ? {plan: {target, legs}}
    : {plan: walk, noRide: 'walkingFaster'};
}

/** For a rider on the classic bike, who must dock somewhere however far off. */
export async function planFromSaddle(
  context: PlanContext,
  from: LatLon,
  target: LiveStation,
): Promise<RoutePlan | null> {
  const dock =
    (await findDock(context, target, DOCK_WITHIN_M)) ??
    (await findDock(context, target, Infinity));
  return (
    dock && {
      target,
      legs: await Promise.all(legsThroughDock(context, from, dock, target)),
    }
  );
}

async function bikeNearbyLegs(
  context: PlanContext,
  from: LatLon,
  target: LiveStation,
): Promise<Leg[] | NoRideReason> {
  const [pickup, dock] = await Promise.all([
    findPickup(context, from),
    findDock(context, target, DOCK_WITHIN_M),
  ]);
  if (!pickup) {
    return 'noClassic';
  }
  if (!dock) {
    return 'noDock';
  }
  // Also covers one station being both: a ride that gains no ground cannot help.
  if (distanceBetween(pickup, target) <= distanceBetween(dock, target)) {
    return 'walkingFaster';
  }

  try {
    return await Promise.all([
      routeLeg(context, from, 'pickup', pickup),
      ...legsThroughDock(context, pickup, dock, target),
    ]);
  } catch (error) {
    if (error instanceof RouteError && error.reason !== 'connection') {
      return 'noBikeRoute';
    }
    throw error;
  }
}

function legsThroughDock(
  context: PlanContext,
  from: LatLon,
  dock: LiveStation,
  target: LiveStation,
): Promise<Leg>[] {
  const ride = routeLeg(context, from, 'dock', dock);
  return dock.id === target.id
    ? [ride]
    : [ride, routeLeg(context, dock, 'target', target)];
}
