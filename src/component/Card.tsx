import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, space} from '../constant';
import {fillStyle} from './colorStyles';
import {usePalette} from './ThemeProvider';

export function Card({style, ...rest}: ViewProps) {
  const palette = usePalette();
  return (
    <View style={[styles.card, fillStyle(palette.card), style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {padding: space.lg, borderRadius: radius.card},
});
