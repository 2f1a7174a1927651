import type {EdgeKind, Point} from '../graph';
import type {Course, Span} from './course';

/** A smaller change of direction is only a bend in the same way. */
export const TURN_DEGREES = 55;

// Anything shorter is a kerb, a corner or the width of a street.
const LEAST_NAMED_M = 30;
const LEAST_UNNAMED_M = 40;
const LEAST_STAIRS_M = 8;
/** Less will do for a route's first and last streets, and for a dogleg. */
const LEAST_NEEDED_M = 15;

/** A part of a route, from one junction to the next. */
export interface Stretch extends Pick<EdgeKind, 'street' | 'way'> {
  line: Point[];
}

/** A part of a route along one way, with no turn at a junction. */
export interface Run extends Span, Pick<EdgeKind, 'street' | 'way'> {}

/** The runs that a person would notice, in order. There is at least one. */
export function mainRuns(stretches: readonly Stretch[], course: Course): Run[] {
  const runs = joinStretches(stretches, course);
  const ways = runs.filter(run => run.way !== 'crossing');
  const main: Run[] = [];
  let minor: Run[] = [];
  const closeMinor = (next?: Run) => {
    if (matterTogether(minor, main[main.length - 1], next)) {
      main.push(asOne(minor));
    }
    minor = [];
  };
  ways.forEach((run, i) => {
    const isAtAnEnd = i === 0 || i === ways.length - 1;
    if (metresOf(run) >= leastMetres(run, isAtAnEnd)) {
      closeMinor(run);
      main.push(run);
    } else {
      minor.push(run);
    }
  });
  closeMinor();
  return main.length > 0
    ? main
    : [
        {
          ...asOne(ways.length > 0 ? ways : runs),
          fromM: 0,
          toM: course.lengthM,
        },
      ];
}

export function metresOf({fromM, toM}: Span): number {
  return toM - fromM;
}

function joinStretches(stretches: readonly Stretch[], course: Course): Run[] {
  const spans = stretches.map(({line}) => course.append(line));
  // The close look finds the junction, and the long one rules out a kink.
  const turnsAt = (atM: number) =>
    course.bendAt(atM, 4) > TURN_DEGREES / 2 &&
    course.bendAt(atM) > TURN_DEGREES;
  const runs: Run[] = [];
  stretches.forEach(({street, way}, i) => {
    const {fromM, toM} = spans[i];
    const last = runs[runs.length - 1];
    const isSame = last?.street === street && (street || last.way === way);
    if (isSame && !turnsAt(fromM)) {
      last.toM = toM;
    } else {
      runs.push({street, way, fromM, toM});
    }
  });
  return runs;
}

function leastMetres({street, way}: Run, isAtAnEnd: boolean): number {
  if (way === 'stairs') {
    return LEAST_STAIRS_M;
  }
  if (isAtAnEnd) {
    return LEAST_NEEDED_M;
  }
  return street ? LEAST_NAMED_M : LEAST_UNNAMED_M;
}

/** Short runs count as one through a plaza, or as a dogleg between streets. */
function matterTogether(minor: Run[], before?: Run, after?: Run): boolean {
  const metres = minor.reduce((sum, run) => sum + metresOf(run), 0);
  const isDogleg =
    before &&
    after &&
    before.street !== after.street &&
    after.fromM - before.toM >= LEAST_NAMED_M &&
    minor.every(run => run.street);
  return metres >= (isDogleg ? LEAST_NEEDED_M : LEAST_UNNAMED_M);
}

function asOne(runs: Run[]): Run {
  const longest = runs.reduce((a, b) => (metresOf(b) > metresOf(a) ? b : a));
  return {...longest, fromM: runs[0].fromM, toM: runs[runs.length - 1].toM};
}
