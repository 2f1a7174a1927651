import {newYork} from '../../src/configs/city';
import {dataPath, hasDataFolder} from '../../tools/dataFolder';
import {ensureNewYorkPack} from '../../tools/pack';
import {demoCity, demoFeedSource, ensureDemoPack, landmarks} from '../demoTown';
import {listRecordings, recordedSource, type FeedSource} from '../fakeFeed';
import type {PreviewSettings} from '../previewSettings';
import {LIVE_FEED_PATH} from './liveProxy';

export const USUAL_RECORDING = 'new-york-2027-01-02';
const NEAR_PROSPECT_PL_AND_6_AVE = {lat: 40.6796, lon: -73.9762};

/** A city with its feed. `live` is New York with the operator's own. */
export type Scene = 'demo-town' | 'new-york' | 'live';

/** Builds the scene's map pack if need be. */
export async function prepareScene(scene: Scene): Promise<PreviewSettings> {
  if (scene === 'demo-town') {
    return {
      city: demoCity,
      manifest: await ensureDemoPack(),
      feedPath: demoCity.feedUrl,
      start: landmarks.townHall,
    };
  }
  const isLive = scene === 'live';
  return {
    city: newYork,
    manifest: await ensureNewYorkPack(),
    feedPath: isLive ? LIVE_FEED_PATH : `/feeds/${USUAL_RECORDING}/gbfs.json`,
    start: isLive ? null : NEAR_PROSPECT_PL_AND_6_AVE,
  };
}

export function listFeedSources(): Map<string, () => FeedSource> {
  const sources = new Map([[demoCity.id, demoFeedSource]]);
  for (const name of hasDataFolder() ? listRecordings(dataPath('feeds')) : []) {
    sources.set(name, () => recordedSource(dataPath('feeds', name)));
  }
  return sources;
}
