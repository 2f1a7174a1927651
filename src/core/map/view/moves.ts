import type {City} from '../../city';
import {isWithin, type LatLon} from '../../geo';
import {project} from '../mercator';
import {boxAround, middleOf} from './box';
import {
  aim,
  clamp,
  clearCentre,
  sharpSpan,
  spanAt,
  toScreen,
  zoomAbout,
  type Camera,
  type Viewport,
} from './camera';

/** Where the camera goes next, given where it is bound. */
export type Move = (from: Camera, viewport: Viewport) => Camera;

const ONE_POINT_ZOOM = 15.5;
/** Points that a featured badge needs round its tip, clear of the buttons too. */
const ROOM = {left: 44, right: 100, above: 56, below: 36};
const SMALLEST_FRAME = 48;

/** The part of the screen in which a point's marker is wholly in the clear. */
function roomIn({width, height, top, bottom}: Viewport) {
  const middle = {
    x: (ROOM.left + width - ROOM.right) / 2,
    y: (top + ROOM.above + height - bottom - ROOM.below) / 2,
  };
  const tall = height - top - bottom - ROOM.above - ROOM.below;
  return {
    middle,
    width: Math.max(0, width - ROOM.left - ROOM.right),
    height: Math.max(0, tall),
  };
}

export function cameraAt(
  centre: LatLon,
  zoom: number,
  viewport: Viewport,
): Camera {
  return aim(project(centre), clearCentre(viewport), sharpSpan(spanAt(zoom)));
}

/** Shows those of the points that are in the city, or else its centre. */
export function frameMove(
  points: readonly LatLon[],
  city: Pick<City, 'bounds' | 'centre'>,
  closestZoom = ONE_POINT_ZOOM,
): Move {
  const inCity = points.filter(point => isWithin(point, city.bounds));
  return (_from, viewport) => {
    if (inCity.length < 2) {
      return cameraAt(inCity[0] ?? city.centre, ONE_POINT_ZOOM, viewport);
    }
    const box = boxAround(inCity.map(project));
    const room = roomIn(viewport);
    const span = Math.max(
      (box.right - box.left) / Math.max(room.width, SMALLEST_FRAME),
      (box.bottom - box.top) / Math.max(room.height, SMALLEST_FRAME),
      spanAt(closestZoom),
    );
    return aim(middleOf(box), room.middle, sharpSpan(span));
  };
}

export function revealMove(point: LatLon): Move {
  return (from, viewport) => {
    const {middle, width, height} = roomIn(viewport);
    const now = toScreen(from, project(point));
    const x = clamp(now.x, middle.x - width / 2, middle.x + width / 2);
    const y = clamp(now.y, middle.y - height / 2, middle.y + height / 2);
    return x === now.x && y === now.y
      ? from
      : aim(project(point), {x, y}, from.span);
  };
}

export function centreMove(point: LatLon, minZoom = 0): Move {
  return (from, viewport) =>
    aim(
      project(point),
      clearCentre(viewport),
      sharpSpan(Math.min(from.span, spanAt(minZoom))),
    );
}

/** Holds `about` still, or else the middle of the clear part. */
export function zoomMove(levels: number, about?: LatLon): Move {
  return (from, viewport) =>
    zoomAbout(
      from,
      about ? toScreen(from, project(about)) : clearCentre(viewport),
      sharpSpan(from.span / 2 ** levels),
    );
}
