import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Card} from '../../../component/Card';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {space} from '../../../constant';
import type {LiveStation} from '../../../core/stations';
import {useFontScale} from '../../../hooks/useFontScale';

interface CountsProps {
  station: LiveStation;
}

const LEAST_WIDTH = 84;

export function Counts({station}: CountsProps) {
  const text = useText().station;
  const flexBasis = LEAST_WIDTH * useFontScale();
  const counts = [
    {
      count: station.ebikes,
      words: text.ebikes,
      isFree: station.category === 'free',
    },
    {count: station.classic, words: text.classic},
    {count: station.docksAvailable, words: text.docks},
  ];

  return (
    <View style={styles.counts}>
      {counts.map(({count, words, isFree}, index) => (
        <Card
          key={index}
          accessible
          role="group"
          aria-label={words(count)}
          style={[styles.count, {flexBasis}]}>
          <AppText variant="title" tone={isFree ? 'freeInk' : 'text'}>
            {count}
          </AppText>
          <AppText variant="caption" tone="muted" style={layout.centredText}>
            {words.noun(count)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  count: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
});
