import {test, type Page, type Request} from '@playwright/test';
import {
  createFakeFeed,
  recordedSource,
  stationListSource,
  type FakeStation,
  type FeedSource,
} from '../../../dev/fakeFeed';
import {dataPath, hasDataFolder} from '../../../tools/dataFolder';

export function skipWithoutData() {
  test.skip(!hasDataFolder(), `Needs the data folder, ${dataPath()}`);
}

/**
 * A feed for one test. It answers inside the test's own process and reads the
 * time off the page, so it stays fresh however the page's clock is moved.
 */
export async function createTestFeed(page: Page) {
  let source: FeedSource | undefined;
  let stations: readonly FakeStation[] = [];
  const requests: Request[] = [];
  const answering = new Set<Request>();
  const feed = createFakeFeed({
    get fileNames() {
      return source!.fileNames;
    },
    read: (fileName, nowS) => source!.read(fileName, nowS),
    step: () => source!.step?.(),
  });

  await page.route('**/feeds/*/*.json', async (route, request) => {
    requests.push(request);
    if (!source) {
      return route.fallback();
    }
    answering.add(request);
    const phone = await page
      .evaluate(() => ({now: Date.now(), ...window.phone.getState()}))
      .catch(() => null); // The page is closing or reloading.
    if (!phone || phone.isOffline) {
      await route.abort('internetdisconnected');
    } else {
      const answer = feed.answer(new URL(request.url()), phone.now);
      await (answer && route.fulfill(answer));
    }
    answering.delete(request);
  });

  return {
    /** Replaces all the stations. The app learns of it at its next fetch. */
    setStations(next: readonly FakeStation[]) {
      stations = next;
      source = stationListSource(() => stations);
    },
    /** Changes a station that was given to `setStations`. */
    update(id: string, change: Partial<FakeStation>) {
      if (!stations.some(station => station.id === id)) {
        throw new Error(`setStations was given no station "${id}".`);
      }
      stations = stations.map(each =>
        each.id === id ? {...each, ...change} : each,
      );
    },
    /** Serves a recorded folder. The test is skipped without the data folder. */
    replay(name: string) {
      skipWithoutData();
      source = recordedSource(dataPath('feeds', name));
    },
    setDefault(open: () => FeedSource) {
      source ??= open();
    },
    setCounts: feed.setCounts,
    setFault: feed.setFault,
    /** The requests so far, or those for one file such as `station_status`. */
    requests: (fileName = '') =>
      requests.filter(request => request.url().endsWith(`${fileName}.json`)),
    isAnswering: () => answering.size > 0,
  };
}

export type TestFeed = Awaited<ReturnType<typeof createTestFeed>>;
