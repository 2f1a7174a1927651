import {distanceBetween, nearestFirst, type LatLon} from '../geo';
import type {LiveStation} from '../stations';
import type {PlanContext} from './plan';

const MOST_DOCKS_COMPARED = 16;

export const hasClassic = (station: LiveStation | undefined): boolean =>
  station !== undefined && station.isRenting && station.classic > 0;

export const hasOpenDock = (station: LiveStation | undefined): boolean =>
  station !== undefined && station.isReturning && station.docksAvailable > 0;

export async function findPickup(
  {streets, board, signal}: PlanContext,
  from: LatLon,
): Promise<LiveStation | null> {
  const reach = await streets.nearest(
    from,
    board.stations.filter(hasClassic),
    signal,
  );
  return reach && !reach.cutOff ? reach.place : null;
}

/**
 * A classic bike ends the free rides of the station it is docked at. So the dock
 * is never a free target, and another free station only as a last resort.
 */
export async function findDock(
  {streets, board, signal}: PlanContext,
  target: LiveStation,
  withinM: number,
): Promise<LiveStation | null> {
  const candidates: LiveStation[] = [];
  for (const station of nearestFirst(
    target,
    board.stations.filter(hasOpenDock),
  )) {
    if (
      candidates.length === MOST_DOCKS_COMPARED ||
      distanceBetween(target, station) > withinM
    ) {
      break;
    }
    if (station.id !== target.id || station.category !== 'free') {
      candidates.push(station);
    }
  }

  const docks = (await streets.survey(target, candidates, signal))
    .filter(({cutOff}) => !cutOff)
    .map(({place}) => place);
  return docks.find(({category}) => category !== 'free') ?? docks[0] ?? null;
}
