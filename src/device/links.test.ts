import {Linking, Platform} from 'react-native';
import {links} from './links';

const STATION = {lat: 40.7359, lon: -73.9911};

beforeEach(() => Linking.openURL.mockReset());

test.each([
  'https://example.com/scan?id=1',
  'HTTPS://example.com',
  ' https://example.com\n',
])('opens %j', async url => {
  await links.open(url);
  expect(Linking.openURL.mock.calls).toEqual([[url.trim()]]);
});

test.each([
  'http://example.com',
  'tel:5550100',
  'intent://scan#Intent;end',
  'file:///https://example.com',
  'app://open\nhttps://example.com',
  'https://',
  '',
])('refuses %j', async url => {
  await expect(links.open(url)).rejects.toThrow('Only https');
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('hands the maps app the destination and no start', async () => {
  await links.openMaps(STATION);
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=40.7359,-73.9911&dirflg=w',
      android: 'geo:40.7359,-73.9911?q=40.7359,-73.9911',
    }),
  );
});

test('rejects when the phone has nothing that opens the link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No app'));
  await expect(links.open('https://example.com')).rejects.toThrow('No app');
  await expect(links.openMaps(STATION)).rejects.toThrow('No app');
});
