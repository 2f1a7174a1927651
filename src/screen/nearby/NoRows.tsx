import {Button} from '../../component/Button';
import {EmptyState} from '../../component/EmptyState';
import {useText} from '../../component/LanguageProvider';
import {RetryFeedButton} from '../../component/RetryFeedButton';
import {Waiting} from '../../component/Waiting';
import {useBoard, useFeedHealth} from '../../hooks/feed';
import {useFeedProblem} from '../../hooks/useFeedProblem';
import {useSetting} from '../../redux';

interface NoRowsProps {
  isLooking: boolean;
  isSearch: boolean;
}

export function NoRows({isLooking, isSearch}: NoRowsProps) {
  const text = useText();
  const board = useBoard();
  const problem = useFeedProblem();
  const {stale} = useFeedHealth();
  const [, setFilter] = useSetting('filter');

  if (board && isSearch) {
    return (
      <EmptyState
        glyph="search"
        title={text.nearby.noMatch}
        help={text.nearby.noMatchHelp}
      />
    );
  }
  if (problem) {
    return (
      <EmptyState glyph="alert" {...problem}>
        {!board && <RetryFeedButton />}
      </EmptyState>
    );
  }
  if (!board || isLooking) {
    return <Waiting message={board ? text.home.looking : text.feed.loading} />;
  }
  if (board.withEbikes.length === 0) {
    return <EmptyState glyph="bolt" title={text.home.noEbikes} />;
  }
  return (
    <EmptyState glyph="bolt" title={text.home.noneFree(stale)}>
      <Button label={text.nearby.showAll} onPress={() => setFilter('all')} />
    </EmptyState>
  );
}
