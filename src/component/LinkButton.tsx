import {StyleSheet} from 'react-native';
import type {Palette} from '../constant';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface LinkButtonProps extends LabelledAction {
  tone: keyof Palette;
  disabled?: boolean;
}

/** The underlined action at the end of a banner or toast. */
export function LinkButton({label, tone, ...rest}: LinkButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {marginLeft: 'auto'},
  label: {textDecorationLine: 'underline', textAlign: 'center'},
});
