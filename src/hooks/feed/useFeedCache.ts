import {useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useRef} from 'react';
import {
  decodeSnapshot,
  encodeSnapshot,
  type FeedSnapshot,
} from '../../core/feed';
import {useHasElapsed} from '../useHasElapsed';
import {useServices} from '../useServices';

/** The first poll waits this long for the addresses that the cache holds. */
const READ_PATIENCE_MS = 1_000;
/** Lets the new counts be drawn first. */
const WRITE_DELAY_MS = 300;

const cacheKey = (feedUrl: string) => `feed-cache:${feedUrl}`;

export function useCachedFeedQuery() {
  const {feedUrl, storage} = useServices();
  const {data, isPending} = useQuery({
    queryKey: [cacheKey(feedUrl)],
    queryFn: async () =>
      decodeSnapshot((await storage.getItem(cacheKey(feedUrl))) ?? ''),
    staleTime: Infinity,
  });

  const isOverdue = useHasElapsed(isPending ? READ_PATIENCE_MS : null);
  return {cached: data ?? undefined, isAwaited: isPending && !isOverdue};
}

/** Stores each snapshot, and returns a function that drops the stored copy. */
export function useFeedCacheWriter(
  snapshot: FeedSnapshot | undefined,
  isForeground: boolean,
): () => Promise<void> {
  const {feedUrl, storage} = useServices();
  const unwritten = useRef<FeedSnapshot>(undefined);

  useEffect(() => {
    unwritten.current = snapshot;
  }, [snapshot]);

  const write = useCallback(() => {
    if (unwritten.current) {
      const text = encodeSnapshot(unwritten.current);
      unwritten.current = undefined;
      // Nothing of the rider's is lost, and the next poll writes again.
      storage.setItem(cacheKey(feedUrl), text).catch(() => {});
    }
  }, [feedUrl, storage]);

  useEffect(() => {
    const timer = setTimeout(write, WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [snapshot, write]);

  // Timers stop in the background, where the app may then be closed.
  useEffect(() => (isForeground ? write : undefined), [isForeground, write]);

  return useCallback(() => {
    unwritten.current = undefined;
    return storage.removeItem(cacheKey(feedUrl));
  }, [feedUrl, storage]);
}
