import {
  bearingOf,
  lengthOf,
  partOf,
  turnBetween,
  type EdgeKind,
  type Point,
} from './graph';
import type {Maneuver, RouteStep} from './router';

/** Anything shorter is a kerb, a corner or the width of a street. */
const LEAST_NAMED_M = 30;
const LEAST_UNNAMED_M = 45;
/** A direction is taken over this far, to see past a sidewalk's kinks. */
const SIGHT_M = 25;

/** A part of a route along one kind of edge. */
export interface Stretch extends Pick<EdgeKind, 'street' | 'way'> {
  line: Point[];
}

export function toSteps(stretches: readonly Stretch[]): RouteStep[] {
  const runs: Stretch[] = [];
  for (const stretch of stretches) {
    const last = runs[runs.length - 1];
    if (last && isSameWay(last, stretch)) {
      last.line.push(...stretch.line);
    } else {
      runs.push({...stretch, line: [...stretch.line]});
    }
  }
  const steps: RouteStep[] = [];
  let previous: Stretch | undefined;
  let leadM = 0;
  const longest = runs.reduce((a, b) =>
    lengthOf(b.line) > lengthOf(a.line) ? b : a,
  );
  const isMain = (run: Stretch) =>
    run.way !== 'crossing' &&
    lengthOf(run.line) >= (run.street ? LEAST_NAMED_M : LEAST_UNNAMED_M);
  const any = runs.some(isMain);
  for (const run of runs) {
    if (any ? isMain(run) : run === longest) {
      if (!previous || !isSameWay(previous, run)) {
        const bearing = setOff(run.line);
        steps.push({
          maneuver: previous
            ? maneuverFor(
                turnBetween(
                  setOff([...previous.line].reverse()) + 180,
                  bearing + 360,
                ),
              )
            : 'depart',
          street: run.street,
          way: run.way === 'crossing' ? 'path' : run.way,
          bearing: Math.round(bearing) % 360,
          distanceM: previous ? 0 : leadM,
        });
      }
      previous = run;
    }
    if (previous) {
      steps[steps.length - 1].distanceM += lengthOf(run.line);
    } else {
      leadM += lengthOf(run.line);
    }
  }
  return steps.map(step => ({...step, distanceM: Math.round(step.distanceM)}));
}

function isSameWay(a: Stretch, b: Stretch): boolean {
  return a.street === b.street && (a.street !== null || a.way === b.way);
}

function setOff(line: Point[]): number {
  return bearingOf(line[0], partOf(line, SIGHT_M, SIGHT_M)[0]);
}

function maneuverFor(turn: number): Maneuver {
  const size = Math.abs(turn);
  if (size < 20) {
    return 'straight';
  }
  if (size < 50) {
    return turn < 0 ? 'slightLeft' : 'slightRight';
  }
  if (size < 130) {
    return turn < 0 ? 'left' : 'right';
  }
  if (size < 165) {
    return turn < 0 ? 'sharpLeft' : 'sharpRight';
  }
  return 'uTurn';
}
