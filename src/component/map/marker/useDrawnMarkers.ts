import {useDeferredValue, useLayoutEffect, useMemo, useRef} from 'react';
import {
  boxAboveCard,
  holds,
  markerKey,
  PLAIN_TARGET,
  type Marker,
  type MarkerSource,
  type Stage,
} from '../../../core/map/view';
import {useStaged} from '../useStaged';

const NONE: readonly Marker[] = [];
const MARKER_REACH = PLAIN_TARGET.width / 2;

/**
 * Mounting a marker is slow, so not all come at once. While the map opens, each
 * comes with the tile under it. At rest, those out of sight come last of all.
 */
export function useDrawnMarkers(stage: Stage, source: MarkerSource) {
  const scene = useStaged(stage, state => state.overlay);
  const ground = useStaged(stage, state =>
    state.opening ? state.tiles : null,
  );
  const isComplete = useStaged(stage, state => state.complete);
  const around = useMemo(
    () => (scene ? source.markersAround(scene.camera, scene.viewport) : NONE),
    [source, scene],
  );
  const hasTimeForAll = useDeferredValue(isComplete ? around : NONE) === around;
  const mounted = useRef(NONE);

  let drawn = around;
  if (scene?.motion === 'resting' && !hasTimeForAll) {
    const sight = boxAboveCard(scene.camera, scene.viewport, MARKER_REACH);
    const isDue = (marker: Marker) =>
      holds(sight, marker) &&
      (!ground || ground.some(({box}) => holds(box, marker)));
    const keys = new Set(mounted.current.map(markerKey));
    drawn = around.filter(
      marker => isDue(marker) || keys.has(markerKey(marker)),
    );
  }
  useLayoutEffect(() => {
    mounted.current = drawn;
  });
  return drawn;
}
