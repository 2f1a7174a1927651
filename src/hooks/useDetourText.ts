import {useText} from '../component/LanguageProvider';
import {walkSeconds, type Stretch} from '../core/geo';
import type {Reach} from '../core/routing';
import {formatDuration} from '../localization';
import {useDistanceText} from './useDistanceText';

const MISLEADING_BY_S = 600;

/** What the streets say, when a station is cut off or its estimate would mislead. */
export function useDetourText(
  reach: Reach<unknown> | undefined,
  estimate: Stretch | null,
): string | null {
  const text = useText().station;
  const distanceText = useDistanceText();
  if (!reach || !estimate || reach.walkM === null) {
    return reach?.cutOff ? text.noWalk : null;
  }

  const seconds = walkSeconds(reach.walkM);
  const describe = reach.cutOff ? text.longWayRound : text.byStreet;
  return reach.cutOff || seconds - estimate.durationS > MISLEADING_BY_S
    ? describe(distanceText(reach.walkM), formatDuration(seconds))
    : null;
}
