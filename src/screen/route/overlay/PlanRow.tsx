import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Glyph} from '../../../component/Glyph';
import {Facts} from '../../../component/Facts';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {StatusTag} from '../../../component/StatusTag';
import {usePalette} from '../../../component/ThemeProvider';
import {Touchable} from '../../../component/Touchable';
import {space} from '../../../constant';
import {totalOf, type RoutePlan} from '../../../core/trip';
import {formatDuration} from '../../../localization';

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
        <Facts
          tone="onPaperMuted"
          facts={
            stop === 'target'
              ? [
                  text.station.walk(duration),
                  text.station.ebikes(target.ebikes),
                ]
              : [duration, text.trip.via[stop](to.name)]
          }
        />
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
