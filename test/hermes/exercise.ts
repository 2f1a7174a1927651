import type {Town} from './town';

export type Check = [name: string, actual: unknown, expected: unknown];

/** Uses one module of src/core. What it returns must be the same in Node. */
export type Exercise = (
  town: Town,
  check: (...check: Check) => void,
) => unknown;
