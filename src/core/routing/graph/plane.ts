import {METRES_PER_DEGREE, type Bounds, type LatLon} from '../../geo';

/** Metres east and north of the city's south-west corner. */
export interface Point {
  x: number;
  y: number;
}

/** A city laid flat. Over New York, lengths are off by 0.3% at most. */
export class Plane {
  private readonly bounds: Bounds;
  private readonly mPerDegreeEast: number;

  constructor(bounds: Bounds) {
    const middle = (bounds.south + bounds.north) / 2;
    this.bounds = bounds;
    this.mPerDegreeEast =
      METRES_PER_DEGREE * Math.cos((middle * Math.PI) / 180);
  }

  toPoint({lat, lon}: LatLon): Point {
    return {
      x: (lon - this.bounds.west) * this.mPerDegreeEast,
      y: (lat - this.bounds.south) * METRES_PER_DEGREE,
    };
  }

  toLatLon({x, y}: Point): LatLon {
    return {
      lat: this.bounds.south + y / METRES_PER_DEGREE,
      lon: this.bounds.west + x / this.mPerDegreeEast,
    };
  }
}

export function metresBetween(a: Point, b: Point): number {
  const east = b.x - a.x;
  const north = b.y - a.y;
  return Math.sqrt(east * east + north * north);
}

export function lengthOf(line: readonly Point[]): number {
  let metres = 0;
  for (let i = 1; i < line.length; i++) {
    metres += metresBetween(line[i - 1], line[i]);
  }
  return metres;
}

/** Degrees clockwise from north. */
export function bearingOf(from: Point, to: Point): number {
  const radians = Math.atan2(to.x - from.x, to.y - from.y);
  return ((radians * 180) / Math.PI + 360) % 360;
}

/** From -180 to 180 degrees, and positive to the right. */
export function turnBetween(before: number, after: number): number {
  return ((after - before + 540) % 360) - 180;
}

export function partWay(a: Point, b: Point, share: number): Point {
  return {x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share};
}

export function nearestOnSegment(to: Point, a: Point, b: Point): Point {
  const east = b.x - a.x;
  const north = b.y - a.y;
  const share =
    ((to.x - a.x) * east + (to.y - a.y) * north) /
    (east * east + north * north || 1);
  return share <= 0 ? a : share >= 1 ? b : partWay(a, b, share);
}

/** The part of a line between two distances along it. */
export function partOf(
  line: readonly Point[],
  fromM: number,
  toM: number,
): Point[] {
  const part: Point[] = [];
  let passedM = 0;
  for (let i = 1; i < line.length; i++) {
    const metres = metresBetween(line[i - 1], line[i]);
    const at = (alongM: number) =>
      alongM >= passedM + metres
        ? line[i]
        : partWay(line[i - 1], line[i], (alongM - passedM) / metres);
    if (passedM + metres >= fromM || i === line.length - 1) {
      if (part.length === 0) {
        part.push(at(fromM));
      }
      part.push(at(toM));
      if (passedM + metres >= toM) {
        break;
      }
    }
    passedM += metres;
  }
  return part;
}
