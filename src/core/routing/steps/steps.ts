import type {Maneuver, RouteStep} from '../router';
import {Course} from './course';
import {mainRuns, metresOf, TURN_DEGREES, type Run, type Stretch} from './runs';

const STRAIGHT_DEGREES = 22;
const SLIGHT_DEGREES = 50;
const SHARP_DEGREES = 135;
const U_TURN_DEGREES = 160;
/** Going straight on, a shorter run under another name is not worth a step. */
const LEAST_STRAIGHT_ON_M = 60;

/** Crossing a side street, or to the other sidewalk, is never a step. */
export function toSteps(stretches: readonly Stretch[]): RouteStep[] {
  const course = new Course();
  const runs = mainRuns(stretches, course);
  const starts = [{run: runs[0], maneuver: 'depart' as Maneuver, atM: 0}];
  for (let i = 1; i < runs.length; i++) {
    const run = runs[i];
    const told = starts[starts.length - 1].run;
    const turn = course.turn(runs[i - 1], run);
    if (needsStep(told, run, Math.abs(turn))) {
      const maneuver = maneuverFor(turn, run.street === told.street);
      starts.push({run, maneuver, atM: course.cornerM(runs[i - 1], run)});
    }
  }
  return starts.map(({run, maneuver, atM}, i) => ({
    maneuver,
    street: run.street,
    way: run.way === 'crossing' ? 'path' : run.way,
    bearing: Math.round(course.bearingInto(run)) % 360,
    distanceM: (starts[i + 1]?.atM ?? course.lengthM) - atM,
  }));
}

function needsStep(told: Run, run: Run, degrees: number): boolean {
  if (told.way === 'stairs' || run.way === 'stairs') {
    return told.way !== run.way;
  }
  const isNewBridge =
    !run.street && run.way === 'bridge' && told.way !== 'bridge';
  if (run.street === told.street && !isNewBridge) {
    return degrees > TURN_DEGREES;
  }
  return degrees >= STRAIGHT_DEGREES || metresOf(run) >= LEAST_STRAIGHT_ON_M;
}

function maneuverFor(turn: number, isSameStreet: boolean): Maneuver {
  const degrees = Math.abs(turn);
  if (degrees < STRAIGHT_DEGREES) {
    return 'straight';
  }
  if (degrees < SLIGHT_DEGREES) {
    return turn < 0 ? 'slightLeft' : 'slightRight';
  }
  if (degrees < SHARP_DEGREES) {
    return turn < 0 ? 'left' : 'right';
  }
  if (degrees < U_TURN_DEGREES || !isSameStreet) {
    return turn < 0 ? 'sharpLeft' : 'sharpRight';
  }
  return 'uTurn';
}
