import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, space, type Palette} from '../constant';
import {AppText} from './AppText';
import {usePalette} from './ThemeProvider';
import {Touchable} from './Touchable';

interface SegmentedProps<Value extends string> {
  label: string;
  choices: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  fill?: keyof Palette;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string>({
  label,
  choices,
  value,
  onChange,
  fill = 'background',
  style,
}: SegmentedProps<Value>) {
  const palette = usePalette();
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.track, {backgroundColor: palette[fill]}, style]}>
      {(Object.keys(choices) as Value[]).map(choice => {
        const selected = choice === value;
        return (
          <Touchable
            key={choice}
            aria-label={choices[choice]}
            selected={selected}
            onPress={() => onChange(choice)}>
            <View
              style={[
                styles.pill,
                {backgroundColor: palette[selected ? 'accent' : fill]},
              ]}>
              <AppText variant="label" tone={selected ? 'onAccent' : 'text'}>
                {choices[choice]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  pill: {
    alignItems: 'center',
    marginVertical: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
});
