import {useEffect, useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {unproject, type WorldPoint} from '../../../core/map';
import {
  centreMove,
  markerAt,
  STREET_ZOOM,
  toWorld,
  zoomAt,
  zoomMove,
  type MarkerSource,
  type Move,
  type ScreenPoint,
  type Stage,
} from '../../../core/map/view';
import type {CityMapProps} from '../mapProps';
import {useStableCallback} from '../useStableCallback';
import type {Rig} from './rig';
import {TOUCH_SLOP} from './useDragAndPinch';

interface FirstTap extends ScreenPoint {
  timer: ReturnType<typeof setTimeout>;
}

const DOUBLE_TAP = {ms: 300, points: 40};
const LONG_PRESS_MS = 450;
const CLUSTER_TAP_LEVELS = 2;

/**
 * Taps are read on the map's still frame and matched to markers by geometry,
 * as Android misplaces touches on views that an animation has moved. A marker
 * answers at once; only bare map waits to see whether a second tap follows.
 */
export function usePresses(
  {camera}: Rig,
  stage: Stage,
  source: MarkerSource,
  ask: (move: Move) => void,
  {onStationPress, onPress, onLongPress, onGrab}: CityMapProps,
) {
  const firstTap = useRef<FirstTap | null>(null);
  useEffect(() => () => clearTimeout(firstTap.current?.timer), []);

  const placeAt = (spot: ScreenPoint) => unproject(toWorld(camera.get(), spot));

  function moveByHand(move: Move) {
    onGrab?.();
    ask(move);
  }

  const handleTap = useStableCallback(({x, y}: ScreenPoint) => {
    const place = placeAt({x, y});
    const first = firstTap.current;
    clearTimeout(first?.timer);
    firstTap.current = null;
    if (first && Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP.points) {
      moveByHand(zoomMove(1, place));
      return;
    }

    const {overlay} = stage.state();
    const drawn = overlay
      ? source.markersAround(overlay.camera, overlay.viewport)
      : [];
    const marker = markerAt({x, y}, camera.get(), drawn);
    const timer = setTimeout(() => {
      firstTap.current = null;
      if (!marker) {
        onPress?.(place);
      }
    }, DOUBLE_TAP.ms);
    firstTap.current = {x, y, timer};

    if (marker?.kind === 'station') {
      onStationPress?.(marker.station.id);
    } else if (marker) {
      openCluster(marker);
    }
  });

  const openCluster = useStableCallback((cluster: WorldPoint) => {
    const zoom = Math.floor(zoomAt(camera.get().span)) + CLUSTER_TAP_LEVELS;
    moveByHand(centreMove(unproject(cluster), Math.min(zoom, STREET_ZOOM)));
  });

  const handleLongPress = useStableCallback((spot: ScreenPoint) =>
    onLongPress?.(placeAt(spot)),
  );

  const presses = useMemo(
    () =>
      Gesture.Race(
        Gesture.LongPress()
          .runOnJS(true)
          .minDuration(LONG_PRESS_MS)
          .maxDistance(TOUCH_SLOP)
          .onStart(handleLongPress),
        Gesture.Tap()
          .runOnJS(true)
          .maxDuration(LONG_PRESS_MS)
          .maxDistance(TOUCH_SLOP)
          .onStart(handleTap),
      ),
    [handleLongPress, handleTap],
  );

  return {presses, openCluster};
}
