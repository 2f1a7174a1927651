import {useDeferredValue} from 'react';
import {
  boxAboveCard,
  holds,
  markerKey,
  PLAIN_TARGET,
  type Marker,
  type Scene,
} from '../../../core/map/view';

const NONE: readonly Marker[] = [];

/** Holds back new markers that are out of sight until React has time for them. */
export function useVisibleFirst(
  markers: readonly Marker[],
  scene: Scene | null,
) {
  const drawn = useDeferredValue(markers, NONE);
  if (drawn === markers || !scene) {
    return markers;
  }
  const inSight = boxAboveCard(
    scene.camera,
    scene.viewport,
    PLAIN_TARGET.width / 2,
  );
  const drawnKeys = new Set(drawn.map(markerKey));
  return markers.filter(
    marker => holds(inSight, marker) || drawnKeys.has(markerKey(marker)),
  );
}
