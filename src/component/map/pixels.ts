import {PixelRatio, Platform, type ViewStyle} from 'react-native';

const PIXELS_PER_POINT = PixelRatio.get();

/** A bitmap that lies between pixels is blurred. */
export function toWholePixels(points: number): number {
  'worklet';
  return Math.round(points * PIXELS_PER_POINT) / PIXELS_PER_POINT;
}

/** CSS that makes a browser treat a view as phones already do. */
export function inBrowser(css: Record<string, string>): ViewStyle {
  return Platform.select({web: css, default: {}});
}
