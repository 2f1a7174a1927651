import type {TileIndex} from '../map';
import type {StreetIndex} from '../routing';

/** One half of a pack: an index, and the small JSON files that it names. */
export interface PackPart<Index> {
  index: Index;
  /** On a phone this resolves at once, so awaiting it frees no frame. */
  read(name: string): Promise<unknown>;
}

export interface MapPack {
  cityId: string;
  tiles: PackPart<TileIndex>;
  streets: PackPart<StreetIndex>;
}
