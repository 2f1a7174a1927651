import type {LiveStation, StationBoard} from '../stations';
import type {Leg, RoutePlan} from './plan';
import type {Trip} from './progress';
import {hasClassic, hasOpenDock} from './stops';

// Both kinds of warning compare states and listen for no events, so that what
// changed while the phone was locked shows on return.

type StopThreat = 'pickupEmpty' | 'dockFull' | 'dockTurnedFree';
type TargetThreat = 'targetClosed' | 'targetEmpty' | 'targetPaid';
export type Threat = StopThreat | TargetThreat;

export type TargetNews =
  | {kind: 'turnedFree' | 'turnedPaid' | 'reopened'}
  | {kind: 'taken' | 'added'; count: number};

/** All that would spoil the trip if the rider kept to it, the target's first. */
export function threatsTo(
  trip: Trip,
  board: StationBoard,
  isMember: boolean,
): Threat[] {
  return [
    threatAtTarget(trip, board, isMember),
    ...trip.legs.slice(trip.legIndex).map(leg => threatAtStop(leg, board)),
  ].filter(threat => threat !== null);
}

export function blockageAt(
  {stop, to}: Leg,
  board: StationBoard,
): StopThreat | null {
  const station = board.byId.get(to.id);
  if (stop === 'pickup' && !hasClassic(station)) {
    return 'pickupEmpty';
  }
  return stop === 'dock' && !hasOpenDock(station) ? 'dockFull' : null;
}

function threatAtStop(leg: Leg, board: StationBoard): StopThreat | null {
  const turnedFree =
    leg.to.category !== 'free' &&
    board.byId.get(leg.to.id)?.category === 'free';
  return (
    blockageAt(leg, board) ??
    (leg.stop === 'dock' && turnedFree ? 'dockTurnedFree' : null)
  );
}

export function threatAtTarget(
  {target}: RoutePlan,
  board: StationBoard,
  isMember: boolean,
): TargetThreat | null {
  const now = board.byId.get(target.id);
  if (target.category === 'none') {
    return null;
  }
  if (!now?.isRenting) {
    return 'targetClosed';
  }
  if (now.category === 'none') {
    return 'targetEmpty';
  }
  return isMember && target.category === 'free' && now.category === 'paid'
    ? 'targetPaid'
    : null;
}

/** How the target differs from what the rider last saw of it. */
export function newsOf(seen: LiveStation, now: LiveStation): TargetNews | null {
  if (now.category === 'free' && seen.category !== 'free') {
    return {kind: 'turnedFree'};
  }
  if (now.category === 'paid' && seen.category !== 'paid') {
    return {kind: seen.category === 'free' ? 'turnedPaid' : 'reopened'};
  }
  const gained = now.ebikes - seen.ebikes;
  return gained === 0
    ? null
    : {kind: gained > 0 ? 'added' : 'taken', count: Math.abs(gained)};
}
