import Geolocation from '@react-native-community/geolocation';
import type {LocationService} from '../services';
import {createLocationAccess} from './access';
import {watchLocation} from './watch';

export function createLocation(): LocationService {
  Geolocation.setRNConfiguration({
    // Left alone it asks by itself, and keeps asking a rider who chose
    // approximate location for precise.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return {...createLocationAccess(), watch: watchLocation};
}
