import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space} from '../constant';
import {AppText} from './AppText';
import {Button} from './Button';
import {useText} from './LanguageProvider';
import {layout} from './layout';
import type {LabelledAction} from './LinkButton';
import {usePalette} from './ThemeProvider';

interface DialogProps {
  title: string;
  confirm: LabelledAction & {kind: 'main' | 'danger'};
  onCancel: () => void;
  onShow?: () => void;
  children: ReactNode;
}

export function Dialog({
  title,
  confirm,
  onCancel,
  onShow,
  children,
}: DialogProps) {
  const palette = usePalette();
  const text = useText();
  const {top} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={onShow}
      onRequestClose={onCancel}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          layout.fill,
          {paddingTop: top, backgroundColor: palette.scrim},
        ]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}>
          <View
            style={[
              styles.dialog,
              {
                backgroundColor: palette.background,
                borderColor: palette.divider,
              },
            ]}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {children}
            <View style={[layout.wrappingRow, styles.buttons]}>
              <Button
                kind="plain"
                label={text.common.cancel}
                onPress={onCancel}
                style={styles.button}
              />
              <Button {...confirm} style={styles.button} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: {flexGrow: 1, justifyContent: 'center', padding: space.page},
  dialog: {
    gap: space.md,
    padding: space.page,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  buttons: {rowGap: space.md, marginTop: space.xs},
  button: {flexGrow: 1},
});
