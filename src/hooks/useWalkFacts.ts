import {useText} from '../component/LanguageProvider';
import type {Stretch} from '../core/geo';
import {formatDuration} from '../localization';
import {useDistanceText} from './useDistanceText';

/** "0.2 mi" and "4 min walk". */
export function useWalkFacts(walk: Stretch | null): string[] {
  const text = useText();
  const distanceText = useDistanceText();
  return walk
    ? [
        distanceText(walk.distanceM),
        text.station.walk(formatDuration(walk.durationS)),
      ]
    : [];
}
