import {readStatuses, type StatusFile} from './readStatuses';
import type {VehicleKinds} from './readVehicleTypes';
import {STALE_AFTER_MS} from './schedule';

const MAX_REPORT_LAG_MS = 10 * 60_000;
/** Two servers' clocks differ by this much without either being wrong. */
const CLOCK_SLACK_MS = 5_000;

export interface Reply {
  readonly text: string;
  /** The Date header, in epoch ms. */
  readonly servedAt: number | null;
  /** Epoch ms on the phone's clock. */
  readonly receivedAt: number;
}

/** A status file and its age. Its `lastUpdated` is null if in the future. */
export interface Counts extends StatusFile {
  /** Epoch ms on the phone's clock that the age counts from. */
  readonly asOf: number;
  /** The phone's clock minus the feed's. */
  readonly clockOffsetMs: number;
}

/** In epoch ms, over renting stations. Infinity when none has reported. */
function medianReportedAt({statusById}: StatusFile): number {
  // Stations report in the same few seconds, so sorting those is far quicker.
  const stationsAt = new Map<number, number>();
  let remaining = 0;
  statusById.forEach(({isRenting, lastReported}) => {
    if (isRenting && lastReported !== null) {
      stationsAt.set(lastReported, (stationsAt.get(lastReported) ?? 0) + 1);
      remaining += 0.5;
    }
  });
  const median = Float64Array.from(stationsAt.keys())
    .sort()
    .find(time => (remaining -= stationsAt.get(time) ?? 0) < 0);
  return (median ?? Infinity) * 1000;
}

export function readCounts(
  {text, servedAt, receivedAt}: Reply,
  kinds: VehicleKinds,
): Counts {
  const file = readStatuses(text, kinds);
  const updatedAt = (file.lastUpdated ?? Infinity) * 1000;
  const reportedAt = medianReportedAt(file);
  const feedNow = servedAt ?? receivedAt;
  const lagOf = (time: number, allowed: number) =>
    feedNow - time > allowed ? feedNow - time : 0;
  const lag = Math.max(
    lagOf(updatedAt, STALE_AFTER_MS),
    lagOf(reportedAt, MAX_REPORT_LAG_MS),
  );
  // With no Date, a file wholly in the future shows that the phone is behind.
  const earliest = Math.min(updatedAt, reportedAt);
  const guessedNow =
    earliest < Infinity ? Math.max(earliest, feedNow) : feedNow;

  return {
    ...file,
    lastUpdated: updatedAt > feedNow + CLOCK_SLACK_MS ? null : file.lastUpdated,
    asOf: receivedAt - lag,
    clockOffsetMs: receivedAt - (servedAt ?? guessedNow),
  };
}

/** A held time that both clocks put in the future rejects nothing. */
export function isOlder(counts: Counts, held: Counts, reply: Reply): boolean {
  const latestNow = Math.max(reply.servedAt ?? 0, reply.receivedAt);
  return (
    counts.lastUpdated !== null &&
    held.lastUpdated !== null &&
    counts.lastUpdated < held.lastUpdated &&
    held.lastUpdated * 1000 <= latestNow + CLOCK_SLACK_MS
  );
}
