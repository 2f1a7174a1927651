import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useWhereabouts} from '../../component/LocationProvider';
import {nearestFirst} from '../../core/geo';
import {
  checkNearest,
  withCutOffDemoted,
  type ReachById,
} from '../../core/ranking';
import {searchStations} from '../../core/search';
import type {LiveStation} from '../../core/stations';
import {useBoard} from '../../hooks/feed';
import {useSavedStations} from '../../hooks/useSavedStations';
import {useServices} from '../../hooks/useServices';
import {
  useStreetAnswer,
  type StreetQuestion,
} from '../../hooks/useStreetAnswer';
import {useSetting} from '../../redux';

const FIRST_SCREEN = 6;
const FURTHER_DOWN = 30;
const NONE_CHECKED: ReachById = new Map();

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

/** The first screenful is checked alone, so that it shows sooner. */
function useWalks(
  stations: readonly LiveStation[] | undefined,
  isShown: boolean,
) {
  const first = useCheck(stations, FIRST_SCREEN);
  return (
    useCheck(first && isShown ? stations : undefined, FURTHER_DOWN) ?? first
  );
}

/** The stations to list, undefined until their order is known. */
export function useNearbyRows(query: string) {
  const {city} = useServices();
  const board = useBoard();
  const {origin, status} = useWhereabouts();
  const [filter] = useSetting('filter');
  const saved = useSavedStations();

  const boardInFront = useIsFocused() ? board : null;
  const walks = {
    free: useWalks(boardInFront?.free, filter === 'free'),
    all: useWalks(boardInFront?.withEbikes, filter === 'all'),
  }[filter];
  const reachById = origin || status === 'locating' ? walks : NONE_CHECKED;

  const labels = useMemo(
    () =>
      new Map(
        saved.flatMap(entry =>
          entry.station ? [[entry.station.id, entry.saved.label] as const] : [],
        ),
      ),
    [saved],
  );
  const nearest = useMemo(
    () =>
      board
        ? [...nearestFirst(origin ?? city.centre, board.stations)]
        : undefined,
    [board, origin, city],
  );

  const stations = useMemo(() => {
    // A search spans every station, so that an empty home dock can be found.
    if (nearest && query) {
      return searchStations(nearest, labels, query);
    }
    const shown = nearest?.filter(({category}) =>
      filter === 'free' ? category === 'free' : category !== 'none',
    );
    return shown && reachById && withCutOffDemoted(shown, reachById);
  }, [nearest, query, labels, filter, reachById]);

  return {stations, reachById, labels};
}
