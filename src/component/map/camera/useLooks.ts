import {useCallback, useLayoutEffect, useRef} from 'react';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Camera, Scene, Stage, Viewport} from '../../../core/map/view';
import {useStableCallback} from '../useStableCallback';
import type {Rig} from './rig';

type Look = Omit<Scene, 'viewport'>;

/** How far the picture moves before the stage hears of it. */
const STEP_POINTS = 24;
const STEP_SCALE = 0.1;

/** Zooming out looks at where it will end, to fill gaps before they show. */
function lookInFlight(now: Camera, goal: Camera): Look {
  'worklet';
  return {
    camera: goal.span > now.span ? goal : now,
    motion: goal.span === now.span ? 'panning' : 'zooming',
  };
}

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

/**
 * Tells the stage where the camera is: in steps while it moves, and exactly at
 * rest. With no viewport the stage is shown nothing.
 */
export function useLooks(
  {camera, goal, isDragged, isPinched}: Rig,
  stage: Stage,
  viewport: Viewport | null,
) {
  const latest = useRef<Look>(null);
  const show = useStableCallback((look: Look | null) => {
    latest.current = look;
    stage.show(look && viewport && {...look, viewport});
  });
  useLayoutEffect(() => show(latest.current), [show, stage, viewport]);
  useLayoutEffect(() => () => stage.show(null), [stage]);

  const reported = useSharedValue<Look | null>(null);

  useAnimatedReaction(
    (): Look => {
      const now = camera.get();
      const bound = goal.get();
      if (bound) {
        return lookInFlight(now, bound);
      }
      if (isPinched.get()) {
        return {camera: now, motion: 'zooming'};
      }
      return {camera: now, motion: isDragged.get() ? 'panning' : 'resting'};
    },
    next => {
      if (next.camera.span > 0 && isNews(next, reported.get())) {
        reported.set(next);
        scheduleOnRN(show, next);
      }
    },
  );

  /** Marks the map as moving at once, frames before the UI thread says so. */
  const expectFlight = useCallback(
    (from: Camera, to: Camera) => {
      show(lookInFlight(from, to));
      reported.set(null);
    },
    [reported, show],
  );

  return {latest, expectFlight};
}
