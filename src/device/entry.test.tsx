import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry, Platform} from 'react-native';
import {native} from '../../test/device/nativeModules';
import {newYork} from '../configs/city';

// A clone with no data folder has no pack of New York.
jest.mock(
  '../../packs/new-york',
  () => {
    const {packFolder} = require('../../tools/pack/packFolder');
    const {manifest, files} = require(packFolder('demo-town'));
    return {manifest: {...manifest, cityId: 'new-york'}, files};
  },
  {virtual: true},
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function beNewPhone() {
  const permissions = native.RNPermissions;
  const each = status => async names =>
    Object.fromEntries(names.map(name => [name, status]));
  permissions.check.mockResolvedValue('denied');
  permissions.checkMultiple.mockImplementation(each('denied'));
  permissions.request.mockResolvedValue('granted');
  permissions.requestMultiple.mockImplementation(each('granted'));
  permissions.checkLocationAccuracy.mockResolvedValue('full');
  native.RNAsyncStorage.getValues.mockResolvedValue([]);
  native.RNLocalize.getLocales.mockReturnValue([{languageTag: 'en-US'}]);
  native.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'cellular',
    isConnected: true,
  });
}

test('index.js starts the app on the real services, and asks for location only after first run', async () => {
  jest.useFakeTimers();
  beNewPhone();
  const send = jest.fn().mockRejectedValue(new Error('Unreachable'));
  axios.defaults.adapter = send;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const ask =
    native.RNPermissions[Platform.OS === 'ios' ? 'request' : 'requestMultiple'];

  require('../../index');
  const [name, provideApp] = register.mock.lastCall;
  const PhoneApp = provideApp();
  render(<PhoneApp />);

  // MainActivity.kt and SceneDelegate.swift start this name.
  expect(name).toBe('Dockluck');
  fireEvent.press(await screen.findByTestId('member-yes'));
  await waitFor(() => expect(send.mock.lastCall[0].url).toBe(newYork.feedUrl));
  expect(ask).not.toHaveBeenCalled();
  expect(native.RNCGeolocation.startObserving).not.toHaveBeenCalled();

  fireEvent.press(screen.getByTestId('onboarding-continue'));
  await screen.findByTestId('summary-card');
  expect(ask).toHaveBeenCalledTimes(1);
  expect(native.RNCGeolocation.startObserving).toHaveBeenCalledTimes(1);
});
