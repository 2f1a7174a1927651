import type {City} from '../core/city';
import type {LatLon} from '../core/geo';
import type {MapPack} from '../core/pack';
import type {Router, Streets} from '../core/routing';

export type LocationPrecision = 'precise' | 'approximate';

/** `denied` can be asked again; `blocked` changes only in the phone's settings. */
export type LocationAccess = LocationPrecision | 'denied' | 'blocked';

export interface Fix extends LatLon {
  readonly accuracyM: number;
}

export interface LocationService {
  checkAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Reports fixes until the returned function is called. */
  watch(
    precision: LocationPrecision,
    onFix: (fix: Fix) => void,
    onNoFix: () => void,
  ): () => void;
  openSettings(): Promise<void>;
}

export interface NetworkService {
  /** Reports the connection, now and on each change, until stopped. */
  watch(onChange: (isConnected: boolean) => void): () => void;
}

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface HapticsService {
  warn(): void;
  celebrate(): void;
}

/** Each rejects when the phone has nothing that opens the link. */
export interface LinksService {
  /** Refuses anything but https. */
  open(url: string): Promise<void>;
  /** Hands the maps app the destination alone. */
  openMaps(destination: LatLon): Promise<void>;
}

export interface DisplayService {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}

export interface LocaleService {
  /** BCP 47 tags, the most preferred first. */
  languageTags(): string[];
  usesMetric(): boolean;
  uses24HourClock(): boolean;
}

/** Everything the app needs from outside itself. The entry point hands it in. */
export interface Services {
  city: City;
  feedUrl: string;
  pack: MapPack;
  /** For ranking, backups and rerouting, in every build. */
  streets: Streets;
  /** For tapped directions: `streets`, unless the city names OSRM servers. */
  router: Router;
  location: LocationService;
  network: NetworkService;
  storage: StorageService;
  haptics: HapticsService;
  links: LinksService;
  display: DisplayService;
  locale: LocaleService;
}
