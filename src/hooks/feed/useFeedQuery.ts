import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {
  failureOf,
  nextPollDelayMs,
  pollFeed,
  type FeedFailure,
  type FeedSnapshot,
} from '../../core/feed';
import {useServices} from '../useServices';
import {withRequests} from './requests';

/** The one poller. It runs while `isActive`, starting at once. */
export function useFeedQuery(
  isActive: boolean,
  cached: FeedSnapshot | undefined,
  onError: (failure: FeedFailure) => void,
) {
  const {feedUrl} = useServices();
  const client = useQueryClient();
  const queryKey = useMemo(() => ['feed', feedUrl], [feedUrl]);
  // The query's own error and count are reset whenever a fetch starts.
  const [failure, setFailure] = useState<FeedFailure | null>(null);
  const failuresInARow = useRef(0);
  const manualPoll = useRef<Promise<boolean>>(null);

  const noteOutcome = (outcome: FeedFailure | null, signal: AbortSignal) => {
    if (signal.aborted) {
      return;
    }
    failuresInARow.current = outcome ? failuresInARow.current + 1 : 0;
    setFailure(outcome);
    if (outcome && (failuresInARow.current === 1 || manualPoll.current)) {
      onError(outcome);
    }
  };

  const {data, refetch} = useQuery({
    queryKey,
    enabled: isActive,
    queryFn: async ({signal}): Promise<FeedSnapshot> => {
      try {
        const snapshot = await withRequests(signal, get =>
          pollFeed({
            feedUrl,
            get,
            held: client.getQueryData<FeedSnapshot>(queryKey) ?? cached,
            isRetry: failuresInARow.current > 0,
            onCounts: early => {
              client.setQueryData(queryKey, early);
              noteOutcome(null, signal);
            },
          }),
        );
        noteOutcome(null, signal);
        return snapshot;
      } catch (error) {
        noteOutcome(failureOf(error), signal);
        throw error;
      }
    },
    refetchInterval: ({state}) =>
      nextPollDelayMs(failuresInARow.current, state.data?.counts.ttl ?? 0),
  });

  // Without `revert`, whoever awaits the cancelled poll sees it fail.
  const cancel = useCallback(
    () => client.cancelQueries({queryKey}, {revert: false}),
    [client, queryKey],
  );

  useEffect(() => {
    if (isActive) {
      refetch({cancelRefetch: false});
      // A reply that waited out a sleep would pass for a fresh one.
      return () => {
        cancel();
      };
    }
  }, [isActive, refetch, cancel]);

  /** Replaces a scheduled poll, which may be hanging, and joins a manual one. */
  const pollNow = useCallback(() => {
    manualPoll.current ??= cancel()
      .then(() => refetch({cancelRefetch: false, throwOnError: true}))
      .then(
        () => true,
        () => false,
      )
      .finally(() => {
        manualPoll.current = null;
      });
    return manualPoll.current;
  }, [cancel, refetch]);

  return {fetched: data, failure, pollNow};
}
