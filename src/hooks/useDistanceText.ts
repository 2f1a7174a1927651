import {formatDistance} from '../localization';
import {useSetting} from '../redux';

export function useDistanceText(): (metres: number) => string {
  const [units] = useSetting('units');
  return metres => formatDistance(metres, units);
}
