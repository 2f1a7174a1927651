import type {LiveStation} from '../stations';

export type CountsOnArrival = 'checking' | 'fresh' | 'unconfirmed';

/** "Free" is said only to a member, after a fresh fetch, at a station still free. */
export function arrivalGuidance(
  station: LiveStation | undefined,
  counts: CountsOnArrival,
  isMember: boolean,
) {
  const category = station?.category ?? 'none';
  if (counts === 'checking') {
    return counts;
  }
  if (counts === 'fresh' && category === 'none') {
    return category;
  }
  if (!isMember) {
    return 'nonMember';
  }
  return counts === 'fresh' ? category : counts;
}
