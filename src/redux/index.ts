export {walkRouted} from './feature/routedWalkSlice';
export {
  savedDeleted,
  savedRenamed,
  savedRestored,
  stationSaved,
} from './feature/savedSlice';
export {
  LONG_WALK_MINUTES,
  settingsChanged,
  type Settings,
} from './feature/settingsSlice';
export {riderDataCleared, storageSkipped} from './feature/storageSlice';
export {useAppDispatch, useAppSelector, useSetting} from './storeHooks';
export {createAppStore} from './store';
