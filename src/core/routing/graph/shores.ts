import {packIntegers, unpackIntegers} from './integers';
import {metresBetween, type Point} from './plane';

/** For each line its count of points, then each point's offset from the last. */
export function packShores(lines: readonly Point[][]): string {
  const values: number[] = [];
  for (const line of lines) {
    values.push(line.length);
    line.forEach(({x, y}, i) => {
      values.push(x - (line[i - 1]?.x ?? 0), y - (line[i - 1]?.y ?? 0));
    });
  }
  return packIntegers(values);
}

export function unpackShores(text: string): Point[][] {
  const values = unpackIntegers(text);
  const lines: Point[][] = [];
  for (let i = 0; i < values.length;) {
    const line: Point[] = [];
    for (let left = values[i++], x = 0, y = 0; left > 0; left--) {
      x += values[i++];
      y += values[i++];
      line.push({x, y});
    }
    lines.push(line);
  }
  return lines;
}

/**
 * Metres from where a straight line first enters water to where it last leaves
 * it, or ends. Coming ashore from a pier or a boat makes 0. Each shore has its
 * water on the right.
 */
export function waterBetween(
  from: Point,
  to: Point,
  shores: readonly Point[][],
): number {
  const entries: number[] = [];
  const exits: number[] = [];
  for (const line of shores) {
    for (let i = 1; i < line.length; i++) {
      const a = line[i - 1];
      const b = line[i];
      if (sideOf(from, to, a) < 0 !== sideOf(from, to, b) < 0) {
        const fromSide = sideOf(a, b, from);
        const share = fromSide / (fromSide - sideOf(a, b, to));
        if (share >= 0 && share <= 1) {
          (fromSide > 0 ? entries : exits).push(share);
        }
      }
    }
  }
  if (entries.length === 0) {
    return 0;
  }
  const lastExit = Math.max(...exits);
  const end = lastExit >= Math.max(...entries) ? lastExit : 1;
  return (end - Math.min(...entries)) * metresBetween(from, to);
}

/** Positive when `point` is left of the line from `a` to `b`. */
function sideOf(a: Point, b: Point, point: Point): number {
  return (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);
}
