import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useUserPoint} from '../../component/LocationProvider';
import {
  currentLeg,
  finishLeg,
  followRider,
  remainderOf,
  rerouteLeg,
  routeLeg,
  startTrip,
  withTargetTurnedFree,
  type RoutePlan,
  type Trip,
} from '../../core/trip';
import {useBoard} from '../../hooks/feed';
import {useCancellableEffect} from '../../hooks/useCancellableEffect';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, walkRouted} from '../../redux';

export interface TripControls {
  switchTo: (plan: RoutePlan) => void;
  /** The rider says so, for when the fix cannot. */
  finishLeg: () => void;
}

/** Follows the rider along a plan, and routes again on the phone after straying. */
export function useTrip(plan: RoutePlan | undefined) {
  const {streets} = useServices();
  const dispatch = useAppDispatch();
  const point = useUserPoint();
  const board = useBoard();
  const [trip, setTrip] = useState<Trip | null>(null);
  if (plan && !trip) {
    setTrip(startTrip(plan));
  }

  const leg = trip && currentLeg(trip);
  useEffect(() => {
    if (leg && point && board) {
      setTrip(current => current && followRider(current, point, board));
    }
  }, [leg, point, board]);

  useEffect(() => {
    if (board) {
      setTrip(current => current && withTargetTurnedFree(current, board));
    }
  }, [board]);

  const strayedAt = trip?.strayedAt;
  useCancellableEffect([leg, strayedAt], async signal => {
    if (leg && strayedAt) {
      await routeLeg(
        {router: streets, signal},
        strayedAt,
        leg.stop,
        leg.to,
      ).then(
        rerouted =>
          setTrip(current => current && rerouteLeg(current, leg, rerouted)),
        // The old line stays, and the next 50 m bring another try.
        () => {},
      );
    }
  });

  const shareWalkTime = useEffectEvent((walk: Trip) => {
    if (point && currentLeg(walk)?.stop === 'target' && !walk.strayedAt) {
      dispatch(
        walkRouted({
          from: point,
          stationId: walk.target.id,
          ...remainderOf(walk),
        }),
      );
    }
  });
  useEffect(() => {
    if (trip) {
      shareWalkTime(trip);
    }
  }, [trip]);

  const controls = useMemo(
    (): TripControls => ({
      switchTo: next => setTrip(startTrip(next)),
      finishLeg: () => setTrip(current => current && finishLeg(current)),
    }),
    [],
  );
  return {trip, controls};
}
