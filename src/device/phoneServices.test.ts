import axios from 'axios';
import {demoCity, landmarks} from '../../dev/demoTown/geography';
import {native} from '../../test/device/nativeModules';
import {packFolder} from '../../tools/pack/packFolder';
import {newYork} from '../configs/city';
import {createPhoneServices} from '.';

const demoPack = require(packFolder(demoCity.id));
const {townHall, library} = landmarks;
const demoServices = () => createPhoneServices(demoCity, demoPack);

beforeEach(() => {
  jest.spyOn(axios, 'get').mockClear().mockRejectedValue(new Error('Offline'));
});

test("refuses another city's pack", () => {
  expect(() => createPhoneServices(newYork, demoPack)).toThrow(
    'npm run map:build',
  );
});

test('routes on the phone, over the bundled streets', async () => {
  const {distanceM} = await demoServices().router.route(
    'walk',
    townHall,
    library,
  );
  expect(distanceM).toBeGreaterThan(1900);
  expect(axios.get).not.toHaveBeenCalled();
});

test('router addresses serve tapped directions, and never ranking', async () => {
  const routerUrls = {walk: 'https://walk.test', ride: 'https://ride.test'};
  const {router, streets} = createPhoneServices(
    {...demoCity, routerUrls},
    demoPack,
  );
  expect(await streets.nearest(townHall, [library])).toMatchObject({
    place: library,
  });
  expect(axios.get).not.toHaveBeenCalled();

  await expect(router.route('ride', townHall, library)).rejects.toMatchObject({
    reason: 'connection',
  });
  expect(axios.get.mock.lastCall[1].baseURL).toBe(routerUrls.ride);
});

test('storage tells a missing value from a failed read or write', async () => {
  const {getValues, setValues} = native.RNAsyncStorage;
  const {storage} = demoServices();

  await storage.setItem('saved', '[]');
  // Renaming the database would lose every rider's saved stations.
  expect(setValues).toHaveBeenCalledWith('dockluck', [
    {key: 'saved', value: '[]'},
  ]);
  getValues.mockResolvedValue([]);
  expect(await storage.getItem('saved')).toBeNull();
  getValues.mockRejectedValue(new Error('Locked'));
  await expect(storage.getItem('saved')).rejects.toThrow('Locked');
  setValues.mockRejectedValue(new Error('Full'));
  await expect(storage.setItem('saved', '[]')).rejects.toThrow('Full');
});

test('a warning and good news feel different', () => {
  const {haptics} = demoServices();
  haptics.warn();
  haptics.celebrate();
  expect(
    native.RNHapticFeedback.trigger.mock.calls.map(([kind]) => kind),
  ).toEqual(['notificationWarning', 'notificationSuccess']);
});

test('the screen stays awake until the last hold is released', () => {
  const {activate, deactivate} = native.ReactNativeKCKeepAwake;
  const {display} = demoServices();
  const releaseFirst = display.keepAwake();
  const releaseSecond = display.keepAwake();
  releaseFirst();
  releaseFirst();
  expect(activate).toHaveBeenCalled();
  expect(deactivate).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivate).toHaveBeenCalledTimes(1);
});

test("reads the phone's languages, units and clock", () => {
  const {getLocales, uses24HourClock, usesMetricSystem} = native.RNLocalize;
  getLocales.mockReturnValue([{languageTag: 'es-US'}, {languageTag: 'en-US'}]);
  usesMetricSystem.mockReturnValue(false);
  uses24HourClock.mockReturnValue(true);
  const {locale} = demoServices();
  expect(locale.languageTags()).toEqual(['es-US', 'en-US']);
  expect(locale.usesMetric()).toBe(false);
  expect(locale.uses24HourClock()).toBe(true);
});
