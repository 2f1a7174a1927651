import {Linking, Platform} from 'react-native';
import type {LinksService} from './services';

const HTTPS_LINK = /^https:\/\/[^\s/]/i;

export const links: LinksService = {
  async open(url) {
    const link = url.trim();
    if (!HTTPS_LINK.test(link)) {
      throw new Error('Only https links are opened.');
    }
    await Linking.openURL(link);
  },
  async openMaps({lat, lon}) {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
        : `geo:${lat},${lon}?q=${lat},${lon}`,
    );
  },
};
