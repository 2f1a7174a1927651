import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {City} from '../core/city';
import {readBundledPack, type BundledPack} from '../core/pack';
import {createOsrmRouter, createStreets} from '../core/routing';
import {display} from './display';
import {haptics} from './haptics';
import {links} from './links';
import {locale} from './locale';
import {createLocation} from './location';
import {createNetwork} from './network';
import type {Services} from './services';

export function createPhoneServices(
  city: City,
  bundledPack: BundledPack,
): Services {
  const pack = readBundledPack(bundledPack);
  if (pack.cityId !== city.id) {
    throw new Error(
      `The map pack is of ${pack.cityId}, not ${city.id}. Run \`npm run map:build\`.`,
    );
  }
  const streets = createStreets(pack.streets);
  return {
    city,
    feedUrl: city.feedUrl,
    pack,
    streets,
    router: city.routerUrls ? createOsrmRouter(city.routerUrls) : streets,
    location: createLocation(),
    network: createNetwork(),
    storage: createAsyncStorage('dockluck'),
    haptics,
    links,
    display,
    locale,
  };
}
