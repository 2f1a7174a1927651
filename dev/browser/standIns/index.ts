import type {
  LocaleService,
  NetworkService,
  Services,
  StorageService,
} from '../../../src/device/services';
import {browserLocator, standInLocator} from './location';
import type {Phone, PhoneRequest} from './phone';

export {
  createPhone,
  type Phone,
  type PhoneRequest,
  type PhoneState,
} from './phone';

const REGIONS_WITH_MILES = ['US', 'LR', 'MM'];

const storage: StorageService = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const locale: LocaleService = {
  languageTags: () => [...navigator.languages],
  usesMetric: () =>
    !REGIONS_WITH_MILES.some(region =>
      navigator.language.includes(`-${region}`),
    ),
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions()
      .hour12,
};

function createNetwork(phone: Phone): NetworkService {
  return {
    watch(onChange) {
      const report = () =>
        onChange(navigator.onLine && !phone.getState().isOffline);
      const unsubscribe = phone.subscribe(
        change => 'isOffline' in change && report(),
      );
      window.addEventListener('online', report);
      window.addEventListener('offline', report);
      report();
      return () => {
        unsubscribe();
        window.removeEventListener('online', report);
        window.removeEventListener('offline', report);
      };
    },
  };
}

/** The services that a phone would supply. */
export function createStandIns(phone: Phone) {
  const usesBrowserLocation = phone.getState().locationState === 'browser';
  const record = (kind: PhoneRequest['kind'], detail: string) =>
    phone.update({requests: [...phone.getState().requests, {kind, detail}]});
  const addWakeLocks = (count: number) =>
    phone.update({wakeLocks: phone.getState().wakeLocks + count});

  return {
    storage,
    locale,
    network: createNetwork(phone),
    location: {
      ...(usesBrowserLocation ? browserLocator : standInLocator(phone)),
      openSettings: async () => record('link', 'app-settings:'),
    },
    haptics: {
      warn: () => record('vibration', 'warn'),
      celebrate: () => record('vibration', 'celebrate'),
    },
    links: {
      async open(url) {
        if (new URL(url).protocol !== 'https:') {
          throw new Error(`Not an https link: ${url}`);
        }
        record('link', url);
      },
      openMaps: async ({lat, lon}) => record('link', `geo:${lat},${lon}`),
    },
    display: {
      keepAwake() {
        addWakeLocks(1);
        return () => addWakeLocks(-1);
      },
    },
  } satisfies Partial<Services>;
}
