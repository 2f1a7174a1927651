import {native} from '../../test/device/nativeModules';
import NetInfo from '@react-native-community/netinfo';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';
import {describeOn} from '../../test/device/describeOn';
import {createNetwork} from './network';

const TEN_MINUTES_MS = 600_000;

function link(type: string) {
  const isConnected = type !== 'none' && type !== 'unknown';
  // Only Android's native half says whether the internet is reachable.
  return Platform.OS === 'android'
    ? {type, isConnected, isInternetReachable: isConnected}
    : {type, isConnected};
}

function changeTo(type: string) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', link(type));
  return jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
}

async function watch() {
  const onChange = jest.fn();
  const stop = createNetwork().watch(onChange);
  await jest.advanceTimersByTimeAsync(0);
  return {onChange, stop};
}

beforeEach(() => {
  jest.useFakeTimers();
  native.RNCNetInfo.getCurrentState.mockResolvedValue(link('wifi'));
  global.fetch = jest.fn().mockResolvedValue({status: 204});
  global.XMLHttpRequest = jest.fn();
});

test('NetInfo makes no request of its own, whatever the connection does', async () => {
  await watch();
  for (const type of ['wifi', 'none', 'cellular', 'unknown']) {
    await changeTo(type);
  }
  expect(fetch).not.toHaveBeenCalled();
  expect(XMLHttpRequest).not.toHaveBeenCalled();
});

describeOn('ios', () => {
  test('with its defaults it would, and this set-up would see it', async () => {
    NetInfo.configure({});
    await NetInfo.fetch();
    expect(fetch.mock.lastCall[0]).toContain('google.com');
  });
});

test('reports the connection now and on each change, until stopped', async () => {
  const {onChange, stop} = await watch();
  expect(onChange).toHaveBeenCalledWith(true);
  expect(onChange).not.toHaveBeenCalledWith(false);
  await changeTo('none');
  expect(onChange).toHaveBeenLastCalledWith(false);
  await changeTo('cellular');
  expect(onChange).toHaveBeenLastCalledWith(true);
  stop();
  await changeTo('none');
  expect(onChange).toHaveBeenLastCalledWith(true);
});

test('a link of unknown kind is not called offline', async () => {
  const {onChange} = await watch();
  await changeTo('unknown');
  expect(onChange).not.toHaveBeenCalledWith(false);
});

test('looks again when the app returns from the background', async () => {
  const {onChange} = await watch();
  await changeTo('none');
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(onChange).toHaveBeenLastCalledWith(true);
});
