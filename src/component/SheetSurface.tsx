import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius} from '../constant';
import {layout} from './layout';
import {usePalette} from './ThemeProvider';

export function SheetHandle() {
  const palette = usePalette();
  return <View style={[styles.handle, {backgroundColor: palette.handle}]} />;
}

export function SheetSurface({style, ...rest}: ViewProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.surface,
        layout.floating,
        {backgroundColor: palette.background},
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 9,
    borderRadius: 2,
  },
});
