import {StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../constant';

/** Floats over the top of a map, and lets touches between its children through. */
export function MapOverlay({style, ...rest}: ViewProps) {
  const {top} = useSafeAreaInsets();
  return (
    <View
      style={[styles.overlay, {paddingTop: top + space.md}, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
});
