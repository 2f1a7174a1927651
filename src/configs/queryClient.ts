import {notifyManager, QueryClient} from '@tanstack/react-query';

// By default screens hear of new data a timer later, so that whoever awaited a
// refresh would first draw the old counts as if they were fresh.
notifyManager.setScheduler(notify => notify());

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The library's own focus and online signals are a browser's. Queries
        // follow AppState and the network service through `enabled` instead.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        refetchIntervalInBackground: true,
        // A retry is the next poll, sooner, so each failure is seen at once.
        retry: false,
        gcTime: Infinity,
        // Comparing thousands of stations deeply costs more than it saves.
        structuralSharing: false,
      },
    },
  });
}
