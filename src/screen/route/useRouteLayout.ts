import {useMemo, useState} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type {SheetPlacement} from '../../component/Sheet';
import {space} from '../../constant';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';

const USUAL_OVERLAY_HEIGHT = 70;
const USUAL_PANEL_HEIGHT = 160;
const SHARE_FOR_ONE_LEG = 0.38;
const SHARE_FOR_MORE = 0.47;

/**
 * Shares the screen between the notices, the map and the panel. Under way the
 * panel rests low and pulls up to the notices; else it fits its content.
 */
export function useRouteLayout(legsUnderWay: number) {
  const safeArea = useSafeAreaInsets();
  const {height} = useSafeAreaFrame();
  const isShort = useIsShortScreen();
  const [isRaised, setIsRaised] = useState(false);
  const [top, onOverlayLayout] = useMeasuredHeight(
    safeArea.top + USUAL_OVERLAY_HEIGHT,
  );
  const [fitted, onPanelLayout] = useMeasuredHeight(
    safeArea.bottom + USUAL_PANEL_HEIGHT,
  );

  const room = height - top - space.sm;
  const share =
    isShort || legsUnderWay > 1 ? SHARE_FOR_MORE : SHARE_FOR_ONE_LEG;
  const bottom =
    legsUnderWay > 0 ? Math.min(Math.round(height * share), room) : fitted;
  const placement: SheetPlacement =
    legsUnderWay > 0
      ? {
          style: {height, paddingBottom: height - room + safeArea.bottom},
          sunkBy: height - (isRaised ? room : bottom),
          canRise: !isRaised,
          onPull: setIsRaised,
        }
      : {
          style: {maxHeight: room, paddingBottom: safeArea.bottom},
          onLayout: onPanelLayout,
        };

  return {
    height,
    insets: useMemo(() => ({top, bottom}), [top, bottom]),
    placement,
    onOverlayLayout,
    togglePanel: () => setIsRaised(!isRaised),
  };
}
