import {useAppSelector} from '../redux';
import {Banner} from './Banner';
import {useText} from './LanguageProvider';

/** Shown where the rider changes things, while nothing is being stored. */
export function UnkeptBanner() {
  const text = useText();
  const isSkipped = useAppSelector(({storage}) => storage === 'skipped');
  return isSkipped && <Banner glyph="alert" message={text.storage.skipped} />;
}
