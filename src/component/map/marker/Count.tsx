import {StyleSheet, Text} from 'react-native';
import {fonts} from '../../../constant';

interface CountProps {
  value: number;
  color: string;
  fontSize: number;
  /** The box that it is centred in, which the parent aligns as it does the shape. */
  left?: number;
  width: number;
  height: number;
}

/** The number on a marker. Its shape cannot grow, so neither does the text. */
export function Count({value, left, height, ...look}: CountProps) {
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
    fontFamily: fonts.bold,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
