import {useCallback, useSyncExternalStore} from 'react';
import {isStale, STALE_AFTER_MS} from '../../core/feed';

/** Read from the clock at each render. One timer brings the render it needs. */
export function useIsStale(asOf: number | null, isForeground: boolean) {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const check = (since: number) => {
        const now = Date.now();
        if (isStale(since, now)) {
          onChange();
        } else {
          const remaining = since + STALE_AFTER_MS - now;
          timer = setTimeout(() => check(since), remaining + 1);
        }
      };
      // Timers lose the time spent asleep, so each return sets a new one.
      if (asOf !== null && isForeground) {
        check(asOf);
      }
      return () => clearTimeout(timer);
    },
    [asOf, isForeground],
  );

  return useSyncExternalStore(
    subscribe,
    () => asOf !== null && isStale(asOf, Date.now()),
  );
}
