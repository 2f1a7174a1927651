import {memo} from 'react';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';
import {fonts} from '../../../constant';
import {mapLineWidths, mapStyles} from '../../../constant/mapStyle';
import {LABEL_TYPE, TILE_SIZE, type TilePicture} from '../../../core/map';
import {useThemeName} from '../../ThemeProvider';
import {widthAtZoom} from './widthAtZoom';

interface MapTileProps {
  picture: TilePicture;
  /** Points a side: TILE_SIZE at the picture's own zoom, and up to twice that. */
  size: number;
}

/** Half of Poppins' capital height, in ems: it centres a line on its point. */
const BASELINE_DROP = 0.35;

export const MapTile = memo(function MapTileView({picture, size}: MapTileProps) {
  const style = mapStyles[useThemeName()];
  const {view} = picture;
  const scale = size / view.side;
  const zoom = picture.z + Math.log2(size / TILE_SIZE);
  const left = -view.x * scale;
  const top = -view.y * scale;

  // Only the paths are scaled. Phones lay text out at its nominal size, so a
  // tiny font under a scaled viewBox would come out badly spaced.
  return (
    <Svg width={size} height={size}>
      <Rect width={size} height={size} fill={style.land} />
      <G
        transform={`matrix(${scale} 0 0 ${scale} ${left} ${top})`}
        strokeLinecap="round"
        strokeLinejoin="round">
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
      {picture.labelGroups.map(({kind, labels}) => {
        const {weight, fontSize, letterSpacing} = LABEL_TYPE[kind];
        return (
          <G
            key={kind}
            fill={style.labels[kind]}
            fontFamily={fonts[weight]}
            fontSize={fontSize}
            letterSpacing={letterSpacing}
            textAnchor="middle">
            {labels.map(({text, x, y, angle}, i) => (
              <Text
                key={i}
                y={fontSize * BASELINE_DROP}
                transform={`translate(${left + x * scale} ${top + y * scale}) rotate(${angle})`}>
                {text}
              </Text>
            ))}
          </G>
        );
      })}
    </Svg>
  );
});
