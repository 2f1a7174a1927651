const FLICKER_MS = 15 * 60_000;

interface Sighting {
  id: string;
  isFree: boolean;
}

/**
 * Returns a function that is shown each update and answers with those that
 * just turned free. One that was free in the last quarter hour is a flicker.
 */
export function createTurnedFreeWatch() {
  const lastFreeAt = new Map<string, number>();
  let wasNotFree = new Set<string>();

  return <Seen extends Sighting>(
    sightings: readonly Seen[],
    now: number,
  ): Seen[] => {
    const free = sightings.filter(({isFree}) => isFree);
    const turned = free.filter(
      ({id}) =>
        wasNotFree.has(id) &&
        now - (lastFreeAt.get(id) ?? -Infinity) > FLICKER_MS,
    );
    free.forEach(({id}) => lastFreeAt.set(id, now));
    wasNotFree = new Set(
      sightings.filter(({isFree}) => !isFree).map(({id}) => id),
    );
    return turned;
  };
}
