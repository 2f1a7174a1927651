import {memo} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {mapLineWidths, mapStyles} from '../../../constant/mapStyle';
import {DETAIL_ZOOM, TILE_SIZE, type TilePicture} from '../../../core/map';
import {useThemeName} from '../../ThemeProvider';
import {TileLabels} from './TileLabels';
import {widthAtZoom} from './widthAtZoom';

interface MapTileProps {
  picture: TilePicture;
  /** Points a side: TILE_SIZE at its own zoom, and SMALLEST_TILE_SIZE at least. */
  size: number;
  /** The only part to draw, in points from the tile's corner. */
  crop?: {x: number; y: number; width: number; height: number};
}

export const MapTile = memo(function MapTileView({
  picture,
  size,
  crop = {x: 0, y: 0, width: size, height: size},
}: MapTileProps) {
  const style = mapStyles[useThemeName()];
  const {view} = picture;
  const scale = size / view.side;
  const zoom = picture.z + Math.log2(size / TILE_SIZE);
  // Thin lines look the same without rounding, and are quicker to paint.
  const isRounded = picture.z >= DETAIL_ZOOM;

  return (
    <Svg
      width={crop.width}
      height={crop.height}
      viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`}
      preserveAspectRatio="none">
      <Rect width={size} height={size} fill={style.land} />
      <G
        transform={[scale, 0, 0, scale, -view.x * scale, -view.y * scale]}
        strokeLinecap={isRounded ? 'round' : 'butt'}
        strokeLinejoin={isRounded ? 'round' : 'bevel'}>
        {picture.paths.map(({layer, d}) => {
          const widths = mapLineWidths[layer];
          return widths ? (
            <Path
              key={layer}
              d={d}
              fill="none"
              stroke={style[layer]}
              strokeWidth={widthAtZoom(widths, zoom) / scale}
            />
          ) : (
            <Path key={layer} d={d} fill={style[layer]} />
          );
        })}
      </G>
      {picture.labelGroups
        .filter(({minSize}) => size >= minSize)
        .map(({kind, minSize, labels}) => (
          <TileLabels
            key={`${kind} ${minSize}`}
            kind={kind}
            labels={labels}
            color={style.labels[kind]}
            corner={view}
            scale={scale}
          />
        ))}
    </Svg>
  );
});
