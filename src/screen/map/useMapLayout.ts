import {useMemo} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {size, space} from '../../constant';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';
import {USUAL_CARD_HEIGHT} from './card/SummaryCard';

const USUAL_SHEET_HEIGHT = 380;
const ROOM_FOR_SELECTED_MARKER = 90;

/** How much of the map lies under the controls above and the card or sheet below. */
export function useMapLayout(isSheetOpen: boolean) {
  const safeArea = useSafeAreaInsets();
  const [height, screen] = useMeasuredHeight(
    useSafeAreaFrame().height - size.tabBar,
  );
  const [top, topBar] = useMeasuredHeight(safeArea.top + space.md + size.touch);
  const [cardHeight, card] = useMeasuredHeight(USUAL_CARD_HEIGHT);
  const [sheetHeight, sheet] = useMeasuredHeight(USUAL_SHEET_HEIGHT);

  const maxSheetHeight = height - top - ROOM_FOR_SELECTED_MARKER;
  const bottom = isSheetOpen
    ? Math.min(sheetHeight, maxSheetHeight)
    : cardHeight;
  const insets = useMemo(() => ({top, bottom}), [top, bottom]);

  return {
    height,
    insets,
    maxSheetHeight,
    measure: {screen, topBar, card, sheet},
  };
}
