import {StyleSheet, Text} from 'react-native';
import {fonts} from '../../../constant';

interface CountProps {
  value: number;
  color: string;
  fontSize: number;
  /** The box that it is centred in, from the top of its shape. */
  left?: number;
  width: number;
  height: number;
}

/** The number on a marker. Its shape cannot grow, so neither does the text. */
export function Count({value, left = 0, height, ...look}: CountProps) {
  return (
    <Text
      allowFontScaling={false}
      style={[styles.count, look, {left, height, lineHeight: height}]}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 0,
    fontFamily: fonts.bold,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
