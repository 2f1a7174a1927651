import {useMemo} from 'react';
import {useText} from '../component/LanguageProvider';
import {showToast} from '../configs/toast';
import {findSavedStation, type SavedStation} from '../core/saved';
import type {LiveStation} from '../core/stations';
import {
  savedDeleted,
  savedRestored,
  useAppDispatch,
  useAppSelector,
} from '../redux';
import {useBoard} from './feed';

export interface SavedEntry {
  saved: SavedStation;
  /** Null before the feed has loaded, and once the station has left it. */
  station: LiveStation | null;
}

export function useSavedStations(): SavedEntry[] {
  const list = useAppSelector(state => state.saved);
  const board = useBoard();
  return useMemo(
    () =>
      list.map(saved => ({
        saved,
        station: board && findSavedStation(saved, board),
      })),
    [list, board],
  );
}

export function useDeleteWithUndo(): (saved: SavedStation) => void {
  const dispatch = useAppDispatch();
  const text = useText();
  return saved => {
    dispatch(savedDeleted(saved.id));
    showToast({
      edge: 'accent',
      title: text.saved.deleted,
      action: {
        label: text.common.undo,
        onPress: () => dispatch(savedRestored(saved)),
      },
    });
  };
}
