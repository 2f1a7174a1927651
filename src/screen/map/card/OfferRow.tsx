import {StyleSheet} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Glyph} from '../../../component/Glyph';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {usePalette} from '../../../component/ThemeProvider';
import {Touchable} from '../../../component/Touchable';
import {fonts, space, type Palette} from '../../../constant';
import type {LiveStation} from '../../../core/stations';
import {useWalk} from '../../../hooks/useWalk';
import {formatDuration} from '../../../localization';

interface OfferRowProps {
  lead: string;
  fact: string;
  tone?: keyof Palette;
  onPress: () => void;
}

interface ClosestEbikeRowProps {
  station: LiveStation;
  onPress: () => void;
}

export function OfferRow({lead, fact, tone, onPress}: OfferRowProps) {
  const palette = usePalette();
  return (
    <Touchable
      onPress={onPress}
      style={[layout.row, styles.row, {borderColor: palette.divider}]}>
      <AppText variant="caption" tone="muted" style={layout.fill}>
        {`${lead} `}
        <AppText variant="caption" tone={tone} style={styles.fact}>
          {fact}
        </AppText>
      </AppText>
      <Glyph name="chevron" tone="muted" />
    </Touchable>
  );
}

export function ClosestEbikeRow({station, onPress}: ClosestEbikeRowProps) {
  const text = useText();
  const walk = useWalk(station);
  return (
    <OfferRow
      lead={
        station.category === 'free'
          ? text.home.closestFree
          : text.home.closestPaid
      }
      fact={
        walk ? text.station.walk(formatDuration(walk.durationS)) : station.name
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: space.xs, borderTopWidth: 1},
  fact: {fontFamily: fonts.semiBold},
});
