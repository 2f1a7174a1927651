import type {StationStatus} from '../stations';
import {readStationFile} from './envelope';
import {FeedError} from './FeedError';
import type {VehicleKinds} from './readVehicleTypes';
import {toCount, toEpochSeconds, toFlag, toText, type Fields} from './values';

export interface StatusFile {
  readonly statusById: ReadonlyMap<string, StationStatus>;
  readonly hasEbikeCounts: boolean;
  /** Epoch seconds on the feed's clock. */
  readonly lastUpdated: number | null;
  /** Seconds; 0 when missing or absurd. */
  readonly ttl: number;
}

/** A record's per-type counts. A kind that it does not list is null. */
interface Tally {
  classic: number | null;
  ebike: number | null;
  other: number;
  unexplained: number;
}

const NO_TALLY: Tally = {classic: null, ebike: null, other: 0, unexplained: 0};

function tallyTypes(entries: unknown, kinds: VehicleKinds): Tally {
  if (!Array.isArray(entries)) {
    return NO_TALLY;
  }
  let {classic, ebike, other, unexplained} = NO_TALLY;
  for (let i = 0; i < entries.length; i++) {
    const entry: Fields | null = entries[i];
    const kind = kinds.get(toText(entry?.vehicle_type_id));
    const count = toCount(entry?.count);
    if (kind === 'classic') {
      classic = (classic ?? 0) + count;
    } else if (kind === 'ebike') {
      ebike = (ebike ?? 0) + count;
    } else if (kind === 'other') {
      other += count;
    } else {
      unexplained += count;
    }
  }
  return {classic, ebike, other, unexplained};
}

function countClassics(record: Fields, tally: Tally, ebikes: number): number {
  if (tally.classic !== null && tally.unexplained === 0) {
    return tally.classic;
  }
  const total = record.num_bikes_available ?? record.num_vehicles_available;
  // GBFS counts scooters in the total. Feeds with num_ebikes_available do not.
  const others = record.num_ebikes_available == null ? tally.other : 0;
  return Math.max(toCount(total) - ebikes - others, tally.classic ?? 0);
}

/** Reads station_status.json, with the kinds from vehicle_types.json. */
export function readStatuses(text: string, kinds: VehicleKinds): StatusFile {
  const {records, lastUpdated, ttl} = readStationFile(text);
  const statusById = new Map<string, StationStatus>();
  let hasEbikeCounts = false;

  for (let i = 0; i < records.length; i++) {
    const record = records[i];
    const stationId = toText(record.station_id);
    const isRenting = toFlag(record.is_renting);
    const tally = tallyTypes(record.vehicle_types_available, kinds);
    const ebikeCount = record.num_ebikes_available ?? tally.ebike;
    const ebikes = toCount(ebikeCount);
    const classic = countClassics(record, tally, ebikes);
    // Taking an unreadable count as 0 could call a paid station free.
    if (!stationId || isRenting === null || !(ebikes + classic >= 0)) {
      continue;
    }
    const lastReported = toEpochSeconds(record.last_reported);
    const twin = statusById.get(stationId);
    if (twin && (twin.lastReported ?? 0) >= (lastReported ?? 0)) {
      continue;
    }
    hasEbikeCounts ||= ebikeCount !== null;
    // Some feeds leave both flags on at a station that has been taken away.
    const isInstalled = toFlag(record.is_installed) !== false;
    statusById.set(stationId, {
      stationId,
      ebikes,
      classic,
      docksAvailable: toCount(record.num_docks_available) || 0,
      isRenting: isInstalled && isRenting,
      isReturning: isInstalled && toFlag(record.is_returning) === true,
      lastReported,
    });
  }

  if (statusById.size === 0) {
    throw new FeedError('unreadable');
  }
  return {statusById, hasEbikeCounts, lastUpdated, ttl};
}
