import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {radius, type Palette} from '../constant';
import {fillStyle} from './colorStyles';
import {Glyph, type GlyphName} from './Glyph';
import {usePalette} from './ThemeProvider';
import {Touchable} from './Touchable';

interface GlyphButtonProps {
  glyph: GlyphName;
  label: string;
  onPress: () => void;
  tone?: keyof Palette;
  fill?: keyof Palette;
  filled?: boolean;
  busy?: boolean;
  disabled?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function GlyphButton({
  glyph,
  label,
  tone = 'text',
  fill,
  filled,
  busy,
  style,
  ...rest
}: GlyphButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, fill && fillStyle(palette[fill]), style]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        <Glyph name={glyph} tone={tone} filled={filled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radius.card},
});
