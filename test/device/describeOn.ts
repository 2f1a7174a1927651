import {Platform} from 'react-native';

/** Device tests run once as each platform. These belong to one of the runs. */
export function describeOn(platform: 'ios' | 'android', tests: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, tests);
  }
}
