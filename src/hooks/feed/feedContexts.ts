import type {FeedFailure} from '../../core/feed';
import type {StationBoard} from '../../core/stations';
import {createRequiredContext} from '../createRequiredContext';

export interface FeedHealth {
  /** Epoch ms on the phone's clock that the age counts from. */
  asOf: number | null;
  /** The phone's clock minus the feed's, which `lastReported` is on. */
  clockOffsetMs: number;
  stale: boolean;
  offline: boolean;
  /** The latest attempt's. */
  failure: FeedFailure | null;
}

export const [BoardContext, useBoard] =
  createRequiredContext<StationBoard | null>('Board');

export const [FeedHealthContext, useFeedHealth] =
  createRequiredContext<FeedHealth>('FeedHealth');

/** Fetches at once. True after a good fetch, whose data may yet be stale. */
export const [RefreshFeedContext, useRefreshFeed] =
  createRequiredContext<() => Promise<boolean>>('RefreshFeed');

/** Drops the stored copy. What is on screen stays. */
export const [ClearFeedCacheContext, useClearFeedCache] =
  createRequiredContext<() => Promise<void>>('ClearFeedCache');
