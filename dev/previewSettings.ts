import type {City} from '../src/core/city';
import type {LatLon} from '../src/core/geo';
import type {PackManifest} from '../src/core/pack';

/** What the server writes into the page, so that one build shows any city. */
export interface PreviewSettings {
  city: City;
  feedPath: string;
  /** Where the stand-in rider starts. Null takes the browser's own location. */
  start: LatLon | null;
  manifest: PackManifest;
}
