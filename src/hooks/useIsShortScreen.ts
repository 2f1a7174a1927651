import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useFontScale} from './useFontScale';

const ROOMY_HEIGHT = 700;

/** A small phone, or a large one whose text is set large. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height / useFontScale() < ROOMY_HEIGHT;
}
