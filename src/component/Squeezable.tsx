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
  text: {flexGrow: 1, flexShrink: 1},
});
