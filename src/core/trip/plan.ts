import type {LatLon, Stretch} from '../geo';
import {
  decodeLine,
  type Route,
  type Router,
  type Streets,
  type TravelMode,
} from '../routing';
import type {LiveStation, StationBoard} from '../stations';

export type TripMode = 'walk' | 'bikeNearby';

export interface Leg extends Route {
  kind: TravelMode;
  /** What the rider does at `to`. */
  stop: 'pickup' | 'dock' | 'target';
  from: LatLon;
  /** As it was when the plan was made. */
  to: LiveStation;
  points: LatLon[];
}

export interface RoutePlan {
  legs: Leg[];
  /** As it was when the plan was made, or when it has turned free since. */
  target: LiveStation;
}

export interface PlanContext {
  /** Draws the legs. */
  router: Router;
  /** Chooses the stations, which never involves the network. */
  streets: Streets;
  board: StationBoard;
  signal?: AbortSignal;
}

const SECONDS_AT_STOP = {pickup: 60, dock: 60, target: 0};

export async function routeLeg(
  {router, signal}: Pick<PlanContext, 'router' | 'signal'>,
  from: LatLon,
  stop: Leg['stop'],
  to: LiveStation,
): Promise<Leg> {
  const kind = stop === 'dock' ? 'ride' : 'walk';
  const route = await router.route(kind, from, to, signal);
  return {...route, kind, stop, from, to, points: decodeLine(route.polyline)};
}

export async function planWalk(
  context: PlanContext,
  from: LatLon,
  target: LiveStation,
): Promise<RoutePlan> {
  return {target, legs: [await routeLeg(context, from, 'target', target)]};
}

export function hasRide(legs: readonly Leg[]): boolean {
  return legs.some(({kind}) => kind === 'ride');
}

/** The legs' length, and their time with unlocking and docking. */
export function totalOf(legs: readonly Leg[]): Stretch {
  return legs.reduce(
    (total, leg) => ({
      distanceM: total.distanceM + leg.distanceM,
      durationS: total.durationS + leg.durationS + SECONDS_AT_STOP[leg.stop],
    }),
    {distanceM: 0, durationS: 0},
  );
}
