import {RIDE_M_PER_MIN, WALK_M_PER_MIN} from '../geo';
import type {Route, RouteStep, TravelMode} from './router';

const M_PER_MIN = {walk: WALK_M_PER_MIN, ride: RIDE_M_PER_MIN};

/** Gives whole metres that add up, and a time at the app's own pace. */
export function toRoute(
  mode: TravelMode,
  polyline: string,
  exactSteps: readonly RouteStep[],
): Route {
  let passedM = 0;
  const steps = exactSteps.map(step => {
    const startM = Math.round(passedM);
    passedM += step.distanceM;
    return {...step, distanceM: Math.round(passedM) - startM};
  });
  const distanceM = Math.round(passedM);
  const durationS = Math.round((distanceM / M_PER_MIN[mode]) * 60);
  return {distanceM, durationS, polyline, steps};
}
