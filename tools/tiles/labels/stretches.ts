import RBush from 'rbush';
import simplify from 'simplify-js';
import {
  between,
  boxAround,
  distance,
  scaled,
  type Box,
  type Point,
} from '../geometry';
import {joinLines} from '../joinLines';
import type {Line} from '../scene';

/** Everything of one name in one layer, joined into long lines. */
export interface Way extends Omit<Line, 'points'> {
  lines: Point[][];
}

/** A part of a way that is straight enough to write along. */
export interface Stretch extends Box {
  name: string;
  from: Point;
  to: Point;
}

/** A place for a label's centre. */
export interface Slot extends Point {
  angle: number;
  /** The label is clear of junctions, which is where stations stand. */
  isMidBlock: boolean;
}

// In points.
const STRAIGHT_WITHIN = 1.25;
const JUNCTION_WITHIN = 2 * STRAIGHT_WITHIN;
const SLOT_EVERY = 90;

export function namedWays(lines: Line[]): Way[] {
  const ways = new Map<string, Way>();
  for (const {layer, name, points} of lines.filter(line => line.name)) {
    const key = `${layer} ${name}`;
    const way = ways.get(key) ?? {layer, name, lines: []};
    way.lines.push(points);
    ways.set(key, way);
  }
  return [...ways.values()].map(way => ({...way, lines: joinLines(way.lines)}));
}

export function stretchesOf(
  {name, layer, lines}: Way,
  pointsPerUnit: number,
): Stretch[] {
  // A river is wide, so its name need not keep to the middle.
  const tolerance = STRAIGHT_WITHIN * (layer === 'water' ? 4 : 1);
  return lines.flatMap(line => {
    const bends = simplify(
      line.map(point => scaled(point, pointsPerUnit)),
      tolerance,
      true,
    );
    return bends.slice(1).map((to, i) => ({
      name,
      from: bends[i],
      to,
      ...boxAround([bends[i], to], JUNCTION_WITHIN),
    }));
  });
}

/** How far along a stretch other streets meet it, with both of its ends. */
function junctionsAlong(stretch: Stretch, streets: RBush<Stretch>): number[] {
  const {from, to} = stretch;
  const length = distance(from, to);
  const unit = scaled({x: to.x - from.x, y: to.y - from.y}, 1 / length);
  const straightened = ({x, y}: Point) => ({
    x: (x - from.x) * unit.x + (y - from.y) * unit.y,
    y: (y - from.y) * unit.x - (x - from.x) * unit.y,
  });
  const junctions = [0, length];
  for (const other of streets.search(stretch)) {
    const a = straightened(other.from);
    const b = straightened(other.to);
    const meets =
      Math.min(a.y, b.y) < JUNCTION_WITHIN &&
      Math.max(a.y, b.y) > -JUNCTION_WITHIN;
    const at = between(a, b, a.y / (a.y - b.y)).x;
    if (other.name !== stretch.name && meets && at > 0 && at < length) {
      junctions.push(at);
    }
  }
  return junctions.sort((a, b) => a - b);
}

/** The middle of each block, and more places along a long one. */
export function slotsAlong(
  stretch: Stretch,
  width: number,
  streets: RBush<Stretch>,
): Slot[] {
  const {from, to} = stretch;
  const length = distance(from, to);
  if (length < width) {
    return [];
  }
  // The arctangent is within a right angle of level, so text is never inverted.
  const angle = Math.round(
    (Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI,
  );
  const junctions = junctionsAlong(stretch, streets);
  const slots: Slot[] = [];
  for (let i = 1; i < junctions.length; i++) {
    const start = junctions[i - 1];
    const end = junctions[i];
    const count = Math.max(
      1,
      Math.floor((end - start) / Math.max(SLOT_EVERY, width)),
    );
    for (let n = 0; n < count; n++) {
      const ideal = start + ((end - start) * (n + 0.5)) / count;
      const at = Math.min(Math.max(ideal, width / 2), length - width / 2);
      const {x, y} = between(from, to, at / length);
      slots.push({x, y, angle, isMidBlock: end - start >= width});
    }
  }
  return slots;
}
