import {useUserPoint} from '../component/LocationProvider';
import {distanceBetween, straightWalk, type Stretch} from '../core/geo';
import type {Station} from '../core/stations';
import {useAppSelector} from '../redux';

const ROUTE_HOLDS_WITHIN_M = 60;

/** The routed walk if one was made from about here, else the straight line. */
export function useWalk(station: Station): Stretch | null {
  const point = useUserPoint();
  const routed = useAppSelector(({routedWalk}) =>
    routedWalk?.stationId === station.id ? routedWalk : null,
  );
  if (!point) {
    return null;
  }
  return routed && distanceBetween(routed.from, point) <= ROUTE_HOLDS_WITHIN_M
    ? routed
    : straightWalk(point, station);
}
