import type {LatLon} from '../geo';
import type {Router} from './router';

export interface Reach<Place> {
  place: Place;
  /** Null when there is no walk, or when the start is off the map. */
  walkM: number | null;
  /** False when the start is off the map, since nothing is then known. */
  cutOff: boolean;
}

/** The bundled streets. Nothing asked of them leaves the phone. */
export interface Streets extends Router {
  /** Each place's walk from `from`, in the order given. */
  survey<Place extends LatLon>(
    from: LatLon,
    places: readonly Place[],
    signal?: AbortSignal,
  ): Promise<Reach<Place>[]>;
  /**
   * The nearest place in a straight line unless it is cut off, and then the
   * one with the shortest walk. Null when none can be walked to.
   */
  nearest<Place extends LatLon>(
    from: LatLon,
    places: readonly Place[],
    signal?: AbortSignal,
  ): Promise<Reach<Place> | null>;
}
