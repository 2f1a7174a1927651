export type GbfsRow = Record<string, unknown>;

export interface GbfsFile {
  /** Epoch seconds, or RFC 3339 text from version 3.0. */
  last_updated: number | string;
  ttl: number;
  version?: string;
  data: {stations?: GbfsRow[]; [field: string]: unknown};
}

/** Where a fake feed gets its files. */
export interface FeedSource {
  /** Such as `station_status`. The feed writes `gbfs` itself. */
  fileNames: string[];
  read(fileName: string, nowS: number): GbfsFile;
  /** Moves on to the next snapshot, where there are several. */
  step?(): void;
}

export function mapStations(
  file: GbfsFile,
  change: (row: GbfsRow) => GbfsRow,
): GbfsFile {
  return {
    ...file,
    data: {...file.data, stations: file.data.stations?.map(change)},
  };
}
