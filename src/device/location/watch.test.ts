import {DeviceEventEmitter} from 'react-native';
import {describeOn} from '../../../test/device/describeOn';
import {native} from '../../../test/device/nativeModules';
import {createLocation} from '.';

const {getCurrentPosition, startObserving, stopObserving} =
  native.RNCGeolocation;
const CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const SWITCHED_OFF = {...CODES, code: CODES.POSITION_UNAVAILABLE};
const TIMED_OUT = {...CODES, code: CODES.TIMEOUT};
const MINUTE_MS = 60_000;

const fix = (northM: number, accuracyM = 8) => ({
  lat: 40.7 + northM / 111_320,
  lon: -74,
  accuracyM,
});
const position = ({lat, lon, accuracyM}, ageMs = 0) => ({
  coords: {latitude: lat, longitude: lon, accuracy: accuracyM},
  timestamp: Date.now() - ageMs,
});
const emit = (at, ageMs = 0) =>
  DeviceEventEmitter.emit('geolocationDidChange', position(at, ageMs));
const answerCoarse = at => getCurrentPosition.mock.lastCall[1](position(at));
const failCoarse = error => getCurrentPosition.mock.lastCall[2](error);

let stop;

function watch(precision = 'precise') {
  const reports = [];
  stop = createLocation().watch(
    precision,
    at => reports.push(at),
    () => reports.push('no fix'),
  );
  return reports;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stop());

test.each([
  ['precise', true],
  ['approximate', false],
])('%s permission sets high accuracy to %s', (precision, isHigh) => {
  watch(precision);
  expect(startObserving.mock.calls).toEqual([
    [{enableHighAccuracy: isHigh, distanceFilter: 0}],
  ]);
});

test('reports a step of 5 m or a much better fix, and no jitter', () => {
  const reports = watch();
  [fix(0, 65), fix(1), fix(3), fix(5), fix(7)].forEach(at => emit(at));
  expect(reports).toEqual([fix(0, 65), fix(1), fix(7)]);
});

test('says so after 15 s with no fix, and keeps watching', () => {
  const reports = watch();
  jest.advanceTimersByTime(14_999);
  expect(reports).toEqual([]);
  jest.advanceTimersByTime(1);
  emit(fix(0));
  expect(reports).toEqual(['no fix', fix(0)]);
  expect(stopObserving).not.toHaveBeenCalled();
});

test('a rider who stands still keeps their fix', () => {
  const reports = watch();
  emit(fix(0));
  jest.advanceTimersByTime(10 * MINUTE_MS);
  expect(reports).toEqual([fix(0)]);
});

test('starts again after an error, for location may be switched back on', () => {
  const reports = watch();
  emit(fix(0));
  DeviceEventEmitter.emit('geolocationError', SWITCHED_OFF);
  jest.advanceTimersByTime(15_000);
  expect(startObserving).toHaveBeenCalledTimes(2);
  emit(fix(0));
  expect(reports).toEqual([fix(0), 'no fix', fix(0)]);
});

test('stopping ends the native watch, its reports and its retries', () => {
  const reports = watch();
  DeviceEventEmitter.emit('geolocationError', SWITCHED_OFF);
  stop();
  emit(fix(0));
  jest.advanceTimersByTime(MINUTE_MS);
  expect(reports).toEqual(['no fix']);
  expect(startObserving).toHaveBeenCalledTimes(1);
  expect(stopObserving).toHaveBeenCalledTimes(1);
});

describeOn('ios', () => {
  test.each([
    ['precise', [fix(0)]],
    ['approximate', [fix(900), fix(0)]],
  ])('a %s watch skips positions too old to trust', (precision, expected) => {
    const reports = watch(precision);
    emit(fix(5000), 60 * MINUTE_MS);
    emit(fix(900), 10 * MINUTE_MS);
    emit(fix(0));
    expect(reports).toEqual(expected);
  });

  test('makes no single request, which would end the watch', () => {
    watch();
    jest.advanceTimersByTime(MINUTE_MS);
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });
});

describeOn('android', () => {
  test('gives a recent coarse fix while GPS starts', () => {
    const reports = watch();
    expect(getCurrentPosition.mock.lastCall[0]).toMatchObject({
      enableHighAccuracy: false,
      maximumAge: 30_000,
    });
    answerCoarse(fix(40, 60));
    emit(fix(0));
    expect(reports).toEqual([fix(40, 60), fix(0)]);
  });

  test('ignores a coarse answer that comes after GPS, or after stopping', () => {
    const reports = watch();
    emit(fix(0));
    answerCoarse(fix(40, 60));
    failCoarse(SWITCHED_OFF);
    jest.advanceTimersByTime(15_000);
    stop();
    answerCoarse(fix(40, 60));
    expect(reports).toEqual([fix(0)]);
  });

  test('follows the rider by coarse fixes while GPS is silent', () => {
    const reports = watch();
    emit(fix(0));
    jest.advanceTimersByTime(15_000);
    failCoarse(TIMED_OUT);
    jest.advanceTimersByTime(15_000);
    answerCoarse(fix(300, 60));
    expect(reports).toEqual([fix(0), fix(300, 60)]);
  });

  test('notices location being switched off, which the watch does not', () => {
    const reports = watch();
    emit(fix(0));
    jest.advanceTimersByTime(15_000);
    failCoarse(SWITCHED_OFF);
    expect(reports).toEqual([fix(0), 'no fix']);
  });

  test("takes GPS fixes when the phone's clock is an hour fast", () => {
    const reports = watch();
    emit(fix(0), 60 * MINUTE_MS);
    expect(reports).toEqual([fix(0)]);
  });
});
