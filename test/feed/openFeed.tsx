import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  FeedProvider,
  useBoard,
  useClearFeedCache,
  useFeedHealth,
  useRefreshFeed,
} from '../../src/hooks/feed';
import {ServicesContext} from '../../src/hooks/useServices';
import {FEED_URL, serveFeed} from './feedHost';
import {NOW_S} from './gbfs';

/** In steps, so that React renders between timers as it does on a phone. */
export async function pass(seconds) {
  for (let left = seconds; left > 0; left -= 5) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 5) * 1000));
  }
  for (let turn = 0; turn < 3; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

const useFeed = () => ({
  board: useBoard(),
  health: useFeedHealth(),
  refresh: useRefreshFeed(),
  clearCache: useClearFeedCache(),
});

/** A feed host, and a phone on a fake clock that runs the real FeedProvider. */
export function setUpFeed() {
  jest.useFakeTimers({now: NOW_S * 1000});
  const appListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appListeners.add(listener);
    return {remove: () => appListeners.delete(listener)};
  };
  const stored = new Map();
  let isConnected = true;
  let onConnection;
  let view;

  const phone = {
    stored,
    onError: jest.fn(),
    /** What the hooks gave at each render. */
    renders: [],
    services: {
      feedUrl: FEED_URL,
      storage: {
        getItem: async key => stored.get(key) ?? null,
        setItem: async (key, value) => stored.set(key, value),
        removeItem: async key => stored.delete(key),
      },
      network: {
        watch(listener) {
          onConnection = listener;
          listener(isConnected);
          return () => (onConnection = undefined);
        },
      },
    },
    get feed() {
      return view.result.current;
    },
    get freeIds() {
      return phone.feed.board?.free.map(({id}) => id);
    },
    /** Starts the app, closing it first if it runs. */
    async open() {
      view?.unmount();
      view = renderHook(
        () => {
          const feed = useFeed();
          phone.renders.push(feed);
          return feed;
        },
        {
          wrapper: ({children}) => (
            <ServicesContext value={phone.services}>
              <FeedProvider onError={phone.onError}>{children}</FeedProvider>
            </ServicesContext>
          ),
        },
      );
      await pass(0);
    },
    close: () => view.unmount(),
    rerender: () => view.rerender(),
    async setAppState(state) {
      AppState.currentState = state;
      await act(async () => appListeners.forEach(listener => listener(state)));
      await pass(0);
    },
    async setConnected(value) {
      isConnected = value;
      await act(async () => onConnection?.(value));
      await pass(0);
    },
    /** Returns a holder whose `result` is set once the refresh ends. */
    async refresh() {
      const outcome = {};
      await act(async () => {
        phone.feed.refresh().then(result => (outcome.result = result));
      });
      await pass(0);
      return outcome;
    },
  };
  return {host: serveFeed(), phone};
}
