import type {Ref} from 'react';
import type {LatLon} from '../../core/geo';
import type {TravelMode} from '../../core/routing';
import type {LiveStation} from '../../core/stations';

/** Camera moves aim at the part of the map that `insets` leaves clear. */
export interface MapHandle {
  /** Shows all the points, with room for their markers. */
  frame(points: readonly LatLon[]): void;
  /** Pans just enough for the point's marker to be in the clear. */
  reveal(point: LatLon): void;
  centreOn(point: LatLon, minZoom?: number): void;
  zoomBy(levels: number): void;
}

export interface MapLine {
  kind: TravelMode;
  points: readonly LatLon[];
}

export interface CityMapProps {
  ref?: Ref<MapHandle>;
  /** What the first picture frames. No tile is read while it is null. */
  opening: readonly LatLon[] | null;
  /** The cap for `opening` and `frame`. One point is shown at zoom 15.5. */
  closestFrameZoom: number;
  /** Points covered by controls above and a card below. */
  insets: {top: number; bottom: number};
  /** Already filtered: each gets a marker or joins a cluster. */
  stations: readonly LiveStation[];
  /** Drawn larger, on top, and never clustered. */
  featuredIds: readonly string[];
  /** Stale counts are drawn dimmed. */
  dimmed: boolean;
  rider: (LatLon & {source: 'gps' | 'manual'; accuracyM: number}) | null;
  lines?: readonly MapLine[];
  /** Pins numbered from 1. */
  stops?: readonly LatLon[];
  /** Under another screen it gives up its bitmaps, and keeps its camera. */
  covered?: boolean;
  onStationPress?: (stationId: string) => void;
  /** A tap on bare map. */
  onPress?: (point: LatLon) => void;
  onLongPress?: (point: LatLon) => void;
  /** The rider began to move the map by hand. */
  onGrab?: () => void;
  /** The camera stopped, with this point in the middle of the clear part. */
  onRest?: (centre: LatLon) => void;
}
