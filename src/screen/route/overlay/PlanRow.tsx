import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Glyph} from '../../../component/Glyph';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {usePalette} from '../../../component/ThemeProvider';
import {Touchable} from '../../../component/Touchable';
import {space} from '../../../constant';
import {totalOf, type RoutePlan} from '../../../core/trip';
import {formatDuration, joinFacts} from '../../../localization';
import {StatusTag} from '../../../component/StatusTag';

interface PlanRowProps {
  plan: RoutePlan;
  onPress: () => void;
}

export function PlanRow({plan: {legs, target}, onPress}: PlanRowProps) {
  const text = useText();
  const palette = usePalette();
  const [{stop, to}] = legs;
  const duration = formatDuration(totalOf(legs).durationS);
  return (
    <Touchable
      testID="backup"
      onPress={onPress}
      style={[layout.row, styles.row, {borderColor: palette.onPaperMuted}]}>
      <View style={layout.fill}>
        <AppText variant="label" tone="onPaper">
          {target.name}
        </AppText>
        <AppText variant="caption" tone="onPaperMuted">
          {stop === 'target'
            ? joinFacts(
                text.station.walk(duration),
                text.station.ebikes(target.ebikes),
              )
            : joinFacts(duration, text.trip.via[stop](to.name))}
        </AppText>
      </View>
      <StatusTag station={target} outline="onPaperMuted" />
      <Glyph name="chevron" tone="onPaperMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
