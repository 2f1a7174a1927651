import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type {LocationAccess, LocationService} from '../services';

type AccessService = Omit<LocationService, 'watch'>;

function createIosAccess(): AccessService {
  const permission = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

  async function toAccess(status: PermissionStatus): Promise<LocationAccess> {
    if (status === 'granted') {
      const accuracy = await checkLocationAccuracy();
      return accuracy === 'full' ? 'precise' : 'approximate';
    }
    // iOS asks only when it never has, or when an "Allow Once" has run out.
    return status === 'denied' ? 'denied' : 'blocked';
  }

  return {
    checkAccess: () => check(permission).then(toAccess),
    requestAccess: () => request(permission).then(toAccess),
    openSettings: () => openSettings(),
  };
}

function createAndroidAccess(): AccessService {
  const fine = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
  const coarse = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
  // Only a request can answer "blocked", so later checks must remember it.
  let isBlocked = false;

  function toAccess(
    statuses: Record<typeof fine | typeof coarse, PermissionStatus>,
  ): LocationAccess {
    if (statuses[fine] === 'granted' || statuses[coarse] === 'granted') {
      isBlocked = false;
      return statuses[fine] === 'granted' ? 'precise' : 'approximate';
    }
    isBlocked ||= statuses[coarse] === 'blocked';
    return isBlocked ? 'blocked' : 'denied';
  }

  return {
    checkAccess: () => checkMultiple([fine, coarse]).then(toAccess),
    requestAccess() {
      isBlocked = false;
      return requestMultiple([fine, coarse]).then(toAccess);
    },
    openSettings() {
      // "Ask every time" may be chosen there, and no check would show it.
      isBlocked = false;
      return openSettings();
    },
  };
}

export function createLocationAccess(): AccessService {
  return Platform.OS === 'ios' ? createIosAccess() : createAndroidAccess();
}
