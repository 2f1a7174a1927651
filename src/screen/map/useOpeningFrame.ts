import {useEffect, useMemo, useRef, type RefObject} from 'react';
import {useWhereabouts} from '../../component/LocationProvider';
import type {MapHandle} from '../../component/map';
import type {LatLon} from '../../core/geo';
import {useHasElapsed} from '../../hooks/useHasElapsed';
import {useServices} from '../../hooks/useServices';
import type {CardAnswer} from './useCardAnswer';

// Waiting this long for the answer saves drawing the map twice.
const PATIENCE_MS = 600;

/**
 * Frames the rider and the card's station each time the rider is found anew,
 * unless the rider has taken the map over by then.
 */
export function useOpeningFrame(
  map: RefObject<MapHandle | null>,
  answer: CardAnswer | undefined,
) {
  const {city} = useServices();
  const {origin, status} = useWhereabouts();
  const isPatient = !useHasElapsed(PATIENCE_MS);
  const isFrameDue = useRef(true);

  const points = useMemo(
    (): LatLon[] =>
      origin && answer?.lead ? [origin, answer.lead] : [origin ?? city.centre],
    [origin, answer, city],
  );
  const isAnswered = origin !== null && answer !== undefined;
  const isLocated = origin !== null;

  useEffect(() => {
    if (status === 'locating') {
      isFrameDue.current = true;
    }
  }, [status]);

  useEffect(() => {
    if (isAnswered && isFrameDue.current) {
      isFrameDue.current = false;
      map.current?.frame(points);
    }
  }, [isAnswered, points, map]);

  const isWorthWaiting = isLocated ? !isAnswered : status === 'locating';
  return {
    opening: isPatient && isWorthWaiting ? null : points,
    leaveCameraAlone: () => {
      isFrameDue.current = false;
    },
  };
}
