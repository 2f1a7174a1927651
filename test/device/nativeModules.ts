// The native halves of the device libraries, so that their own JavaScript runs
// in tests. Import this before them: they look for their modules as they load.
import {NativeModules} from 'react-native';

const withMethods = (...names: string[]) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

const emitterWith = (...names: string[]) =>
  withMethods('addListener', 'removeListeners', ...names);

export const native = {
  RNCGeolocation: emitterWith(
    'setConfiguration',
    'getCurrentPosition',
    'startObserving',
    'stopObserving',
  ),
  RNCNetInfo: emitterWith('configure', 'getCurrentState'),
  RNPermissions: withMethods(
    'check',
    'checkLocationAccuracy',
    'checkMultiple',
    'openSettings',
    'request',
    'requestMultiple',
  ),
  RNAsyncStorage: withMethods('getValues', 'setValues', 'removeValues'),
  RNHapticFeedback: withMethods('trigger'),
  RNLocalize: withMethods('getLocales', 'uses24HourClock', 'usesMetricSystem'),
  ReactNativeKCKeepAwake: withMethods('activate', 'deactivate'),
};

Object.assign(NativeModules, native);

beforeEach(() => {
  for (const method of Object.values(native).flatMap(Object.values)) {
    method.mockReset();
  }
});
