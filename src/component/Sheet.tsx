import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type {ReactNode, Ref} from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import {radius, space} from '../constant';
import {layout} from './layout';
import {usePalette} from './ThemeProvider';

interface SheetProps extends Omit<BottomSheetProps, 'children'> {
  ref?: Ref<SheetControls>;
  children: ReactNode;
  onContentLayout?: (event: LayoutChangeEvent) => void;
  testID: string;
}

export type SheetControls = BottomSheet;

export const SHEET_HANDLE_HEIGHT = 22;

const OPENING = {duration: 220};

export function SheetHandle() {
  const palette = usePalette();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, {backgroundColor: palette.handle}]} />
    </View>
  );
}

export function SheetSurface({style, children, onLayout, testID}: ViewProps) {
  const palette = usePalette();
  return (
    <View
      testID={testID}
      onLayout={onLayout}
      style={[
        style,
        styles.surface,
        layout.floating,
        {backgroundColor: palette.background},
      ]}>
      {children}
    </View>
  );
}

/** A draggable sheet whose content scrolls once it is fully up. */
export function Sheet({
  children,
  onContentLayout,
  testID,
  ...rest
}: SheetProps) {
  return (
    <BottomSheet
      // By default the sheet is one "adjustable" element, hiding its content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={OPENING}

      handleComponent={SheetHandle}
      backgroundComponent={SheetSurface}
      {...rest}>
      <BottomSheetScrollView>
        <View testID={testID} onLayout={onContentLayout} style={styles.content}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handleArea: {
    height: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {width: 40, height: 4, borderRadius: 2},
  content: {
    gap: space.md,
    paddingHorizontal: space.page,
    paddingBottom: space.lg,
  },
});
