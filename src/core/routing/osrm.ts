import axios from 'axios';
import type {LatLon} from '../geo';
import {toRoute} from './route';
import {
  RouteError,
  type Maneuver,
  type RouteStep,
  type Router,
  type TravelMode,
} from './router';
import {SNAP_REACH_M} from './search';

const TIMEOUT_MS = 10_000;
const PROFILES: Record<TravelMode, string> = {walk: 'foot', ride: 'bike'};
const MANEUVERS = new Map<string | undefined, Maneuver>([
  ['slight left', 'slightLeft'],
  ['left', 'left'],
  ['sharp left', 'sharpLeft'],
  ['slight right', 'slightRight'],
  ['right', 'right'],
  ['sharp right', 'sharpRight'],
  ['uturn', 'uTurn'],
]);

interface OsrmStep {
  distance: number;
  name: string;
  mode: string;
  maneuver: {type: string; modifier?: string; bearing_after: number};
}

interface OsrmAnswer {
  code: string;
  waypoints: {distance: number}[];
  routes: {geometry: string; legs: {steps: OsrmStep[]}[]}[];
}

/** Asks OSRM servers, one a mode, and tells them two points and nothing else. */
export function createOsrmRouter(urls: Record<TravelMode, string>): Router {
  return {
    async route(mode, from, to, signal) {
      try {
        const {data} = await axios.get<OsrmAnswer>(
          `route/v1/${PROFILES[mode]}/${lonLat(from)};${lonLat(to)}`,
          {
            baseURL: urls[mode],
            params: {steps: true, overview: 'full'},
            timeout: TIMEOUT_MS,
            signal,
            // React Native sends cookies unless it is told not to.
            withCredentials: false,
            // "There is no route" comes with status 400.
            validateStatus: status => status === 200 || status === 400,
          },
        );
        return readAnswer(mode, data);
      } catch (error) {
        throw error instanceof RouteError || axios.isCancel(error)
          ? error
          : new RouteError('connection');
      }
    },
  };
}

function lonLat({lat, lon}: LatLon): string {
  return `${lon.toFixed(5)},${lat.toFixed(5)}`;
}

function readAnswer(mode: TravelMode, {code, waypoints, routes}: OsrmAnswer) {
  if (code === 'NoRoute' || code === 'NoSegment') {
    throw new RouteError('unreachable');
  }
  // A server moves a point to its nearest street, however far that is.
  const offMap = waypoints.findIndex(({distance}) => distance > SNAP_REACH_M);
  if (offMap >= 0) {
    throw new RouteError(offMap === 0 ? 'startOffMap' : 'endOffMap');
  }
  const [{geometry, legs}] = routes;
  // OSRM's stock profiles take ferries, which are neither a walk nor a ride.
  if (legs[0].steps.some(step => step.mode === 'ferry')) {
    throw new RouteError('unreachable');
  }
  const steps = legs[0].steps
    .filter(step => step.maneuver.type !== 'arrive')
    .map(toStep);
  const route = toRoute(mode, geometry, steps);
  if (typeof geometry !== 'string' || !steps.length || isNaN(route.distanceM)) {
    throw new RouteError('connection');
  }
  return route;
}

function toStep({distance, name, maneuver}: OsrmStep): RouteStep {
  return {
    maneuver:
      maneuver.type === 'depart'
        ? 'depart'
        : (MANEUVERS.get(maneuver.modifier) ?? 'straight'),
    street: name || null,
    way: name ? 'street' : 'path',
    bearing: maneuver.bearing_after,
    distanceM: distance,
  };
}
