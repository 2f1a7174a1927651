import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {ActivityIndicator, ScrollView, StatusBar, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../../component/Button';
import {EmptyState} from '../../component/EmptyState';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {pageContentStyle} from '../../component/Page';
import {useStorageRecovery} from '../../component/StoreProvider';
import {usePalette, useThemeName} from '../../component/ThemeProvider';
import {showToast} from '../../configs/toast';
import {storageSkipped, useAppDispatch, useAppSelector} from '../../redux';

interface StorageGateProps {
  children: ReactNode;
}

/** Holds the screens back until the rider's data is read, and reports its faults. */
export function StorageGate({children}: StorageGateProps) {
  const text = useText();
  const palette = usePalette();
  const theme = useThemeName();
  const dispatch = useAppDispatch();
  const state = useAppSelector(({storage}) => storage);
  const {readAgain, failedWrite} = useStorageRecovery();

  const reportFailedWrite = useEffectEvent((retry: () => void) =>
    showToast({
      edge: 'alertEdge',
      title: text.storage.writeFailed,
      detail: text.storage.writeFailedHelp,
      action: {label: text.common.retry, onPress: retry},
    }),
  );
  useEffect(() => {
    if (failedWrite) {
      reportFailedWrite(failedWrite.retry);
    }
  }, [failedWrite]);

  return (
    <View style={[layout.fill, {backgroundColor: palette.background}]}>
      <StatusBar
        barStyle={theme === 'navy' ? 'light-content' : 'dark-content'}
      />
      {state === 'reading' && (
        <ActivityIndicator
          aria-label={text.common.loading}
          color={palette.handle}
          style={layout.fill}
        />
      )}
      {state === 'unreadable' && (
        <SafeAreaView style={layout.fill}>
          <ScrollView contentContainerStyle={pageContentStyle}>
            <EmptyState
              glyph="alert"
              title={text.storage.unreadable}
              help={text.storage.unreadableHelp}>
              <Button label={text.common.retry} onPress={readAgain} />
              <Button
                kind="plain"
                label={text.storage.skip}
                onPress={() => dispatch(storageSkipped())}
              />
            </EmptyState>
          </ScrollView>
        </SafeAreaView>
      )}
      {(state === 'ready' || state === 'skipped') && children}
    </View>
  );
}
