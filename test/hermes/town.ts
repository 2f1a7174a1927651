import type {PackFiles} from '../../bench/support';
import {demoCity} from '../../dev/demoTown/geography';
import {pollFeed} from '../../src/core/feed';
import {readBundledPack} from '../../src/core/pack';
import {createStreets} from '../../src/core/routing';

/** The demo town as JSON, since the VM reads no files. */
export interface TownFiles {
  pack: PackFiles;
  /** The feed's texts by file name. */
  feed: Record<string, string>;
  now: number;
}

export type Town = Awaited<ReturnType<typeof openTown>>;

export async function openTown({
  pack: {manifest, files},
  feed,
  now,
}: TownFiles) {
  const pack = readBundledPack({
    manifest,
    files: Object.fromEntries(
      Object.keys(files).map(name => [name, () => files[name]]),
    ),
  });
  const snapshot = await pollFeed({
    feedUrl: 'gbfs',
    get: async name => ({text: feed[name], servedAt: now, receivedAt: now}),
    held: undefined,
    isRetry: false,
    onCounts() {},
  });
  const streets = createStreets(pack.streets);
  return {city: demoCity, pack, snapshot, board: snapshot.board, streets, now};
}
