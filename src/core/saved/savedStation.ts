import {distanceBetween, nearestFirst, type LatLon} from '../geo';
import type {LiveStation, StationBoard} from '../stations';
import {tidyLabel} from './label';

/** The coordinates and `stationName` are the station's own, never the rider's. */
export interface SavedStation extends LatLon {
  id: string;
  stationId: string;
  stationName: string;
  label: string;
  createdAt: string;
}

// Stations get moved around a corner under one name, and renamed on one spot.
const SAME_NAME_WITHIN_M = 200;
const SAME_SPOT_WITHIN_M = 10;

const hasSavedName = (saved: SavedStation, station: LiveStation) =>
  tidyLabel(saved.stationName).toLowerCase() ===
  tidyLabel(station.name).toLowerCase();

/** Finds a saved station in the feed, also after its id was changed or reused. */
export function findSavedStation(
  saved: SavedStation,
  board: StationBoard,
): LiveStation | null {
  const sameId = board.byId.get(saved.stationId);
  if (
    sameId &&
    (hasSavedName(saved, sameId) ||
      distanceBetween(saved, sameId) <= SAME_SPOT_WITHIN_M)
  ) {
    return sameId;
  }

  let renamed: LiveStation | null = null;
  for (const station of nearestFirst(saved, board.stations)) {
    const metres = distanceBetween(saved, station);
    if (metres > SAME_NAME_WITHIN_M) {
      break;
    }
    if (hasSavedName(saved, station)) {
      return station;
    }
    if (metres <= SAME_SPOT_WITHIN_M || station === sameId) {
      renamed ??= station;
    }
  }
  return renamed;
}
