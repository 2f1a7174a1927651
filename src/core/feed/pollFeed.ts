import {isOlder, readCounts, type Reply} from './counts';
import {failureOf, FeedError} from './FeedError';
import {readDiscovery, type FeedLinks} from './readDiscovery';
import {readStations} from './readStations';
import {readVehicleTypes, type VehicleKinds} from './readVehicleTypes';
import {hasElapsed, isStale} from './schedule';
import {toSnapshot, type Catalog, type FeedSnapshot} from './snapshot';

const CATALOG_KEPT_MS = 24 * 60 * 60_000;
const BETWEEN_RENEWALS_MS = 10 * 60_000;
const NO_KINDS: VehicleKinds = new Map();

export interface Poll {
  feedUrl: string;
  get(url: string): Promise<Reply>;
  held: FeedSnapshot | undefined;
  isRetry: boolean;
  /** Gets the new counts early when the poll goes on to renew the catalog. */
  onCounts(snapshot: FeedSnapshot): void;
}

function hasUnknownIds({board, counts}: FeedSnapshot): boolean {
  return board.stations.length < counts.statusById.size;
}

function hasLostMostStations(next: FeedSnapshot, before?: FeedSnapshot) {
  return next.board.stations.length * 2 < (before?.board.stations.length ?? 0);
}

function withStatus(catalog: Catalog, reply: Reply, held?: FeedSnapshot) {
  const counts = readCounts(reply, catalog.kinds);
  const isIgnored = held && isOlder(counts, held.counts, reply);
  return toSnapshot(catalog, isIgnored ? held.counts : counts);
}

async function discover({get, feedUrl}: Poll): Promise<FeedLinks> {
  return readDiscovery((await get(feedUrl)).text, feedUrl);
}

async function fetchKinds({get, held}: Poll, url?: string) {
  try {
    return {kinds: url ? readVehicleTypes((await get(url)).text) : NO_KINDS};
  } catch (error) {
    return {kinds: held?.catalog.kinds ?? NO_KINDS, failure: failureOf(error)};
  }
}

/** Fetches every file side by side, but for a `status` already at hand. */
async function loadAll(
  poll: Poll,
  links: FeedLinks,
  status?: Reply,
): Promise<FeedSnapshot> {
  const [reply, stations, {kinds, failure}] = await Promise.all([
    status ?? poll.get(links.status),
    poll.get(links.information).then(({text}) => readStations(text)),
    fetchKinds(poll, links.vehicleTypes),
  ]);
  const catalog: Catalog = {
    statusUrl: links.status,
    stations,
    kinds,
    fetchedAt: failure ? 0 : reply.receivedAt,
    renewalTriedAt: 0,
  };
  const snapshot = withStatus(catalog, reply, poll.held);
  if (failure && !snapshot.counts.hasEbikeCounts) {
    throw new FeedError(failure);
  }
  if (snapshot.board.stations.length === 0) {
    throw new FeedError('empty');
  }
  return needsRenewal(snapshot, reply.receivedAt)
    ? postponeRenewal(snapshot, reply.receivedAt)
    : snapshot;
}

function needsRenewal(snapshot: FeedSnapshot, now: number): boolean {
  const {catalog, counts} = snapshot;
  return (
    hasElapsed(BETWEEN_RENEWALS_MS, catalog.renewalTriedAt, now) &&
    (hasElapsed(CATALOG_KEPT_MS, catalog.fetchedAt, now) ||
      hasUnknownIds(snapshot) ||
      // A file that has moved may be left behind, frozen, at its old address.
      isStale(counts.asOf, now))
  );
}

function postponeRenewal(snapshot: FeedSnapshot, now: number): FeedSnapshot {
  return {...snapshot, catalog: {...snapshot.catalog, renewalTriedAt: now}};
}

async function renewIfNeeded(poll: Poll, snapshot: FeedSnapshot, reply: Reply) {
  const renew = async () => {
    const links = await discover(poll);
    const isSameFile = links.status === snapshot.catalog.statusUrl;
    return loadAll(poll, links, isSameFile ? reply : undefined);
  };
  // After a change of ids the old catalog would blank the map.
  if (hasUnknownIds(snapshot) && hasLostMostStations(snapshot, poll.held)) {
    return renew();
  }
  if (!needsRenewal(snapshot, reply.receivedAt)) {
    return snapshot;
  }
  poll.onCounts(snapshot);
  const renewed = await renew().catch(() => null);
  return renewed && !hasLostMostStations(renewed, snapshot)
    ? renewed
    : postponeRenewal(snapshot, reply.receivedAt);
}

/**
 * One poll: usually just the status file, and two round trips when nothing is
 * held. Rejects with a FeedError.
 */
export async function pollFeed(poll: Poll): Promise<FeedSnapshot> {
  const {held} = poll;
  if (!held) {
    return loadAll(poll, await discover(poll));
  }
  // A failure may mean that the file has moved. A retry looks that up
  // meanwhile, so that no poll sits through two timeouts.
  const lookUpLinks = () => discover(poll).catch(() => null);
  let lookup = poll.isRetry ? lookUpLinks() : null;
  let reply: Reply;
  let snapshot: FeedSnapshot;
  try {
    reply = await poll.get(held.catalog.statusUrl);
    snapshot = withStatus(held.catalog, reply, held);
  } catch (error) {
    if (failureOf(error) !== 'timeout') {
      lookup ??= lookUpLinks();
    }
    const links = await lookup;
    if (!links || links.status === held.catalog.statusUrl) {
      throw error;
    }
    return loadAll(poll, links);
  }
  return renewIfNeeded(poll, snapshot, reply);
}
