import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True under a system dialog too, which iOS calls `inactive`. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background',
  );
}
