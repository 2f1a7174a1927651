import {useEffect, useMemo, useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {space} from '../constant';
import {useFontScale} from '../hooks/useFontScale';
import {useMeasuredHeight} from '../hooks/useMeasuredHeight';
import {inBrowser} from './inBrowser';
import {SheetHandle, SheetSurface} from './SheetSurface';

export interface SheetPlacement extends Pick<ViewProps, 'style' | 'onLayout'> {
  /** How much of the sheet rests below the screen's edge. */
  sunkBy?: number;
  /** A drag then moves the sheet, and never scrolls it. */
  canRise?: boolean;
  /** The sheet springs back unless the caller then moves or removes it. */
  onPull?: (isUpwards: boolean) => void;
}

interface SheetProps extends SheetPlacement {
  heading: ReactNode;
  children: ReactNode;
  testID: string;
}

const SLIDE = {duration: 200, easing: Easing.out(Easing.cubic)};
const ENTRANCE = 120;
const DRAG_SLOP = 8;
const LARGE_TEXT = 1.4;
const PULL = 70;
const FLICK_CARRIES_S = 0.15;

/** Drags from anywhere, or by its heading alone while its content scrolls. */
export function Sheet({
  sunkBy = 0,
  canRise,
  onPull,
  heading,
  children,
  ...surface
}: SheetProps) {
  const [roomHeight, onRoomLayout] = useMeasuredHeight(Infinity);
  const [contentHeight, onContentLayout] = useMeasuredHeight(0);
  const scrolls = !canRise && contentHeight > roomHeight + 1;
  // In large text a heading that stayed put could leave no room to scroll.
  const isHeadingPinned = useFontScale() < LARGE_TEXT;
  const scroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (hasScrolled.current && !scrolls) {
      scroller.current?.scrollTo({y: 0});
    }
    hasScrolled.current = scrolls;
  }, [scrolls]);

  const rest = useSharedValue(sunkBy + ENTRANCE);
  const drag = useSharedValue(0);
  useEffect(() => rest.set(withTiming(sunkBy, SLIDE)), [rest, sunkBy]);
  const position = useAnimatedStyle(() => ({
    transform: [{translateY: Math.max(0, rest.get() + drag.get())}],
  }));

  const [headingPan, contentPan] = useMemo(
    () =>
      [true, !scrolls].map(isEnabled =>
        Gesture.Pan()
          .enabled(isEnabled)
          .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
          .onUpdate(({translationY}) => drag.set(translationY))
          .onEnd(({translationY, velocityY}, wasReleased) => {
            const reach = translationY + velocityY * FLICK_CARRIES_S;
            if (onPull && wasReleased && Math.abs(reach) > PULL) {
              scheduleOnRN(onPull, reach < 0);
            }
            drag.set(withTiming(0, SLIDE));
          }),
      ),
    [scrolls, drag, onPull],
  );

  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.sheet, position]}>
        <SheetSurface {...surface}>
          <GestureDetector gesture={headingPan}>
            <View style={styles.heading}>
              <SheetHandle />
              {isHeadingPinned && heading}
            </View>
          </GestureDetector>
          <GestureDetector gesture={contentPan}>
            <View style={styles.room}>
              <ScrollView
                ref={scroller}
                scrollEnabled={scrolls}
                onLayout={onRoomLayout}>
                <View onLayout={onContentLayout} style={styles.content}>
                  {!isHeadingPinned && heading}
                  {children}
                </View>
              </ScrollView>
            </View>
          </GestureDetector>
        </SheetSurface>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'box-none',
    overflow: 'hidden',
    // A browser would scroll a hidden overflow to show a focused button.
    ...inBrowser({overflow: 'clip'}),
  },
  sheet: {position: 'absolute', left: 0, right: 0, bottom: 0},
  heading: {paddingHorizontal: space.page},
  room: {flexShrink: 1},
  content: {
    gap: space.md,
    paddingHorizontal: space.page,
    paddingBottom: space.lg,
  },
});
