import {useEffect, useMemo, useRef, type RefObject} from 'react';
import {useWhereabouts} from '../../component/LocationProvider';
import type {MapHandle} from '../../component/map';
import type {LatLon} from '../../core/geo';
import {useFeedHealth} from '../../hooks/feed';
import {useHasElapsed} from '../../hooks/useHasElapsed';
import {useServices} from '../../hooks/useServices';
import type {CardAnswer} from './useCardAnswer';

// Waiting this long for the answer saves drawing the map twice.
const PATIENCE_MS = 600;

/**
 * Frames the rider and the card's station each time the rider is found anew,
 * unless the rider has taken the map over by then. An answer from stale counts
 * is framed too, and again when fresh ones replace it.
 */
export function useOpeningFrame(
  map: RefObject<MapHandle | null>,
  answer: CardAnswer | undefined,
) {
  const {city} = useServices();
  const {origin, status} = useWhereabouts();
  const isPatient = !useHasElapsed(PATIENCE_MS);
  const {stale} = useFeedHealth();
  const due = useRef<'now' | 'whenFresh' | 'never'>('now');

  const points = useMemo(
    (): LatLon[] =>
      origin && answer?.lead ? [origin, answer.lead] : [origin ?? city.centre],
    [origin, answer, city],
  );
  const isAnswered = origin !== null && answer !== undefined;
  const isLocated = origin !== null;

  useEffect(() => {
    if (status === 'locating') {
      due.current = 'now';
    }
  }, [status]);

  useEffect(() => {
    const isDue =
      due.current === 'now' || (due.current === 'whenFresh' && !stale);
    if (isAnswered && isDue) {
      due.current = stale ? 'whenFresh' : 'never';
      map.current?.frame(points);
    }
  }, [isAnswered, stale, points, map]);

  const isWorthWaiting = isLocated ? !isAnswered : status === 'locating';
  return {
    opening: isPatient && isWorthWaiting ? null : points,
    leaveCameraAlone: () => {
      due.current = 'never';
    },
  };
}
