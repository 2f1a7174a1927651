import {useState} from 'react';
import {useUserPoint, useWhereabouts} from '../../component/LocationProvider';
import {RouteError, type RouteFailure} from '../../core/routing';
import type {LiveStation} from '../../core/stations';
import {planTrip, type PlannedTrip, type TripMode} from '../../core/trip';
import {useBoard} from '../../hooks/feed';
import {useCancellableEffect} from '../../hooks/useCancellableEffect';
import {useServices} from '../../hooks/useServices';

export type PlanFailure = RouteFailure | 'noStart' | 'damaged';

/** Asks the router once for the tap that opened the screen, and once for each retry. */
export function usePlannedTrip(target: LiveStation, mode: TripMode) {
  const {router, streets} = useServices();
  const {status} = useWhereabouts();
  const point = useUserPoint();
  const board = useBoard();

  const [answer, setAnswer] = useState<PlannedTrip | PlanFailure | null>(null);

  const isDue = !answer && point !== null && board !== null;
  useCancellableEffect([isDue], async signal => {
    if (isDue) {
      const result = await planTrip(
        {router, streets, board, signal},
        mode,
        point,
        target,
      ).catch((error): PlanFailure =>
        error instanceof RouteError ? error.reason : 'damaged',
      );
      if (!signal.aborted) {
        setAnswer(result);
      }
    }
  });

  const outcome = answer ?? (point || status === 'locating' ? null : 'noStart');
  return {
    planned: typeof outcome === 'object' ? outcome : null,
    failure: typeof outcome === 'string' ? outcome : null,
    retry: () => setAnswer(null),
  };
}
