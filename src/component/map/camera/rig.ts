import {useMemo} from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import type {Bounds} from '../../../core/geo';
import {MIN_ZOOM, type WorldPoint} from '../../../core/map';
import {boxOfBounds, type Box, type Camera} from '../../../core/map/view';

/** The camera as the UI thread holds it. */
export interface Rig {
  /** Its span is 0 until the map has opened. */
  camera: SharedValue<Camera>;
  /** The camera's span alone, so that a pan wakes nothing that follows it. */
  span: DerivedValue<number>;
  /** Where the camera is flying, if it is. */
  goal: SharedValue<Camera | null>;
  isDragged: SharedValue<boolean>;
  isPinched: SharedValue<boolean>;
  city: Box;
  /**
   * Layers are laid out from this corner of a tile beside the city. Phones
   * place views in 32-bit floats, too coarse to count from the world's corner.
   */
  origin: WorldPoint;
}

export function useRig(bounds: Bounds): Rig {
  const camera = useSharedValue<Camera>({x: 0, y: 0, span: 0});
  const span = useDerivedValue(() => camera.get().span);
  const goal = useSharedValue<Camera | null>(null);
  const isDragged = useSharedValue(false);
  const isPinched = useSharedValue(false);
  return useMemo(() => {
    const city = boxOfBounds(bounds);
    const tiles = 2 ** MIN_ZOOM;
    const origin = {
      x: Math.floor(city.left * tiles) / tiles,
      y: Math.floor(city.top * tiles) / tiles,
    };
    return {camera, span, goal, isDragged, isPinched, city, origin};
  }, [bounds, camera, span, goal, isDragged, isPinched]);
}

/** Under reduced motion, Reanimated makes this a jump. */
export function fly(
  {camera, goal}: Rig,
  target: Camera,
  timing: WithTimingConfig,
) {
  'worklet';
  goal.set(target);
  camera.set(
    withTiming(target, timing, hasArrived => {
      if (hasArrived) {
        goal.set(null);
      }
    }),
  );
}

/** Setting the camera also ends its flight. */
export function jump({camera, goal}: Rig, target: Camera) {
  'worklet';
  goal.set(null);
  camera.set(target);
}
