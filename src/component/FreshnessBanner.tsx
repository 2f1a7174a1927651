import {useFeedHealth} from '../hooks/feed';
import {Banner} from './Banner';
import {useText} from './LanguageProvider';

export function FreshnessBanner() {
  const {feed} = useText();
  const {asOf, stale, offline} = useFeedHealth();
  return (
    asOf !== null &&
    (stale || offline) && (
      <Banner
        glyph={offline ? 'offline' : 'clock'}
        message={stale ? feed.stale : feed.offline}
        fill="staleBanner"
        tone="onStaleBanner"
      />
    )
  );
}
