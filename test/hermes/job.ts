import type {Check, Exercise} from './exercise';
import * as feedExercises from './feedExercises';
import * as mapExercises from './mapExercises';
import * as streetExercises from './streetExercises';
import {openTown, type TownFiles} from './town';

const exercises: Record<string, Exercise> = {
  ...feedExercises,
  ...mapExercises,
  ...streetExercises,
};

export type Outcomes = Record<string, {checks: Check[]; result?: unknown}>;

export default async function runExercises(files: TownFiles) {
  const town = await openTown(files);
  const outcomes: Outcomes = {};
  for (const [name, exercise] of Object.entries(exercises)) {
    const checks: Check[] = [];
    const result = await exercise(town, (...check) => checks.push(check));
    outcomes[name] = {checks, result};
  }
  return outcomes;
}
