import {useCallback, useMemo, useState} from 'react';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Motion, Scene, Viewport} from '../../../core/map/view';
import type {Rig} from './rig';

type Look = Omit<Scene, 'viewport'>;

/** How far the picture moves before React hears of it. */
const STEP_POINTS = 40;
const STEP_SCALE = 0.1;

function isNews(look: Look, last: Look | null): boolean {
  'worklet';
  if (look.motion !== last?.motion) {
    return true;
  }
  const {x, y, span} = look.camera;
  const moved = Math.hypot(x - last.camera.x, y - last.camera.y) / span;
  const scaled = Math.abs(span / last.camera.span - 1);
  return look.motion === 'resting'
    ? moved > 0 || scaled > 0
    : moved > STEP_POINTS || scaled > STEP_SCALE;
}

/** The camera for React: in coarse steps while it moves, and exact at rest. */
export function useScene(
  {camera, goal, isDragged, isPinched}: Rig,
  viewport: Viewport | null,
) {
  const [look, setLook] = useState<Look | null>(null);
  const reported = useSharedValue<Look | null>(null);

  useAnimatedReaction(
    (): Look => {
      const now = camera.get();
      const bound = goal.get();
      if (isPinched.get() || (bound && bound.span !== now.span)) {
        return {camera: now, motion: 'zooming'};
      }
      return {
        camera: now,
        motion: bound || isDragged.get() ? 'panning' : 'resting',
      };
    },
    next => {
      if (next.camera.span > 0 && isNews(next, reported.get())) {
        reported.set(next);
        scheduleOnRN(setLook, next);
      }
    },
  );

  /** Marks the map as moving at once, frames before the UI thread says so. */
  const expectMotion = useCallback(
    (motion: Motion) => {
      setLook(last => last && {...last, motion});
      reported.set(null);
    },
    [reported],
  );

  const scene = useMemo(
    () => look && viewport && {...look, viewport},
    [look, viewport],
  );
  return {scene, expectMotion};
}
