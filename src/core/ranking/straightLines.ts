import {nearestFirst, walkSeconds, type Stretch} from '../geo';
import type {Reach, Streets} from '../routing';

const unchecked = <Place>(place: Place): Reach<Place> => ({
  place,
  walkM: null,
  cutOff: false,
});

/** Ranks by straight line when the streets cannot be read, so the card still answers. */
export function orStraightLines(streets: Streets): Streets {
  return {
    ...streets,
    survey: (from, places, signal) =>
      streets.survey(from, places, signal).catch(() => places.map(unchecked)),
    nearest: (from, places, signal) =>
      streets.nearest(from, places, signal).catch(() => {
        const [place] = nearestFirst(from, places);
        return place ? unchecked(place) : null;
      }),
  };
}

/** The walk by street where it is known, else the estimate. Null when cut off. */
export function secondsOnFoot(
  reach: Reach<unknown> | undefined,
  estimate: Stretch,
): number | null {
  if (reach?.cutOff) {
    return null;
  }
  return reach?.walkM ? walkSeconds(reach.walkM) : estimate.durationS;
}
