export {createPace, type Pace} from './pace';
export type {Passage} from './passage';
export {Search} from './search';
export {
  needsNoStreet,
  networkOf,
  snap,
  SNAP_REACH_M,
  type Anchor,
} from './snap';
export {trace} from './trace';
