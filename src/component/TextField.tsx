import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {fonts, MAX_FONT_SCALE, radius, space} from '../constant';
import {usePalette, useThemeName} from './ThemeProvider';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({style, ...rest}: TextFieldProps) {
  const palette = usePalette();
  const theme = useThemeName();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accentInk}
      keyboardAppearance={theme === 'navy' ? 'dark' : 'light'}
      style={[
        styles.input,
        {color: palette.text, backgroundColor: palette.card},
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
