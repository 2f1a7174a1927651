const MODULUS = 2 ** 31 - 1;

/** Numbers between 0 and 1 that are the same on every run (Park and Miller). */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
