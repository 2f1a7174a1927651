import {
  distanceBetween,
  straightWalk,
  wholeMinutes,
  RIDE_M_PER_MIN,
  WALK_M_PER_MIN,
  type LatLon,
} from '../geo';
import {RouteError, type Streets} from '../routing';
import type {LiveStation, StationBoard} from '../stations';
import {planFromSaddle, planTrip} from './bikeNearby';
import {blockageAt, threatAtTarget, threatsTo} from './changes';
import {hasRide, totalOf, type RoutePlan} from './plan';
import {currentLeg, mayHaveBike, remainderOf, type Trip} from './progress';

const WORTHWHILE_SAVING_S = 180;

/** Nobody tapped for these routes, so there is no `Router` here: only the phone's streets. */
export interface Situation {
  streets: Streets;
  board: StationBoard;
  trip: Trip;
  from: LatLon;
  isMember: boolean;
  longWalkMin: number;
  signal?: AbortSignal;
}

/**
 * Other ways to an e-bike: the same target by other stops if only a stop has
 * failed, then the best free station, then the closest paid one.
 */
export async function findBackups(situation: Situation): Promise<RoutePlan[]> {
  const {streets, board, trip, from, isMember, signal} = situation;
  const target = board.byId.get(trip.target.id);
  const [threat] = threatsTo(trip, board, isMember);
  // A target that turned paid may still be the closest paid one.
  const isTargetAChoice = threat && currentLeg(trip);
  const choices = board.withEbikes.filter(
    station => isTargetAChoice || station !== target,
  );
  const nearest = await Promise.all(
    ['free', 'paid'].map(category =>
      streets.nearest(
        from,
        choices.filter(station => station.category === category),
        signal,
      ),
    ),
  );

  const isTargetSound = threat && !threatAtTarget(trip, board, isMember);
  const targets = new Set([
    isTargetSound ? target : undefined,
    ...nearest.map(reach => reach?.place),
  ]);
  return planEach(
    situation,
    [...targets].filter(station => station !== undefined),
  );
}

/** The way to the best of some newly free stations, if it saves enough to mention. */
export async function findShortcut(
  situation: Situation,
  newlyFree: readonly LiveStation[],
): Promise<RoutePlan | null> {
  const {streets, trip, from, signal} = situation;
  const longestS = remainderOf(trip).durationS - WORTHWHILE_SAVING_S;
  const furthestM =
    (longestS / 60) * (hasRide(trip.legs) ? RIDE_M_PER_MIN : WALK_M_PER_MIN);
  const inRange = newlyFree.filter(
    station =>
      station.id !== trip.target.id &&
      distanceBetween(from, station) <= furthestM,
  );

  const nearest = await streets.nearest(from, inRange, signal);
  const plan = nearest && (await planOnward(situation, nearest.place));
  return plan && totalOf(plan.legs).durationS <= longestS ? plan : null;
}

export async function isStillQuicker(
  situation: Situation,
  station: LiveStation,
): Promise<boolean> {
  const plan = await planOnward(situation, station);
  return (
    plan !== null &&
    totalOf(plan.legs).durationS < remainderOf(situation.trip).durationS
  );
}

/** The way on from here to each target that has one. */
export async function planEach(
  situation: Situation,
  targets: readonly LiveStation[],
): Promise<RoutePlan[]> {
  const plans = await Promise.all(
    targets.map(target => planOnward(situation, target)),
  );
  return plans.filter(plan => plan !== null);
}

async function planOnward(
  situation: Situation,
  target: LiveStation,
): Promise<RoutePlan | null> {
  const {streets, board, trip, from, longWalkMin} = situation;
  const context = {...situation, router: streets};
  const isFar =
    target.id === trip.target.id ||
    wholeMinutes(straightWalk(from, target).durationS) > longWalkMin;
  const mode = hasRide(trip.legs) && isFar ? 'bikeNearby' : 'walk';
  const leg = currentLeg(trip);
  const foundNoBike = leg && blockageAt(leg, board) === 'pickupEmpty';
  try {
    return mayHaveBike(trip) && !foundNoBike
      ? await planFromSaddle(context, from, target)
      : (await planTrip(context, mode, from, target)).plan;
  } catch (error) {
    if (error instanceof RouteError) {
      return null;
    }
    throw error;
  }
}
