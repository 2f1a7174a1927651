import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WorldPoint} from '../../core/map';
import {
  spanOfTile,
  tileName,
  type StagedTile,
  type Stage,
} from '../../core/map/view';
import {inBrowser} from '../inBrowser';
import {Sheet} from './Ground';
import {MapTile} from './tile';
import {useStaged} from './useStaged';

interface TilesProps {
  stage: Stage;
  origin: WorldPoint;
}

interface PlacedTileProps {
  tile: StagedTile;
  origin: WorldPoint;
}

/** Points of overlap, or land would show where an edge falls between pixels. */
const BLEED = 1;

export const Tiles = memo(function TilesView({stage, origin}: TilesProps) {
  const tiles = useStaged(stage, state => state.tiles);
  return [...new Set(tiles.map(spanOfTile))].map(span => (
    <Sheet key={span} span={span}>
      {tiles
        .filter(tile => spanOfTile(tile) === span)
        .map(tile => (
          <PlacedTile key={tile.key} tile={tile} origin={origin} />
        ))}
    </Sheet>
  ));
});

const PlacedTile = memo(function PlacedTileView({
  tile,
  origin,
}: PlacedTileProps) {
  const {id, box, size, picture} = tile;
  const points = (length: number) => Math.round(length / spanOfTile(tile));
  const corner = {x: id.x / 2 ** id.z, y: id.y / 2 ** id.z};
  const x = points(box.left - corner.x) - BLEED;
  const y = points(box.top - corner.y) - BLEED;
  const width = points(box.right - corner.x) + BLEED - x;
  const height = points(box.bottom - corner.y) + BLEED - y;
  const left = points(corner.x - origin.x) + x;
  const top = points(corner.y - origin.y) + y;
  return (
    <View
      testID={`tile-${tileName(id)}`}
      style={[styles.tile, {left, top, width, height}]}>
      <MapTile picture={picture} size={size} crop={{x, y, width, height}} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    ...inBrowser({backfaceVisibility: 'hidden', contain: 'strict'}),
  },
});
