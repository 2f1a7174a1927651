import {useMemo} from 'react';
import type {LiveStation} from '../core/stations';
import {useStreetAnswer, type StreetQuestion} from './useStreetAnswer';

/** The station to walk to: null when there is none, undefined while looking. */
export function useNearestStation(
  stations: readonly LiveStation[] | undefined,
): LiveStation | null | undefined {
  const id = useStreetAnswer(
    useMemo(
      (): StreetQuestion<string | null> | null =>
        stations?.length
          ? async (streets, from, signal) =>
              (await streets.nearest(from, stations, signal))?.place.id ?? null
          : null,
      [stations],
    ),
  );

  // By id, so that an answer from before a poll has today's counts, or lapses.
  return useMemo(
    () =>
      id === null || stations?.length === 0
        ? null
        : stations?.find(station => station.id === id),
    [id, stations],
  );
}
