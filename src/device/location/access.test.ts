import {describeOn} from '../../../test/device/describeOn';
import {native} from '../../../test/device/nativeModules';
import {createLocation} from '.';

const permissions = native.RNPermissions;

test('geolocation is told never to ask for permission or use Play services', () => {
  createLocation();
  expect(native.RNCGeolocation.setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
});

test("opens the app's page in the phone's settings", async () => {
  await createLocation().openSettings();
  expect(permissions.openSettings).toHaveBeenCalledWith('application');
});

describeOn('ios', () => {
  const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

  test.each([
    ['allowed', 'precise', 'granted', 'full'],
    ['Precise Location off', 'approximate', 'granted', 'reduced'],
    ['never asked, or Allow Once run out', 'denied', 'denied', null],
    ['refused, or Location Services off', 'blocked', 'blocked', null],
    ['restricted by a parent', 'blocked', 'unavailable', null],
  ])('%s is %s', async (_, access, status, accuracy) => {
    permissions.check.mockResolvedValue(status);
    permissions.request.mockResolvedValue(status);
    permissions.checkLocationAccuracy.mockImplementation(
      () => accuracy ?? Promise.reject(new Error('Not allowed')),
    );
    const location = createLocation();

    expect(await location.checkAccess()).toBe(access);
    expect(permissions.check).toHaveBeenCalledWith(WHEN_IN_USE);
    expect(permissions.request).not.toHaveBeenCalled();
    expect(await location.requestAccess()).toBe(access);
    expect(permissions.request.mock.calls).toEqual([[WHEN_IN_USE]]);
  });
});

describeOn('android', () => {
  const FINE = 'android.permission.ACCESS_FINE_LOCATION';
  const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
  const answer = (method, fine, coarse = fine) =>
    method.mockResolvedValue({[FINE]: fine, [COARSE]: coarse});

  async function blockedLocation() {
    const location = createLocation();
    answer(permissions.checkMultiple, 'denied');
    answer(permissions.requestMultiple, 'blocked');
    await location.requestAccess();
    return location;
  }

  test.each([
    ['granted', 'granted', 'precise'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('fine %s with coarse %s is %s', async (fine, coarse, access) => {
    answer(permissions.requestMultiple, fine, coarse);
    expect(await createLocation().requestAccess()).toBe(access);
    expect(permissions.requestMultiple.mock.calls).toEqual([[[FINE, COARSE]]]);
  });

  test('stays blocked although a check only ever says denied', async () => {
    const location = await blockedLocation();
    expect(await location.checkAccess()).toBe('blocked');
  });

  test('can ask again once a later grant has run out', async () => {
    const location = await blockedLocation();
    answer(permissions.checkMultiple, 'granted');
    expect(await location.checkAccess()).toBe('precise');
    answer(permissions.checkMultiple, 'denied');
    expect(await location.checkAccess()).toBe('denied');
  });

  test("can ask again after a visit to the phone's settings", async () => {
    const location = await blockedLocation();
    await location.openSettings();
    expect(await location.checkAccess()).toBe('denied');
  });

  test('believes the latest request', async () => {
    const location = await blockedLocation();
    answer(permissions.requestMultiple, 'denied');
    expect(await location.requestAccess()).toBe('denied');
  });
});
