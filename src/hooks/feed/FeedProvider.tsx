import {QueryClientProvider} from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {createQueryClient} from '../../configs/queryClient';
import type {FeedFailure} from '../../core/feed';
import {useIsForeground} from '../useIsForeground';
import {useServices} from '../useServices';
import {
  BoardContext,
  ClearFeedCacheContext,
  FeedHealthContext,
  RefreshFeedContext,
} from './feedContexts';
import {useCachedFeedQuery, useFeedCacheWriter} from './useFeedCache';
import {useFeedQuery} from './useFeedQuery';
import {useIsStale} from './useIsStale';

interface FeedProviderProps {
  /** Called once an outage, and after each failed manual refresh. */
  onError: (failure: FeedFailure) => void;
  children: ReactNode;
}

function Feed({onError, children}: FeedProviderProps) {
  const {network} = useServices();
  const isForeground = useIsForeground();
  const [offline, setOffline] = useState(false);
  useEffect(
    () => network.watch(isConnected => setOffline(!isConnected)),
    [network],
  );

  const {cached, isAwaited} = useCachedFeedQuery();
  const isPolling = isForeground && !offline && !isAwaited;
  const {fetched, failure, pollNow} = useFeedQuery(isPolling, cached, onError);
  const clearCache = useFeedCacheWriter(fetched, isForeground);

  const snapshot = fetched ?? cached;
  const asOf = snapshot?.counts.asOf ?? null;
  const clockOffsetMs = snapshot?.counts.clockOffsetMs ?? 0;
  const stale = useIsStale(asOf, isForeground);
  const health = useMemo(
    () => ({asOf, clockOffsetMs, stale, offline, failure}),
    [asOf, clockOffsetMs, stale, offline, failure],
  );

  const latest = useRef({offline, onError});
  useLayoutEffect(() => {
    latest.current = {offline, onError};
  });
  const refresh = useCallback(async () => {
    if (latest.current.offline) {
      latest.current.onError('unreachable');
      return false;
    }
    return pollNow();
  }, [pollNow]);

  return (
    <BoardContext value={snapshot?.board ?? null}>
      <FeedHealthContext value={health}>
        <RefreshFeedContext value={refresh}>
          <ClearFeedCacheContext value={clearCache}>
            {children}
          </ClearFeedCacheContext>
        </RefreshFeedContext>
      </FeedHealthContext>
    </BoardContext>
  );
}

export function FeedProvider(props: FeedProviderProps) {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <Feed {...props} />
    </QueryClientProvider>
  );
}
