import {buildBoard, type Station, type StationBoard} from '../stations';
import type {Counts} from './counts';
import type {VehicleKinds} from './readVehicleTypes';

/** The part of a feed that seldom changes. Times are on the phone's clock. */
export interface Catalog {
  readonly statusUrl: string;
  readonly stations: readonly Station[];
  readonly kinds: VehicleKinds;
  /** 0 when a file was missed, so that it is soon asked for again. */
  readonly fetchedAt: number;
  /** When a renewal was last tried; 0 if the next need not wait. */
  readonly renewalTriedAt: number;
}

export interface FeedSnapshot {
  readonly catalog: Catalog;
  readonly counts: Counts;
  readonly board: StationBoard;
}

export function toSnapshot(catalog: Catalog, counts: Counts): FeedSnapshot {
  const {statusById, hasEbikeCounts} = counts;
  const board = buildBoard(catalog.stations, statusById, hasEbikeCounts);
  return {catalog, counts, board};
}
