import type {WorldPoint} from '../mercator';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function boxAround(points: readonly WorldPoint[]): Box {
  const [{x: left, y: top}] = points;
  const box = {left, top, right: left, bottom: top};
  for (const {x, y} of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function middleOf({left, top, right, bottom}: Box): WorldPoint {
  return {x: (left + right) / 2, y: (top + bottom) / 2};
}

export function holds(box: Box, {x, y}: WorldPoint): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function overlaps(a: Box, b: Box): boolean {
  return (
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  );
}

export function overlapOf(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

/** Whether the covers together leave nothing of the box showing. */
export function isCovered(box: Box, covers: readonly Box[]): boolean {
  if (box.left >= box.right || box.top >= box.bottom) {
    return true;
  }
  const cover = covers.find(candidate => overlaps(candidate, box));
  if (!cover) {
    return false;
  }
  const hidden = overlapOf(box, cover);
  return [
    {...box, bottom: hidden.top},
    {...box, top: hidden.bottom},
    {...hidden, left: box.left, right: hidden.left},
    {...hidden, left: hidden.right, right: box.right},
  ].every(rest => isCovered(rest, covers));
}
