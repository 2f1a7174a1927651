import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  dragBy,
  keepOverCity,
  sharpSpan,
  zoomAbout,
  type Camera,
  type ScreenPoint,
  type Viewport,
} from '../../../core/map/view';
import {fly, jump, type Rig} from './rig';

/** Points that a finger may stray and still be tapping. */
export const TOUCH_SLOP = 8;

/** In points a second. */
const FLING = {slowest: 150, fastest: 4000};
const GLIDE = {duration: 700, easing: Easing.out(Easing.cubic)};
/** A cubic ease-out starts at three times its mean speed. */
const GLIDE_SECONDS_AT_FULL_SPEED = GLIDE.duration / 1000 / 3;

/** The drag follows the fingers' midpoint, and the pinch scales about it. */
export function useDragAndPinch(
  rig: Rig,
  viewport: Viewport,
  onGrab: () => void,
) {
  const isMotionReduced = useReducedMotion();
  const isGliding = useSharedValue(false);
  const unshown = useSharedValue<Camera | null>(null);
  const focus = useSharedValue<ScreenPoint | null>(null);

  // A gesture that is unmounted halfway never hears of its end.
  useEffect(
    () => () => {
      rig.isDragged.set(false);
      rig.isPinched.set(false);
    },
    [rig],
  );

  return useMemo(() => {
    const {camera, goal, isDragged, isPinched, city} = rig;

    const latest = () => {
      'worklet';
      return unshown.get() ?? camera.get();
    };
    const show = () => {
      'worklet';
      if (unshown.get()) {
        jump(rig, latest());
        unshown.set(null);
      }
    };
    // Two fingers send several events a frame, and each zoom moves every pin.
    const steer = (to: Camera) => {
      'worklet';
      if (!unshown.get()) {
        requestAnimationFrame(show);
      }
      unshown.set(to);
    };
    const zoomTo = (span: number, spot: ScreenPoint) => {
      'worklet';
      if (span !== latest().span) {
        steer(keepOverCity(zoomAbout(latest(), spot, span), viewport, city));
      }
    };

    const drag = Gesture.Pan()
      .minDistance(TOUCH_SLOP)
      .averageTouches(true)
      .onBegin(() => {
        if (isGliding.get() && goal.get()?.span === camera.get().span) {
          jump(rig, camera.get());
        }
        isGliding.set(false);
        focus.set(null);
      })
      .onStart(({x, y}) => {
        // A flight that is caught halfway is between sharp zooms.
        zoomTo(sharpSpan(latest().span), {x, y});
        isDragged.set(true);
        scheduleOnRN(onGrab);
      })
      .onChange(({changeX: x, changeY: y}) => {
        steer(dragBy(latest(), {x, y}, viewport, city));
      })
      .onEnd(({velocityX, velocityY}, wasReleased) => {
        show();
        const speed = Math.hypot(velocityX, velocityY);
        // Fingers leave a pinch one by one, which would read as a fling.
        const isFling = wasReleased && speed > FLING.slowest && !focus.get();
        if (isFling && !isMotionReduced) {
          const seconds =
            GLIDE_SECONDS_AT_FULL_SPEED * Math.min(1, FLING.fastest / speed);
          const glide = {x: velocityX * seconds, y: velocityY * seconds};
          isGliding.set(true);
          fly(rig, dragBy(camera.get(), glide, viewport, city), GLIDE);
        }
        isDragged.set(false);
      });

    const pinch = Gesture.Pinch()
      .onStart(() => {
        isPinched.set(true);
        scheduleOnRN(onGrab);
      })
      .onChange(({focalX: x, focalY: y, scaleChange, numberOfPointers}) => {
        if (numberOfPointers > 1 && scaleChange > 0) {
          focus.set({x, y});
          zoomTo(latest().span / scaleChange, {x, y});
        }
      })
      .onEnd(() => {
        const spot = focus.get();
        if (spot) {
          zoomTo(sharpSpan(latest().span), spot);
        }
        show();
        isPinched.set(false);
      });

    return Gesture.Simultaneous(drag, pinch);
  }, [focus, isGliding, isMotionReduced, onGrab, rig, unshown, viewport]);
}
