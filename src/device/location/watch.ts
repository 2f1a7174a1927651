import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {distanceBetween} from '../../core/geo';
import type {Fix, LocationPrecision} from '../services';

const STEP_M = 5;
// Neither platform applies the library's `timeout` to a watch.
const PATIENCE_MS = 15_000;
// Phones renew an approximate position only a few times an hour.
const MAX_AGE_MS = {precise: 30_000, approximate: 20 * 60_000};

function isNews(fix: Fix, shown: Fix | null): boolean {
  return (
    !shown ||
    distanceBetween(shown, fix) >= STEP_M ||
    fix.accuracyM < shown.accuracyM / 2
  );
}

/** The library has one native watch, so run one of these at a time. */
export function watchLocation(
  precision: LocationPrecision,
  onFix: (fix: Fix) => void,
  onNoFix: () => void,
): () => void {
  const maximumAge = MAX_AGE_MS[precision];
  let shown: Fix | null = null;
  let wantsCoarseFix = false;
  let watchId: number;
  let timer: ReturnType<typeof setTimeout>;

  function afterSilence(task: () => void) {
    clearTimeout(timer);
    timer = setTimeout(task, PATIENCE_MS);
  }

  function show({coords}: GeolocationResponse) {
    const {latitude: lat, longitude: lon, accuracy: accuracyM} = coords;
    const fix = {lat, lon, accuracyM};
    if (isNews(fix, shown)) {
      shown = fix;
      onFix(fix);
    }
  }

  function loseFix() {
    shown = null;
    onNoFix();
  }

  // Android's precise watch is GPS alone: slow to start, and silent indoors or
  // once location is switched off. iOS mixes its sources itself, and there a
  // single request would end the watch.
  function askForCoarseFix() {
    if (Platform.OS === 'android') {
      wantsCoarseFix = true;
      Geolocation.getCurrentPosition(
        position => wantsCoarseFix && show(position),
        error => wantsCoarseFix && error.code !== error.TIMEOUT && loseFix(),
        {enableHighAccuracy: false, maximumAge, timeout: PATIENCE_MS},
      );
    }
  }

  function onSilence() {
    afterSilence(onSilence);
    askForCoarseFix();
    if (!shown) {
      onNoFix();
    }
  }

  function onPosition(position: GeolocationResponse) {
    // iOS opens with its last known position, however old. Android does not,
    // and its times are the satellites', which the phone's clock may not match.
    if (Platform.OS === 'ios' && Date.now() - position.timestamp > maximumAge) {
      return;
    }
    wantsCoarseFix = false;
    afterSilence(onSilence);
    show(position);
  }

  function onError() {
    // A watch that Android refused stays dead when location is switched on.
    afterSilence(() => {
      stop();
      start();
    });
    loseFix();
  }

  function start() {
    afterSilence(onSilence);
    askForCoarseFix();
    // With a native distance filter, standing still would look like silence.
    watchId = Geolocation.watchPosition(onPosition, onError, {
      enableHighAccuracy: precision === 'precise',
      distanceFilter: 0,
    });
  }

  function stop() {
    wantsCoarseFix = false;
    clearTimeout(timer);
    Geolocation.clearWatch(watchId);
  }

  start();
  return stop;
}
