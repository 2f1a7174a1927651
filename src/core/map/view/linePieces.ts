import type {WorldPoint} from '../mercator';
import {boxAround, type Box} from './box';

export interface LinePiece {
  points: WorldPoint[];
  box: Box;
}

/**
 * Cuts a line into stretches of one length, the last aside. Each then needs
 * only a small bitmap, and a dotted pattern runs on unbroken across the joins.
 */
export function cutLine(
  line: readonly WorldPoint[],
  length: number,
): LinePiece[] {
  const pieces = [line.slice(0, 1)];
  let room = length;
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const stretch = Math.hypot(to.x - from.x, to.y - from.y);
    for (; room < stretch; room += length) {
      const cut = {
        x: from.x + ((to.x - from.x) * room) / stretch,
        y: from.y + ((to.y - from.y) * room) / stretch,
      };
      pieces[pieces.length - 1].push(cut);
      pieces.push([cut]);
    }
    pieces[pieces.length - 1].push(to);
    room -= stretch;
  }
  return pieces
    .filter(points => points.length > 1)
    .map(points => ({points, box: boxAround(points)}));
}
