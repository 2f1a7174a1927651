import {useSyncExternalStore} from 'react';
import type {Stage, StageState} from '../../core/map/view';

/** Each layer reads its own part, so a moving camera renders nothing else. */
export function useStaged<Part>(
  stage: Stage,
  select: (state: StageState) => Part,
): Part {
  return useSyncExternalStore(stage.subscribe, () => select(stage.state()));
}
