import {memo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WorldPoint} from '../../core/map';
import {
  spanOfTile,
  tileName,
  type StagedTile,
  type TileStage,
} from '../../core/map/view';
import {Sheet} from './Ground';
import {inBrowser} from './pixels';
import {MapTile} from './tile';

interface TilesProps {
  stage: TileStage;
  origin: WorldPoint;
}

interface PlacedTileProps {
  tile: StagedTile;
  origin: WorldPoint;
}

export const Tiles = memo(function TilesView({stage, origin}: TilesProps) {
  const tiles = useSyncExternalStore(
    stage.subscribe,
    () => stage.state().tiles,
  );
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
  const x = points(box.left - corner.x);
  const y = points(box.top - corner.y);
  const width = points(box.right - corner.x) - x;
  const height = points(box.bottom - corner.y) - y;
  // Placed by layout, which rounds neighbours' shared edge to the same pixel.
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
    ...inBrowser({willChange: 'transform', contain: 'strict'}),
  },
});
