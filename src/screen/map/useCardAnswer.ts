import {useMemo} from 'react';
import {useWhereabouts} from '../../component/LocationProvider';
import {nearestFirst, type LatLon} from '../../core/geo';
import type {LiveStation} from '../../core/stations';
import {useBoard} from '../../hooks/feed';
import {useNearestStation} from '../../hooks/useNearestStation';
import {useSetting} from '../../redux';

export interface CardAnswer {
  /** Where "Go" leads. */
  lead: LiveStation | null;
  /** It may be found a moment after the lead. */
  closestEbike: LiveStation | null | undefined;
}

/** What the card points at, or undefined while that is not yet known. */
export function useCardAnswer(mapCentre: LatLon): CardAnswer | undefined {
  const board = useBoard();
  const [isMember] = useSetting('isMember');
  const {origin, status} = useWhereabouts();
  const freeOnFoot = useNearestStation(board?.free);
  const ebikeOnFoot = useNearestStation(board?.withEbikes);
  const centre = origin || status === 'locating' ? null : mapCentre;

  return useMemo(() => {
    const [nearestFree, closestEbike] =
      board && centre
        ? [board.free, board.withEbikes].map(
            stations => nearestFirst(centre, stations).next().value ?? null,
          )
        : [freeOnFoot, ebikeOnFoot];
    // A free station is no cheaper for a non-member.
    const lead = isMember && nearestFree !== null ? nearestFree : closestEbike;
    return lead === undefined ? undefined : {lead, closestEbike};
  }, [board, centre, freeOnFoot, ebikeOnFoot, isMember]);
}
