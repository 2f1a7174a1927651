import {isWithin, type Bounds, type LatLon} from '../geo';
import type {PackPart} from '../pack';
import {Graph, Plane, type StreetIndex} from './graph';
import type {TravelMode} from './router';
import {snap, SNAP_REACH_M, type Anchor} from './search';

/** One mode's graph, and where places fall on it. */
export class StreetMap {
  readonly mode: TravelMode;
  readonly graph: Graph;
  readonly plane: Plane;
  private readonly bounds: Bounds;

  constructor(part: PackPart<StreetIndex>, mode: TravelMode) {
    this.mode = mode;
    this.graph = new Graph(part, mode);
    this.bounds = part.index.bounds;
    this.plane = new Plane(this.bounds);
  }

  /** Null when the place is off the map. */
  async snap(place: LatLon): Promise<Anchor | null> {
    return isWithin(place, this.bounds)
      ? snap(this.graph, this.plane.toPoint(place))
      : null;
  }

  /** False when the index alone shows that a place is not on a network. */
  mayBeOn(network: number, place: LatLon): boolean {
    const {grid, networks} = this.graph;
    return (
      isWithin(place, this.bounds) &&
      grid
        .cellsNear(this.plane.toPoint(place), SNAP_REACH_M)
        .some(cell => networks[cell].includes(network))
    );
  }
}
