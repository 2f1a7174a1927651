import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '../constant';

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
