import type {Station, StationStatus} from '../stations';
import {toScannerLinks} from './readStations';
import {VEHICLE_KINDS, type VehicleKind} from './readVehicleTypes';
import {toSnapshot, type FeedSnapshot} from './snapshot';

// Rows, not records: New York is 0.3 MB, and Android caps a value near 2 MB.
const FORMAT_VERSION = 1;

type Header = [
  statusUrl: string,
  fetchedAt: number,
  renewalTriedAt: number,
  hasEbikeCounts: boolean,
  lastUpdated: number,
  ttl: number,
  asOf: number,
  clockOffsetMs: number,
];
type StationRow = [
  id: string,
  name: string,
  lat: number,
  lon: number,
  capacity: number,
  linksIndex: number,
];
type StatusRow = [
  ebikes: number,
  classic: number,
  docksAvailable: number,
  isRenting: boolean,
  isReturning: boolean,
  lastReported: number,
];

const MODEL_HEADER: Header = ['', 0, 0, true, 0, 0, 0, 0];
const MODEL_STATION: StationRow = ['', '', 0, 0, 0, 0];
const MODEL_STATUS: StatusRow = [0, 0, 0, true, true, 0];

interface Stored {
  version: number;
  header: Header;
  kinds: [string, VehicleKind][];
  links: Station['scannerLinks'][];
  stations: StationRow[];
  /** In the stations' order. */
  statuses: (StatusRow | null)[];
}

export function encodeSnapshot({catalog, counts}: FeedSnapshot): string {
  const links: Stored['links'] = [];
  const stored: Stored = {
    version: FORMAT_VERSION,
    header: [
      catalog.statusUrl,
      catalog.fetchedAt,
      catalog.renewalTriedAt,
      counts.hasEbikeCounts,
      counts.lastUpdated ?? 0,
      counts.ttl,
      counts.asOf,
      counts.clockOffsetMs,
    ],
    kinds: Array.from(catalog.kinds),
    links,
    stations: catalog.stations.map(station => {
      const {id, name, lat, lon, capacity, scannerLinks} = station;
      if (scannerLinks !== links[links.length - 1]) {
        links.push(scannerLinks);
      }
      return [id, name, lat, lon, capacity, links.length - 1];
    }),
    statuses: catalog.stations.map(({id}) => {
      const status = counts.statusById.get(id);
      return status
        ? [
            status.ebikes,
            status.classic,
            status.docksAvailable,
            status.isRenting,
            status.isReturning,
            status.lastReported ?? 0,
          ]
        : null;
    }),
  };
  return JSON.stringify(stored);
}

function checked<Row extends unknown[]>(row: Row, model: Row): Row {
  for (let i = 0; i < model.length; i++) {
    if (typeof row[i] !== typeof model[i]) {
      throw new TypeError('Damaged row');
    }
  }
  return row;
}

// Rows are read by index, since destructuring runs an iterator on Hermes.
function decodeRows(stored: Stored) {
  const links = stored.links.map(toScannerLinks);
  const statusById = new Map<string, StationStatus>();
  const stations = stored.stations.map((row, i): Station => {
    const id = checked(row, MODEL_STATION)[0];
    const status = stored.statuses[i];
    if (status !== null) {
      statusById.set(id, {
        stationId: id,
        ebikes: checked(status, MODEL_STATUS)[0],
        classic: status[1],
        docksAvailable: status[2],
        isRenting: status[3],
        isReturning: status[4],
        lastReported: status[5] || null,
      });
    }
    return {
      id,
      name: row[1],
      lat: row[2],
      lon: row[3],
      capacity: row[4],
      scannerLinks: links[row[5]] ?? {},
    };
  });
  return {stations, statusById};
}

function decode(stored: Stored): FeedSnapshot | null {
  const [
    statusUrl,
    fetchedAt,
    renewalTriedAt,
    hasEbikeCounts,
    updated,
    ttl,
    asOf,
    clockOffsetMs,
  ] = checked(stored.header, MODEL_HEADER);
  const {stations, statusById} = decodeRows(stored);
  const kinds = new Map(
    stored.kinds.filter(([, kind]) => VEHICLE_KINDS.includes(kind)),
  );
  const lastUpdated = updated || null;
  return statusById.size > 0
    ? toSnapshot(
        {statusUrl, stations, kinds, fetchedAt, renewalTriedAt},
        {statusById, hasEbikeCounts, lastUpdated, ttl, asOf, clockOffsetMs},
      )
    : null;
}

/** Null for a copy that is damaged or in another format. */
export function decodeSnapshot(text: string): FeedSnapshot | null {
  try {
    const stored: Stored = JSON.parse(text);
    return stored.version === FORMAT_VERSION ? decode(stored) : null;
  } catch {
    return null;
  }
}
