import {useMemo} from 'react';
import {checkNearest, type ReachById} from '../../core/ranking';
import type {LiveStation} from '../../core/stations';
import {
  useStreetAnswer,
  type StreetQuestion,
} from '../../hooks/useStreetAnswer';

const FIRST_SCREEN = 8;
const FURTHER_DOWN = 30;

function useCheck(
  stations: readonly LiveStation[] | undefined,
  wanted: number,
) {
  return useStreetAnswer(
    useMemo(
      (): StreetQuestion<ReachById> | null =>
        stations
          ? (streets, from, signal) =>
              checkNearest(streets, from, stations, wanted, signal)
          : null,
      [stations, wanted],
    ),
  );
}

/** The walks to the first screenful of stations, and to more once they are wanted. */
export function useCheckedWalks(
  stations: readonly LiveStation[] | undefined,
  wantsMore: boolean,
): ReachById | undefined {
  const first = useCheck(stations, FIRST_SCREEN);
  const more = useCheck(wantsMore ? stations : undefined, FURTHER_DOWN);
  return (wantsMore && more) || first;
}
