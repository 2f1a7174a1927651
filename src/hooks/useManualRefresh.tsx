import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {usePalette} from '../component/ThemeProvider';
import {useRefreshFeed} from './feed';

/** A refresh that the rider asked for, and so is shown while it runs. */
export function useManualRefresh() {
  const refreshFeed = useRefreshFeed();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await refreshFeed();
    setIsRefreshing(false);
  }

  return {isRefreshing, refresh};
}

export function usePullToRefresh() {
  const palette = usePalette();
  const {isRefreshing, refresh} = useManualRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette.muted}
      colors={[palette.onPaper]}
    />
  );
}
