// Gestures call the functions marked 'worklet' on the UI thread. Those may
// call only each other, and each must come after the ones that it calls.
import type {Bounds} from '../../geo';
import {project, type WorldPoint} from '../mercator';
import {MAX_ZOOM, MIN_ZOOM, TILE_SIZE} from '../tileFormat';
import {boxAround, type Box} from './box';

/**
 * The world point at the screen's top left corner, and how much of the world
 * one screen point spans. Blending two cameras field by field holds still any
 * point that both show in the same place, so one animation serves every move.
 */
export type Camera = {x: number; y: number; span: number};

/** The map's size in points, and how many are covered at its top and bottom. */
export interface Viewport {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export type Motion = 'resting' | 'panning' | 'zooming';

/** One look at the map, from which tiles and markers are chosen. */
export interface Scene {
  camera: Camera;
  viewport: Viewport;
  motion: Motion;
}

/** How many points past the city's edge can be pulled into the clear. */
const EDGE_SLACK = 80;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function spanAt(zoom: number): number {
  'worklet';
  return 1 / (TILE_SIZE * 2 ** zoom);
}

/** Rounded, so that a whole zoom never reads as a hair less. */
export function zoomAt(span: number): number {
  'worklet';
  return Math.round(-Math.log2(span * TILE_SIZE) * 1e6) / 1e6;
}

/** The tiles nearest in scale, and their side in whole points: 181 to 362. */
export function tileScaleAt(span: number): {z: number; size: number} {
  'worklet';
  const z = Math.ceil(zoomAt(span) - 0.5);
  return {z, size: Math.round(1 / (span * 2 ** z))};
}

/** The nearest allowed span at which tiles are shown exactly as drawn. */
export function sharpSpan(span: number): number {
  'worklet';
  const {z, size} = tileScaleAt(
    clamp(span, spanAt(MAX_ZOOM), spanAt(MIN_ZOOM)),
  );
  return 1 / (size * 2 ** z);
}

export function toWorld(camera: Camera, {x, y}: ScreenPoint): WorldPoint {
  'worklet';
  return {x: camera.x + x * camera.span, y: camera.y + y * camera.span};
}

export function toScreen(camera: Camera, {x, y}: WorldPoint): ScreenPoint {
  'worklet';
  return {x: (x - camera.x) / camera.span, y: (y - camera.y) / camera.span};
}

/** The camera that shows `point` at `spot`. */
export function aim(
  point: WorldPoint,
  spot: ScreenPoint,
  span: number,
): Camera {
  'worklet';
  return {x: point.x - spot.x * span, y: point.y - spot.y * span, span};
}

export function zoomAbout(
  camera: Camera,
  spot: ScreenPoint,
  span: number,
): Camera {
  'worklet';
  const allowed = clamp(span, spanAt(MAX_ZOOM), spanAt(MIN_ZOOM));
  return aim(toWorld(camera, spot), spot, allowed);
}

/** Where the camera's corner may be. A city smaller than the view floats in it. */
function cornerRange(span: number, viewport: Viewport, city: Box): Box {
  'worklet';
  const west = city.left - EDGE_SLACK * span;
  const east = city.right + (EDGE_SLACK - viewport.width) * span;
  const north = city.top - (EDGE_SLACK + viewport.top) * span;
  const south =
    city.bottom + (EDGE_SLACK + viewport.bottom - viewport.height) * span;
  return {
    left: Math.min(west, east),
    top: Math.min(north, south),
    right: Math.max(west, east),
    bottom: Math.max(north, south),
  };
}

export function keepOverCity(
  camera: Camera,
  viewport: Viewport,
  city: Box,
): Camera {
  'worklet';
  const {left, top, right, bottom} = cornerRange(camera.span, viewport, city);
  return {
    x: clamp(camera.x, left, right),
    y: clamp(camera.y, top, bottom),
    span: camera.span,
  };
}

/** A camera that a change of insets left out of range is not snapped back. */
export function dragBy(
  {x, y, span}: Camera,
  drag: ScreenPoint,
  viewport: Viewport,
  city: Box,
): Camera {
  'worklet';
  const {left, top, right, bottom} = cornerRange(span, viewport, city);
  return {
    x: clamp(x - drag.x * span, Math.min(left, x), Math.max(right, x)),
    y: clamp(y - drag.y * span, Math.min(top, y), Math.max(bottom, y)),
    span,
  };
}

export function clearCentre({
  width,
  height,
  top,
  bottom,
}: Viewport): ScreenPoint {
  return {x: width / 2, y: (top + height - bottom) / 2};
}

/** The part of the world on screen, and `margin` points more all round. */
export function boxInView(
  camera: Camera,
  {width, height}: Viewport,
  margin = 0,
): Box {
  return boxAround([
    toWorld(camera, {x: -margin, y: -margin}),
    toWorld(camera, {x: width + margin, y: height + margin}),
  ]);
}

export function boxAboveCard(
  camera: Camera,
  viewport: Viewport,
  margin = 0,
): Box {
  const height = viewport.height - viewport.bottom;
  return boxInView(camera, {...viewport, height}, margin);
}

export function boxOfBounds({west, south, east, north}: Bounds): Box {
  return boxAround([
    project({lat: north, lon: west}),
    project({lat: south, lon: east}),
  ]);
}
