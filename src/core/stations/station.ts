import type {LatLon} from '../geo';

export interface Station extends LatLon {
  readonly id: string;
  readonly name: string;
  readonly capacity: number;
  /** https links to the official app's scanner. */
  readonly scannerLinks: {readonly ios?: string; readonly android?: string};
}

export interface StationStatus {
  readonly stationId: string;
  readonly ebikes: number;
  readonly classic: number;
  readonly docksAvailable: number;
  readonly isRenting: boolean;
  readonly isReturning: boolean;
  /** Epoch seconds on the feed's clock; null when it has never reported. */
  readonly lastReported: number | null;
}

export type Category = 'free' | 'paid' | 'none';

export interface LiveStation extends Station, Omit<StationStatus, 'stationId'> {
  readonly category: Category;
}

/** Every station with its latest counts. */
export interface StationBoard {
  readonly stations: readonly LiveStation[];
  readonly byId: ReadonlyMap<string, LiveStation>;
  readonly free: readonly LiveStation[];
  /** Free and paid alike. */
  readonly withEbikes: readonly LiveStation[];
  readonly condition: 'open' | 'closed' | 'noEbikeCounts';
}
