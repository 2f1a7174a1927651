import {MIN_ZOOM} from '../../../core/map';

/** Grows by a steady factor between whole zooms, as the map itself does. */
export function widthAtZoom(widths: readonly number[], zoom: number): number {
  const position = Math.max(0, zoom - MIN_ZOOM);
  const below = Math.min(Math.floor(position), widths.length - 2);
  return (
    widths[below] * (widths[below + 1] / widths[below]) ** (position - below)
  );
}
