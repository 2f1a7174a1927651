import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useMemo} from 'react';
import {useWhereabouts} from '../../component/LocationProvider';
import {nearestFirst} from '../../core/geo';
import {withCutOffDemoted, type ReachById} from '../../core/ranking';
import {searchStations} from '../../core/search';
import {useBoard} from '../../hooks/feed';
import {useSavedStations} from '../../hooks/useSavedStations';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../redux';
import {useCheckedWalks} from './useCheckedWalks';

const NONE_CHECKED: ReachById = new Map();

/** The stations to list, undefined until their order is known. */
export function useNearbyRows(query: string, isScrolled: boolean) {
  const {city} = useServices();
  // Deferred, since this list is kept drawn behind the map and must not slow it.
  const board = useDeferredValue(useBoard());
  const {origin, status} = useWhereabouts();
  const filter = useDeferredValue(useSetting('filter')[0]);
  const saved = useSavedStations();

  const toAll = useCheckedWalks(
    board?.withEbikes,
    isScrolled && filter === 'all',
  );
  // The free ones are further off: they are made ready next, while the filter is in reach.
  const isFreeNeeded = (useIsFocused() && toAll) || filter === 'free';
  const toFree = useCheckedWalks(
    isFreeNeeded ? board?.free : undefined,
    isScrolled && filter === 'free',
  );
  const walks = filter === 'free' ? toFree : toAll;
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
