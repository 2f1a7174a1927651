import type {PackPart} from '../pack';
import {createRecentCache} from '../recentCache';
import {
  isInRange,
  tileAddress,
  type StoredTile,
  type TileId,
  type TileIndex,
} from './tileFormat';
import {cutPicture, storedTileOf, type TilePicture} from './tilePicture';

export interface TileReader {
  /** Outside the pack the picture is empty. A damaged tile rejects. */
  read(id: TileId): Promise<TilePicture>;
}

// A phone shows up to 15 tiles, from up to 6 files.
const FILES_KEPT = 24;
const PICTURES_KEPT = 96;
const EMPTY_TILE: StoredTile = {paths: {}, captions: [], labels: {}};

export function createTileReader(part: PackPart<TileIndex>): TileReader {
  const files = createRecentCache<string, unknown>(FILES_KEPT);
  const pictures = createRecentCache<string, TilePicture>(PICTURES_KEPT);

  async function load(id: TileId): Promise<TilePicture> {
    const stored = storedTileOf(id);
    const range = part.index.ranges[stored.z];
    if (!range || !isInRange(stored.x, stored.y, range)) {
      return cutPicture(id, EMPTY_TILE);
    }
    const {file, slot} = tileAddress(stored);
    const block = await files.get(file, () => part.read(file));
    try {
      return cutPicture(id, (block as StoredTile[])[slot]);
    } catch (cause) {
      files.forget(file);
      throw new Error(`The map file ${file} is damaged. ${cause}`);
    }
  }

  return {read: id => pictures.get(`${id.z}/${id.x}/${id.y}`, () => load(id))};
}
