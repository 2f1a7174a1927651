import type {
  LocationAccess,
  LocationService,
} from '../../../src/device/services';
import type {Phone} from './phone';

type Locator = Omit<LocationService, 'openSettings'>;

const ACCURACY_M = {precise: 5, approximate: 2000};

export function standInLocator(phone: Phone): Locator {
  async function access(): Promise<LocationAccess> {
    const {locationState} = phone.getState();
    return locationState === 'nofix' || locationState === 'browser'
      ? 'precise'
      : locationState;
  }

  return {
    checkAccess: access,
    requestAccess: access,
    watch(_precision, onFix, onNoFix) {
      function report() {
        const {locationState, position} = phone.getState();
        if (locationState === 'precise' || locationState === 'approximate') {
          onFix({...position, accuracyM: ACCURACY_M[locationState]});
        } else {
          onNoFix();
        }
      }
      report();
      return phone.subscribe(change => {
        if (change.position || change.locationState) {
          report();
        }
      });
    },
  };
}

async function browserAccess(): Promise<LocationAccess> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return ({granted: 'precise', prompt: 'denied', denied: 'blocked'} as const)[
    state
  ];
}

export const browserLocator: Locator = {
  checkAccess: browserAccess,
  requestAccess: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('precise'),
        () => resolve(browserAccess()),
        {timeout: 10_000},
      ),
    ),
  watch(_precision, onFix, onNoFix) {
    const id = navigator.geolocation.watchPosition(
      ({coords}) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      onNoFix,
      {enableHighAccuracy: true},
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
