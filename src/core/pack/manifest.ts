import type {Bounds} from '../geo';
import {TILE_FORMAT_VERSION, type TileIndex} from '../map';
import {STREET_FORMAT_VERSION, type StreetIndex} from '../routing';

export interface PartManifest<Index> {
  formatVersion: number;
  /** What the part was built from. */
  source: string;
  /** Where its files are, inside the city's folder. */
  folder: string;
  index: Index;
}

export interface PackManifest {
  cityId: string;
  bounds: Bounds;
  tiles: PartManifest<TileIndex>;
  streets: PartManifest<StreetIndex>;
}

export function hasCurrentFormat({tiles, streets}: PackManifest): boolean {
  return (
    tiles?.formatVersion === TILE_FORMAT_VERSION &&
    streets?.formatVersion === STREET_FORMAT_VERSION
  );
}
