import {useState} from 'react';
import {useWhereabouts} from '../component/LocationProvider';
import {distanceBetween, type LatLon} from '../core/geo';
import type {Streets} from '../core/routing';
import {orStraightLines} from '../core/ranking';
import {useCancellableEffect} from './useCancellableEffect';
import {useServices} from './useServices';

// Narrower than any river here, so an answer kept this far is from the same bank.
const STILL_TRUE_WITHIN_M = 120;

export type StreetQuestion<Answer> = (
  streets: Streets,
  from: LatLon,
  signal: AbortSignal,
) => Promise<Answer>;

/**
 * Asks the bundled streets a memoised question from where the rider is. The
 * last answer stands in for the next unless the rider has jumped elsewhere.
 */
export function useStreetAnswer<Answer>(
  question: StreetQuestion<Answer> | null,
): Answer | undefined {
  const {streets} = useServices();
  const {origin} = useWhereabouts();
  // Not in the query cache, which is written to storage: this tells where the rider is.
  const [latest, setLatest] = useState<{from: LatLon; answer: Answer}>();

  useCancellableEffect([origin, question], async signal => {
    if (origin && question) {
      const answer = await question(orStraightLines(streets), origin, signal);
      if (!signal.aborted) {
        setLatest({from: origin, answer});
      }
    }
  });

  return latest &&
    origin &&
    distanceBetween(latest.from, origin) <= STILL_TRUE_WITHIN_M
    ? latest.answer
    : undefined;
}
