import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {size, type Palette} from '../constant';
import {AppText} from './AppText';
import {layout} from './layout';
import {usePalette} from './ThemeProvider';

interface WaitingProps {
  message: string;
  tone?: keyof Palette;
}

export function Waiting({message, tone = 'muted'}: WaitingProps) {
  const palette = usePalette();
  return (
    <View style={[layout.row, styles.waiting]}>
      <ActivityIndicator aria-hidden color={palette[tone]} />
      <AppText tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {minHeight: size.button},
  message: {flexShrink: 1},
});
