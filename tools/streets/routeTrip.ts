import {RouteError, type Route, type Router} from '../../src/core/routing';
import type {Trip} from './tripFile';

type Outcome = (Omit<Route, 'polyline'> & {ms: number}) | {error: string};

/** What the routes command prints for a trip. */
export async function routeTrip(
  router: Router,
  {mode, from, to}: Trip,
): Promise<Outcome> {
  const started = performance.now();
  try {
    const {distanceM, durationS, steps} = await router.route(mode, from, to);
    const ms = Number((performance.now() - started).toFixed(1));
    return {distanceM, durationS, steps, ms};
  } catch (error) {
    if (error instanceof RouteError) {
      return {error: error.reason};
    }
    throw error;
  }
}
