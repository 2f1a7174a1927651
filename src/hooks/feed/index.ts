export type {FeedFailure} from '../../core/feed';
export {
  useBoard,
  useClearFeedCache,
  useFeedHealth,
  useRefreshFeed,
  type FeedHealth,
} from './feedContexts';
export {FeedProvider} from './FeedProvider';
