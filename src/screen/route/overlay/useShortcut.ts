import {useRef, useState} from 'react';
import {useWhereabouts} from '../../../component/LocationProvider';
import {wholeMinutes} from '../../../core/geo';
import type {StationBoard} from '../../../core/stations';
import {
  currentLeg,
  findShortcut,
  isStillQuicker,
  remainderOf,
  type Trip,
} from '../../../core/trip';
import {useCancellableEffect} from '../../../hooks/useCancellableEffect';
import {useSituation} from './useSituation';

/** A station that turned free during the trip and saves time. Each is offered once. */
export function useShortcut(trip: Trip, board: StationBoard) {
  const situation = useSituation(trip, board);
  const lookedAt = useRef(board);
  const offered = useRef(new Set<string>());
  const [offerId, setOfferId] = useState<string | null>(null);

  useCancellableEffect([board, situation !== null], async signal => {
    const newlyFree = board.free.filter(
      ({id}) =>
        lookedAt.current.byId.get(id)?.category !== 'free' &&
        !offered.current.has(id),
    );
    if (!situation?.isMember) {
      return;
    }
    const plan = await findShortcut({...situation, signal}, newlyFree).catch(
      () => null,
    );
    if (!signal.aborted) {
      lookedAt.current = board;
      if (plan) {
        offered.current.add(plan.target.id);
        setOfferId(plan.target.id);
      }
    }
  });

  const station = offerId === null ? undefined : board.byId.get(offerId);
  const {origin} = useWhereabouts();
  const minutesLeft = wholeMinutes(remainderOf(trip).durationS);
  useCancellableEffect([origin, minutesLeft, station], async signal => {
    if (situation && station) {
      const holds = await isStillQuicker({...situation, signal}, station).catch(
        () => false,
      );
      if (!holds && !signal.aborted) {
        setOfferId(null);
      }
    }
  });
  if (offerId !== null && (station?.category !== 'free' || !currentLeg(trip))) {
    setOfferId(null);
  }
  return {station, decline: () => setOfferId(null)};
}
