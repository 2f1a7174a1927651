import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, space} from '../constant';
import {usePalette} from './ThemeProvider';

export function Card({style, ...rest}: ViewProps) {
  const palette = usePalette();
  return (
    <View
      style={[styles.card, {backgroundColor: palette.card}, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: {padding: space.lg, borderRadius: radius.card},
});
