import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {size} from '../constant';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Set on a button that is one of several choices. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed under it. */
export function Touchable({selected, style, ...rest}: TouchableProps) {
  return (
    <Pressable
      role="button"
      accessibilityState={{selected}}
      aria-pressed={selected}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
});
