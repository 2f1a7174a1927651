import {useState, useSyncExternalStore} from 'react';
import type {Scene, TileStage} from '../../core/map/view';

const OUTGROWN_SCALE = 2.3;

/**
 * The scene for markers and lines. While the map moves it advances only in
 * frames that mount no tile. A zoom keeps the one that it began with until it
 * ends, or has pulled so far back that the markers huddle in the middle.
 */
export function useOverlayScene(scene: Scene, stage: TileStage): Scene {
  const [held, setHeld] = useState(scene);
  const isDue = useSyncExternalStore(stage.subscribe, () => {
    const isBehind =
      scene.motion === 'panning' ||
      scene.camera.span > held.camera.span * OUTGROWN_SCALE;
    return (
      scene.motion === 'resting' ||
      (isBehind && stage.state().finished === scene)
    );
  });
  if (isDue && held !== scene) {
    setHeld(scene);
  }
  return isDue ? scene : held;
}
