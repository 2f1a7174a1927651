import polyline from '@mapbox/polyline';
import {
  distanceBetween,
  RIDE_M_PER_MIN,
  WALK_M_PER_MIN,
  type LatLon,
} from '../../../src/core/geo';
import type {Router, TravelMode} from '../../../src/core/routing';
import type {Phone} from '../standIns';

const FIX_EVERY_MS = 400;
const TIMES_REAL_SPEED = 10;
const M_PER_MIN = {walk: WALK_M_PER_MIN, ride: RIDE_M_PER_MIN};

function* strideAlong(line: LatLon[], strideM: number): Generator<LatLon> {
  let aheadM = strideM;
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const lengthM = distanceBetween(from, to);
    for (; aheadM < lengthM; aheadM += strideM) {
      yield {
        lat: from.lat + ((to.lat - from.lat) * aheadM) / lengthM,
        lon: from.lon + ((to.lon - from.lon) * aheadM) / lengthM,
      };
    }
    aheadM -= lengthM;
  }
}

/** Moves the stand-in position. Each move ends the one before it. */
export function createRider(phone: Phone, router: Router) {
  let journey = new AbortController();
  const stop = () => journey.abort();
  const place = ({lat, lon}: LatLon) => phone.update({position: {lat, lon}});

  return {
    stop,
    jumpTo(point: LatLon) {
      stop();
      place(point);
    },
    /** Follows the streets. Rejects when they lead no way there. */
    async travelTo(mode: TravelMode, end: LatLon) {
      stop();
      journey = new AbortController();
      const {signal} = journey;
      const route = await router.route(mode, phone.getState().position, end);
      const line = polyline
        .decode(route.polyline)
        .map(([lat, lon]) => ({lat, lon}));
      const strideM =
        (M_PER_MIN[mode] * TIMES_REAL_SPEED * FIX_EVERY_MS) / 60_000;
      for (const point of [...strideAlong(line, strideM), end]) {
        if (signal.aborted) {
          return;
        }
        place(point);
        await new Promise(resolve => setTimeout(resolve, FIX_EVERY_MS));
      }
    },
  };
}

export type Rider = ReturnType<typeof createRider>;
