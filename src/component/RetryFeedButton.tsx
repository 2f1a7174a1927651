import {useManualRefresh} from '../hooks/useManualRefresh';
import {Button} from './Button';
import {useText} from './LanguageProvider';
import {Waiting} from './Waiting';

export function RetryFeedButton() {
  const text = useText();
  const {isRefreshing, refresh} = useManualRefresh();
  return isRefreshing ? (
    <Waiting message={text.feed.loading} />
  ) : (
    <Button label={text.common.retry} onPress={refresh} />
  );
}
