import {useEffect, useEffectEvent, type DependencyList} from 'react';

/**
 * Starts slow work when a trigger changes, and aborts the work before it. The
 * work sees the latest render's values without starting over for each of them.
 */
export function useCancellableEffect(
  triggers: DependencyList,
  work: (signal: AbortSignal) => Promise<void>,
): void {
  const start = useEffectEvent(work);
  useEffect(() => {
    const controller = new AbortController();
    start(controller.signal);
    return () => controller.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller names the triggers
  }, triggers);
}
