import {useText} from '../component/LanguageProvider';
import {useBoard, useFeedHealth} from './feed';

interface FeedProblem {
  title: string;
  help: string;
}

/** Why there are no e-bikes to show, when it is not that none are docked. */
export function useFeedProblem(): FeedProblem | null {
  const {feed} = useText();
  const board = useBoard();
  const {offline, failure} = useFeedHealth();

  if (board) {
    const {condition} = board;
    return condition === 'open'
      ? null
      : {title: feed[condition], help: feed[`${condition}Help`]};
  }
  if (offline) {
    return {title: feed.offline, help: feed.offlineHelp};
  }
  return failure && {title: feed.loadFailed, help: feed.failure[failure]};
}
