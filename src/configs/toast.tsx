import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {
  PaperNotice,
  spokenForm,
  type NoticeContent,
} from '../component/PaperNotice';
import {space} from '../constant';
import {announce} from '../device/announce';

const READING_MS = 5000;
const ACTING_MS = 8000;

export function showToast({action, ...content}: NoticeContent): void {
  const props: NoticeContent = {
    ...content,
    action: action && {
      label: action.label,
      onPress() {
        hideToast();
        action.onPress();
      },
    },
  };
  Toast.show({
    type: 'notice',
    visibilityTime: action ? ACTING_MS : READING_MS,
    props,
  });
  announce(spokenForm(content));
}

export function hideToast(): void {
  Toast.hide();
}

const layouts = {
  // The library only slides a toast away, where a screen reader would find it.
  notice: ({props, isVisible}: ToastConfigParams<NoticeContent>) =>
    isVisible && (
      <View style={styles.margins}>
        <PaperNotice testID="toast" {...props} />
      </View>
    ),
};

export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return <Toast config={layouts} type="notice" topOffset={top + space.md} />;
}

const styles = StyleSheet.create({
  margins: {alignSelf: 'stretch', paddingHorizontal: space.lg},
});
