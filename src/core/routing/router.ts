import type {LatLon} from '../geo';

export type TravelMode = 'walk' | 'ride';

export type Maneuver =
  | 'depart'
  | 'straight'
  | 'slightLeft'
  | 'left'
  | 'sharpLeft'
  | 'slightRight'
  | 'right'
  | 'sharpRight'
  | 'uTurn';

/** A maneuver and the stretch after it. The steps' lengths sum to the route's. */
export interface RouteStep {
  maneuver: Maneuver;
  /** Null on a way with no name, which `way` then describes. */
  street: string | null;
  way: 'street' | 'path' | 'bikePath' | 'stairs' | 'bridge';
  /** Degrees clockwise from north as the step begins. */
  bearing: number;
  distanceM: number;
}

export interface Route {
  distanceM: number;
  durationS: number;
  /** In the encoded polyline format, at five decimals. */
  polyline: string;
  steps: RouteStep[];
}

export type RouteFailure =
  'startOffMap' | 'endOffMap' | 'unreachable' | 'connection';

export class RouteError extends Error {
  readonly reason: RouteFailure;

  constructor(reason: RouteFailure) {
    super(`No route: ${reason}`);
    this.reason = reason;
  }
}

export interface Router {
  /** Rejects with a RouteError, or with any error once `signal` is aborted. */
  route(
    mode: TravelMode,
    from: LatLon,
    to: LatLon,
    signal?: AbortSignal,
  ): Promise<Route>;
}
