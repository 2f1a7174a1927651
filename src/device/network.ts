import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkService} from './services';

export function createNetwork(): NetworkService {
  // Left alone, NetInfo calls Google every minute on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    watch(onChange) {
      const stopListening = NetInfo.addEventListener(({isConnected, type}) =>
        // NetInfo counts a link it cannot name as none, yet it may well work.
        onChange(isConnected === true || type === NetInfoStateType.unknown),
      );
      // iOS never reports a change made while the app was in the background.
      const returns = AppState.addEventListener('change', state => {
        if (state === 'active') {
          NetInfo.refresh();
        }
      });
      return () => {
        stopListening();
        returns.remove();
      };
    },
  };
}
