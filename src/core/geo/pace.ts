export const WALK_M_PER_MIN = 80;
export const RIDE_M_PER_MIN = 200;

export function walkSeconds(metres: number): number {
  return (metres / WALK_M_PER_MIN) * 60;
}

/** The minutes a rider is shown, which are also what thresholds compare. */
export function wholeMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}
