import type {Category} from '../../stations';

export const FEATURED_SCALE = 1.25;

/** What a thumb can hit: a box whose middle is `lift` points above the spot. */
export interface Target {
  width: number;
  height: number;
  lift: number;
}

export const PLAIN_TARGET: Target = {width: 44, height: 44, lift: 0};

/** A free badge in points: a pill, and under it a tip that marks the spot. */
export function badgeShape(count: number) {
  return {width: 40 + 8 * String(count).length, pillHeight: 29, height: 35};
}

export function stationTarget(
  category: Category,
  ebikes: number,
  featured: boolean,
): Target {
  if (category !== 'free') {
    return PLAIN_TARGET;
  }
  const scale = featured ? FEATURED_SCALE : 1;
  const {width, height} = badgeShape(ebikes);
  return {
    ...PLAIN_TARGET,
    width: width * scale,
    lift: Math.round(height * scale) / 2,
  };
}
