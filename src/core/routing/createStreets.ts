import type {PackPart} from '../pack';
import {nearest, survey} from './cutOff';
import {directions} from './directions';
import type {StreetIndex} from './graph';
import {createPace, type Pace} from './search';
import {StreetMap} from './streetMap';
import type {Streets} from './streets';

/** Reads nothing until it is first asked. */
export function createStreets(part: PackPart<StreetIndex>): Streets {
  const maps = {
    walk: new StreetMap(part, 'walk'),
    ride: new StreetMap(part, 'ride'),
  };
  return {
    route: (mode, from, to, signal) =>
      paced(signal, pace => directions(maps[mode], from, to, pace)),
    survey: (from, places, signal) =>
      paced(signal, pace => survey(maps.walk, from, places, pace)),
    nearest: (from, places, signal) =>
      paced(signal, pace => nearest(maps.walk, from, places, pace)),
  };
}

/** Cancelled work neither starts nor gives a result, however short it is. */
async function paced<Result>(
  signal: AbortSignal | undefined,
  work: (pace: Pace) => Promise<Result>,
): Promise<Result> {
  const pace = createPace(signal);
  await pace();
  const result = await work(pace);
  await pace();
  return result;
}
