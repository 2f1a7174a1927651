import type {Bounds, LatLon} from './geo';

export interface City {
  /** Also the name of the city's folder under packs/. */
  id: string;
  name: string;
  /** The address of the system's gbfs.json. */
  feedUrl: string;
  bounds: Bounds;
  centre: LatLon;
  /** OSRM servers for tapped directions. Without them the phone routes. */
  routerUrls?: {walk: string; ride: string};
}
