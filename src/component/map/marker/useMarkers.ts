import {useMemo, useState} from 'react';
import {createMarkerSource, type Scene} from '../../../core/map/view';
import type {CityMapProps} from '../mapProps';

export function useMarkers(
  scene: Scene,
  {stations, featuredIds, rider}: CityMapProps,
) {
  // Counts are dealt out at rest, or they would flicker all through a pan.
  const [lastRest, setLastRest] = useState(scene);
  if (scene.motion === 'resting' && scene !== lastRest) {
    setLastRest(scene);
  }

  const source = useMemo(
    () => createMarkerSource(stations, featuredIds),
    [stations, featuredIds],
  );
  const markers = useMemo(
    () => source.markersAround(scene.camera, scene.viewport),
    [source, scene],
  );
  const countedIds = useMemo(
    () => source.countedIds(lastRest.camera, lastRest.viewport, rider),
    [source, lastRest, rider],
  );
  return {markers, countedIds};
}
