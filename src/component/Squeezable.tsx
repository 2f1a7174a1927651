import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFontScale} from '../hooks/useFontScale';

interface SqueezableProps {
  /** The least width at normal text size. */
  downTo: number;
  children: ReactNode;
}

/** The text of a wrapping row: it gives way so far, then takes the whole line. */
export function Squeezable({downTo, children}: SqueezableProps) {
  const flexBasis = downTo * useFontScale();
  return <View style={[styles.text, {flexBasis}]}>{children}</View>;
}

const styles = StyleSheet.create({
  // No flexShrink: Yoga zeroes the basis of a lone child that both grows and
  // shrinks, and the row would then never wrap on a phone.
  text: {flexGrow: 1, maxWidth: '100%'},
});
