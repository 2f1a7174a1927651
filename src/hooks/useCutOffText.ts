import {useText} from '../component/LanguageProvider';
import {walkSeconds} from '../core/geo';
import type {Reach} from '../core/routing';
import {formatDuration} from '../localization';
import {useDistanceText} from './useDistanceText';

export function useCutOffText(
  reach: Reach<unknown> | undefined,
): string | null {
  const text = useText().station;
  const distanceText = useDistanceText();
  if (!reach?.cutOff) {
    return null;
  }
  return reach.walkM === null
    ? text.noWalk
    : text.longWayRound(
        distanceText(reach.walkM),
        formatDuration(walkSeconds(reach.walkM)),
      );
}
