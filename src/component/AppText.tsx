import {Text, type TextProps} from 'react-native';
import {MAX_FONT_SCALE, typeScale, type Palette} from '../constant';
import {inkStyle} from './colorStyles';
import {usePalette} from './ThemeProvider';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof Palette;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typeScale[variant], inkStyle(palette[tone]), style]}
      {...rest}
    />
  );
}
