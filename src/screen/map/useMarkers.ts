import {useMemo} from 'react';
import {useBoard, useFeedHealth} from '../../hooks/feed';
import {useSetting} from '../../redux';

/** The stations to draw. The filter spares the one whose sheet is open. */
export function useMarkers(
  leadId: string | undefined,
  selectedId: string | undefined,
) {
  const board = useBoard();
  const {stale} = useFeedHealth();
  const [filter] = useSetting('filter');

  const selected =
    selectedId === undefined ? undefined : board?.byId.get(selectedId);
  const spared =
    filter === 'free' && selected?.category === 'paid' ? selected : null;
  const stations = useMemo(() => {
    const shown = (filter === 'free' ? board?.free : board?.withEbikes) ?? [];
    return spared ? [...shown, spared] : shown;
  }, [board, filter, spared]);

  const featuredIds = useMemo(
    () => [...new Set([leadId, selectedId])].filter(id => id !== undefined),
    [leadId, selectedId],
  );

  // A station with no e-bike has no marker, so a pin shows where it is.
  const stops = useMemo(
    () => (selected?.category === 'none' ? [selected] : undefined),
    [selected],
  );

  return {stops, stations, featuredIds, dimmed: stale};
}
