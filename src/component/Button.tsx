import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radius, size, space} from '../constant';
import {AppText} from './AppText';
import {fillStyle} from './colorStyles';
import {Glyph, type GlyphName} from './Glyph';
import {usePalette} from './ThemeProvider';
import {Touchable} from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `main` button. */
  kind?: keyof typeof KINDS;
  glyph?: GlyphName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const KINDS = {
  main: {fill: 'accent', ink: 'onAccent'},
  plain: {fill: 'card', ink: 'text'},
  danger: {fill: 'card', ink: 'danger'},
} as const;

export function Button({
  label,
  kind = 'main',
  glyph,
  style,
  ...rest
}: ButtonProps) {
  const palette = usePalette();
  const {fill, ink} = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, fillStyle(palette[fill]), style]}
      {...rest}>
      {glyph && <Glyph name={glyph} tone={ink} />}
      <AppText variant="button" tone={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
