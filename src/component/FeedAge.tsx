import {useFeedHealth} from '../hooks/feed';
import {useNow} from '../hooks/useNow';
import {formatAge} from '../localization';
import {AppText} from './AppText';
import {useText} from './LanguageProvider';

const TICK_MS = 1000;

export function FeedAge() {
  const text = useText();
  const {asOf} = useFeedHealth();
  const now = useNow(TICK_MS);
  return (
    asOf !== null && (
      <AppText variant="caption" tone="muted">
        {text.feed.updated(formatAge(now - asOf))}
      </AppText>
    )
  );
}
