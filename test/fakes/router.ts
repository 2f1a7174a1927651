import polyline from '@mapbox/polyline';
import {
  distanceBetween,
  nearestFirst,
  RIDE_M_PER_MIN,
  WALK_M_PER_MIN,
} from '../../src/core/geo';
import {RouteError} from '../../src/core/routing';

const TIMEOUT_MS = 200;

/** Answers with a straight two-step route. Set `fault` to 'timeout' or 'refuse'. */
export function fakeRouter() {
  const router = {
    fault: null,
    route: jest.fn(async (mode, from, to) => {
      if (router.fault === 'timeout') {
        await new Promise(resolve => setTimeout(resolve, TIMEOUT_MS));
      }
      if (router.fault) {
        throw new RouteError('connection');
      }
      const distanceM = distanceBetween(from, to);
      const half = {way: 'street', bearing: 0, distanceM: distanceM / 2};
      return {
        distanceM,
        durationS:
          (distanceM / (mode === 'walk' ? WALK_M_PER_MIN : RIDE_M_PER_MIN)) *
          60,
        polyline: polyline.encode([from, to].map(({lat, lon}) => [lat, lon])),
        steps: [
          {...half, maneuver: 'depart', street: 'First Street'},
          {...half, maneuver: 'left', street: 'Second Street'},
        ],
      };
    }),
  };
  return router;
}

/** Streets that run straight to everywhere but the stations named. */
export function fakeStreets(cutOffIds = []) {
  const reach = (from, place) =>
    cutOffIds.includes(place.id)
      ? {place, walkM: null, cutOff: true}
      : {place, walkM: distanceBetween(from, place), cutOff: false};
  return {
    route: fakeRouter().route,
    survey: async (from, places) => places.map(place => reach(from, place)),
    nearest: async (from, places) =>
      [...nearestFirst(from, places)]
        .map(place => reach(from, place))
        .find(({cutOff}) => !cutOff) ?? null,
  };
}
