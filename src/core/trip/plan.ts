import type {LatLon, Stretch} from '../geo';
import {
  decodeLine,
  type Route,
  type Router,
  type Streets,
  type TravelMode,
} from '../routing';
import type {LiveStation, Station, StationBoard} from '../stations';

export type TripMode = 'walk' | 'bikeNearby';

export interface Leg extends Route {
  kind: TravelMode;
  /** What the rider does at `to`. */
  stop: 'pickup' | 'dock' | 'target';
  from: LatLon;
  to: Station;
  points: LatLon[];
}

export interface RoutePlan {
  legs: Leg[];
  /** As it was when the plan was made. */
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
  to: Station,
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
