import {toScreen, type Camera, type ScreenPoint} from './camera';
import type {Marker} from './marker';
import {PLAIN_TARGET, stationTarget} from './markerShape';

/** Of the markers whose target holds the spot, the nearest. */
export function markerAt(
  spot: ScreenPoint,
  camera: Camera,
  markers: readonly Marker[],
): Marker | null {
  let nearest = null;
  let least = Infinity;
  for (const marker of markers) {
    const {width, height, lift} =
      marker.kind === 'station'
        ? stationTarget(
            marker.station.category,
            marker.station.ebikes,
            marker.featured,
          )
        : PLAIN_TARGET;
    const {x, y} = toScreen(camera, marker);
    const across = Math.abs(spot.x - x);
    const down = Math.abs(spot.y - (y - lift));
    // A wide badge is measured from its spine, so that its ends are its own.
    const spine = width > height ? (width - lift) / 2 : 0;
    const distance = Math.hypot(Math.max(across / 4, across - spine), down);
    if (across <= width / 2 && down <= height / 2 && distance < least) {
      nearest = marker;
      least = distance;
    }
  }
  return nearest;
}
