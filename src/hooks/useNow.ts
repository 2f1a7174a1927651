import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useReducer} from 'react';
import {useIsForeground} from './useIsForeground';

/** The time, redrawing the caller while it is on show. Keep callers small. */
export function useNow(everyMs: number): number {
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const isForeground = useIsForeground();
  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        redraw();
        const timer = setInterval(redraw, everyMs);
        return () => clearInterval(timer);
      }
    }, [everyMs, isForeground]),
  );
  return Date.now();
}
