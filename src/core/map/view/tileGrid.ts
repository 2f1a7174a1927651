import type {TileId} from '../tileFormat';
import {isCovered, middleOf, overlapOf, type Box} from './box';

export interface PlannedTile {
  id: TileId;
  /** Points a side at which the whole tile is drawn. */
  size: number;
  /** The part of the world that is drawn: the tile, a half or a quarter. */
  box: Box;
}

export function bitmapArea(tiles: readonly PlannedTile[]): number {
  return tiles.reduce(
    (sum, {id, size, box}) =>
      sum +
      (box.right - box.left) * (box.bottom - box.top) * (size * 2 ** id.z) ** 2,
    0,
  );
}

/** The camera's span at which the tile is shown exactly as drawn. */
export function spanOfTile({id, size}: PlannedTile): number {
  return 1 / (size * 2 ** id.z);
}

export function tilesOver(box: Box, z: number, size: number): PlannedTile[] {
  const side = 2 ** -z;
  const tiles = [];
  for (let y = Math.floor(box.top / side); y * side < box.bottom; y++) {
    for (let x = Math.floor(box.left / side); x * side < box.right; x++) {
      const [left, top] = [x * side, y * side];
      tiles.push({
        id: {z, x, y},
        size,
        box: {left, top, right: left + side, bottom: top + side},
      });
    }
  }
  return tiles;
}

export function widenToGrid({left, top, right, bottom}: Box, z: number): Box {
  const side = 2 ** -z;
  return {
    left: Math.floor(left / side) * side,
    top: Math.floor(top / side) * side,
    right: Math.ceil(right / side) * side,
    bottom: Math.ceil(bottom / side) * side,
  };
}

function gapBetween(a: Box, b: Box): number {
  const [from, to] = [middleOf(a), middleOf(b)];
  return Math.hypot(from.x - to.x, from.y - to.y);
}

/** Blocks of four stay together, so that the old tile under each goes early. */
export function middleFirst<Tile extends PlannedTile>(
  tiles: readonly Tile[],
  view: Box,
): Tile[] {
  return tiles
    .map(tile => ({
      tile,
      block: gapBetween(widenToGrid(tile.box, tile.id.z - 1), view),
      own: gapBetween(tile.box, view),
    }))
    .sort((a, b) => a.block - b.block || a.own - b.own)
    .map(({tile}) => tile);
}

export function isHidden(
  tile: PlannedTile,
  by: readonly PlannedTile[],
  view: Box,
): boolean {
  return isCovered(
    overlapOf(tile.box, view),
    by.map(({box}) => box),
  );
}
