import {StyleSheet, View} from 'react-native';
import {radius, space, type Palette} from '../constant';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {layout} from './layout';
import {LinkButton, type LabelledAction} from './LinkButton';
import {Squeezable} from './Squeezable';
import {usePalette} from './ThemeProvider';

interface BannerProps {
  glyph: GlyphName;
  message: string;
  action?: LabelledAction;
  fill?: keyof Palette;
  tone?: keyof Palette;
}

/** A state that lasts, as opposed to a toast. */
export function Banner({
  glyph,
  message,
  action,
  fill = 'card',
  tone = 'text',
}: BannerProps) {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View
      style={[
        layout.wrappingRow,
        layout.floating,
        styles.banner,
        {backgroundColor: palette[fill]},
      ]}>
      <Squeezable downTo={170}>
        <View style={[layout.row, styles.message]}>
          <Glyph name={glyph} tone={tone} size={18} />
          <AppText variant="caption" tone={tone} style={layout.fill}>
            {message}
          </AppText>
        </View>
      </Squeezable>
      {action && <LinkButton {...action} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: space.md, borderRadius: radius.card},
  message: {paddingVertical: space.sm},
});
