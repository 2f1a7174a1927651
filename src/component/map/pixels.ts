import {PixelRatio} from 'react-native';
import type {ScreenPoint} from '../../core/map/view';

const PIXELS_PER_POINT = PixelRatio.get();

/** By whole pixels, since a bitmap that lies between them is blurred. */
export function shiftBy({x, y}: ScreenPoint) {
  'worklet';
  return [
    {translateX: Math.round(x * PIXELS_PER_POINT) / PIXELS_PER_POINT},
    {translateY: Math.round(y * PIXELS_PER_POINT) / PIXELS_PER_POINT},
  ] as const;
}
