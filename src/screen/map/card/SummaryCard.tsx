import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {AppText} from '../../../component/AppText';
import {FeedAge} from '../../../component/FeedAge';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {useWhereabouts} from '../../../component/LocationProvider';
import {RetryFeedButton} from '../../../component/RetryFeedButton';
import {SheetHandle, SheetSurface} from '../../../component/SheetSurface';
import {Waiting} from '../../../component/Waiting';
import {space} from '../../../constant';
import {useBoard, useFeedHealth} from '../../../hooks/feed';
import {useFeedProblem} from '../../../hooks/useFeedProblem';
import {usePullToRefresh} from '../../../hooks/useManualRefresh';
import {useSetting} from '../../../redux';
import type {CardAnswer} from '../useCardAnswer';
import {Suggestions} from './Suggestions';

interface CardContentProps {
  answer: CardAnswer | undefined;
  onSelect: (stationId: string) => void;
}

interface SummaryCardProps extends CardContentProps {
  onLayout: (event: LayoutChangeEvent) => void;
}

export const USUAL_CARD_HEIGHT = 186;

export function SummaryCard({onLayout, ...content}: SummaryCardProps) {
  return (
    <SheetSurface testID="summary-card" onLayout={onLayout} style={styles.card}>
      <ScrollView
        refreshControl={usePullToRefresh()}
        contentContainerStyle={styles.content}>
        <SheetHandle />
        <CardContent {...content} />
      </ScrollView>
    </SheetSurface>
  );
}

function CardContent({answer, onSelect}: CardContentProps) {
  const text = useText();
  const board = useBoard();
  const problem = useFeedProblem();
  const {stale} = useFeedHealth();
  const {status} = useWhereabouts();
  const [isMember] = useSetting('isMember');

  if (problem) {
    return (
      <View style={styles.problem}>
        <AppText variant="heading" role="heading">
          {problem.title}
        </AppText>
        <AppText tone="muted">{problem.help}</AppText>
        {board ? <FeedAge /> : <RetryFeedButton />}
      </View>
    );
  }
  if (!board) {
    return <Waiting message={text.feed.loading} />;
  }
  return (
    <>
      <View style={layout.wrappingRow}>
        {board.free.length > 0 ? (
          <AppText
            variant="title"
            role="heading"
            tone={stale ? 'muted' : 'freeInk'}>
            {text.home.freeCount(board.free.length)}
          </AppText>
        ) : (
          <AppText variant="heading" role="heading">
            {text.home.noneFree(stale)}
          </AppText>
        )}
        <FeedAge />
      </View>
      {!isMember && (
        <AppText variant="caption" tone="muted">
          {text.home.membersOnly}
        </AppText>
      )}
      {answer ? (
        <Suggestions board={board} answer={answer} onSelect={onSelect} />
      ) : (
        <Waiting
          message={
            status === 'locating' ? text.location.locating : text.home.looking
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: USUAL_CARD_HEIGHT,
    maxHeight: '56%',
  },
  content: {paddingHorizontal: space.page, paddingBottom: space.sm},
  problem: {gap: space.sm, paddingBottom: space.sm},
});
