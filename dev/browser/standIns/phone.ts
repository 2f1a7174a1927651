import type {LatLon} from '../../../src/core/geo';
import type {LocationState} from '../switches';

const OFFLINE_KEY = 'preview-offline';

/** Something that the app asked the phone to do. */
export interface PhoneRequest {
  kind: 'vibration' | 'link';
  detail: string;
}

export interface PhoneState {
  position: LatLon;
  locationState: LocationState;
  isOffline: boolean;
  wakeLocks: number;
  requests: readonly PhoneRequest[];
}

/** The state behind the stand-ins, which the panel and the tests change. */
export function createPhone(position: LatLon, locationState: LocationState) {
  const listeners = new Set<(change: Partial<PhoneState>) => void>();
  let state: PhoneState = {
    position,
    locationState,
    isOffline: sessionStorage.getItem(OFFLINE_KEY) === 'true',
    wakeLocks: 0,
    requests: [],
  };

  function update(change: Partial<PhoneState>) {
    state = {...state, ...change};
    [...listeners].forEach(listener => listener(change));
  }

  // In a browser, React Native's AppState is the page's visibility.
  function setForeground(isForeground: boolean) {
    const hidden = {visibilityState: 'hidden', hidden: true};
    for (const [name, value] of Object.entries(hidden)) {
      if (isForeground) {
        Reflect.deleteProperty(document, name);
      } else {
        Object.defineProperty(document, name, {value, configurable: true});
      }
    }
    document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
  }

  return {
    getState: () => state,
    update,
    setForeground,
    subscribe(listener: (change: Partial<PhoneState>) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Like flight mode, it outlasts a restart of the app. */
    setOffline(isOffline: boolean) {
      sessionStorage.setItem(OFFLINE_KEY, String(isOffline));
      update({isOffline});
    },
    /** On its return the app checks the permission and fetches the feed. */
    async leaveAndReturn(meanwhile: Partial<PhoneState> = {}) {
      setForeground(false);
      await new Promise(resolve => setTimeout(resolve, 50));
      update(meanwhile);
      setForeground(true);
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;

declare global {
  interface Window {
    phone: Phone;
  }
}
