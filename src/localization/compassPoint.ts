/** Picks from eight names listed clockwise from north. */
export function compassPoint(
  bearing: number,
  names: readonly string[],
): string {
  return names[Math.round(bearing / 45) % 8];
}
