import {useText} from '../component/LanguageProvider';
import type {Stretch} from '../core/geo';
import {formatDuration, joinFacts} from '../localization';
import {useDistanceText} from './useDistanceText';

/** "0.2 mi · 4 min walk" */
export function useWalkText(walk: Stretch | null): string | null {
  const text = useText();
  const distanceText = useDistanceText();
  return (
    walk &&
    joinFacts(
      distanceText(walk.distanceM),
      text.station.walk(formatDuration(walk.durationS)),
    )
  );
}
