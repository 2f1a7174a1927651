import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {DisplayService} from './services';

// The phone has one switch, and a screen can mount before the last unmounts.
const holds = new Set<symbol>();

export const display: DisplayService = {
  keepAwake() {
    const hold = Symbol('awake');
    holds.add(hold);
    activateKeepAwake();
    return () => {
      if (holds.delete(hold) && holds.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
