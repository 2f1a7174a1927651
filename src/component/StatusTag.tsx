import {StyleSheet, View} from 'react-native';
import {radius, space, type Palette} from '../constant';
import type {LiveStation} from '../core/stations';
import {AppText} from './AppText';
import {useText} from './LanguageProvider';
import {usePalette} from './ThemeProvider';

interface StatusTagProps {
  station: LiveStation;
  outline?: keyof Palette;
}

export function StatusTag({station, outline = 'muted'}: StatusTagProps) {
  const palette = usePalette();
  const text = useText();
  const isFree = station.category === 'free';
  return (
    <View
      style={[
        styles.tag,
        isFree
          ? {backgroundColor: palette.free, borderColor: palette.free}
          : {borderColor: palette[outline]},
      ]}>
      <AppText variant="tag" tone={isFree ? 'onFree' : outline}>
        {text.station.tag[station.isRenting ? station.category : 'closed']}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
