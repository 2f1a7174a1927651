import {useLayoutEffect, useMemo, useSyncExternalStore} from 'react';
import {createTileReader} from '../../core/map';
import {createTileStage, type Scene} from '../../core/map/view';
import {useServices} from '../../hooks/useServices';

export function useTileStage(scene: Scene | null) {
  const {pack} = useServices();
  const stage = useMemo(
    () => createTileStage(createTileReader(pack.tiles), requestAnimationFrame),
    [pack],
  );
  useLayoutEffect(() => stage.show(scene), [stage, scene]);
  useLayoutEffect(() => () => stage.show(null), [stage]);

  const isComplete = useSyncExternalStore(
    stage.subscribe,
    () => scene?.motion === 'resting' && stage.state().finished === scene,
  );
  const isDamaged = useSyncExternalStore(
    stage.subscribe,
    () => stage.state().damaged,
  );
  return {stage, isComplete, isDamaged};
}
