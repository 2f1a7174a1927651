import {
  bearingOf,
  metresBetween,
  partWay,
  turnBetween,
  type Point,
} from '../graph';

/** A direction is taken over this far, to see past a sidewalk's kinks. */
const SIGHT_M = 30;

/** A part of a course, by distance along it. */
export interface Span {
  fromM: number;
  toM: number;
}

/** A route's line, read by distance along it. */
export class Course {
  lengthM = 0;
  private readonly points: Point[] = [];
  private readonly marksM: number[] = [];

  append(line: readonly Point[]): Span {
    const {points, marksM, lengthM: fromM} = this;
    for (const point of line) {
      this.lengthM += metresBetween(points[points.length - 1] ?? point, point);
      points.push(point);
      marksM.push(this.lengthM);
    }
    return {fromM, toM: this.lengthM};
  }

  bearing(fromM: number, toM: number): number {
    return bearingOf(this.at(fromM), this.at(toM));
  }

  bearingInto({fromM, toM}: Span): number {
    return this.bearing(fromM, Math.min(toM, fromM + SIGHT_M));
  }

  bearingOutOf({fromM, toM}: Span): number {
    return this.bearing(Math.max(fromM, toM - SIGHT_M), toM);
  }

  /** How far the line bends at one place, seen over `sightM` each way. */
  bendAt(atM: number, sightM = SIGHT_M): number {
    const before = this.bearing(atM - sightM, atM);
    return Math.abs(turnBetween(before, this.bearing(atM, atM + sightM)));
  }

  /** Degrees to the right from one span to a later one. */
  turn(before: Span, after: Span): number {
    const heading = this.bearingOutOf(before);
    const turn = turnBetween(heading, this.bearingInto(after));
    if (Math.abs(turn) < 135) {
      return turn;
    }
    // Doubling back, the side is the one that the new way lies on.
    const across = this.bearing(before.toM, after.fromM + SIGHT_M / 4);
    return Math.abs(turn) * (turnBetween(heading, across) < 0 ? -1 : 1);
  }

  /** Where between two spans the turn is made: the outermost point of it. */
  cornerM(before: Span, after: Span): number {
    const behind = this.at(before.toM - SIGHT_M);
    const ahead = this.at(after.fromM + SIGHT_M);
    const detourM = (atM: number) =>
      metresBetween(behind, this.at(atM)) + metresBetween(this.at(atM), ahead);
    return this.marksM
      .slice(this.indexAt(before.toM), this.indexAt(after.fromM))
      .reduce(
        (best, atM) => (detourM(atM) > detourM(best) ? atM : best),
        after.fromM,
      );
  }

  private at(atM: number): Point {
    const {points, marksM} = this;
    const i = this.indexAt(atM);
    if (i === 0 || marksM[i] <= atM) {
      return points[i];
    }
    const share = (atM - marksM[i - 1]) / (marksM[i] - marksM[i - 1]);
    return partWay(points[i - 1], points[i], share);
  }

  /** The first point that is at least this far along, or else the last. */
  private indexAt(atM: number): number {
    let low = 0;
    for (let high = this.marksM.length - 1; low < high;) {
      const middle = (low + high) >> 1;
      if (this.marksM[middle] < atM) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
