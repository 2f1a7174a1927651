import type {Category, StationStatus} from './station';

export function categoryOf({
  isRenting,
  ebikes,
  classic,
}: Pick<StationStatus, 'isRenting' | 'ebikes' | 'classic'>): Category {
  if (!isRenting || ebikes < 1) {
    return 'none';
  }
  return classic === 0 ? 'free' : 'paid';
}
