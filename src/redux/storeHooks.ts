import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {settingsChanged, type Settings} from './feature/settingsSlice';
import type {AppDispatch, RootState} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSetting<Name extends keyof Settings>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.settings[name]);
  const change = useCallback(
    (next: Settings[Name]) => {
      dispatch(settingsChanged({[name]: next}));
    },
    [dispatch, name],
  );
  return [value, change] as const;
}
