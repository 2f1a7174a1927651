import {memo} from 'react';
import Svg, {Circle} from 'react-native-svg';
import type {LatLon} from '../../../core/geo';
import {project} from '../../../core/map';
import {useText} from '../../LanguageProvider';
import {usePalette} from '../../ThemeProvider';
import type {Rig} from '../camera/rig';
import {Count} from './Count';
import {Pin} from './Pin';

interface StopPinProps extends LatLon {
  rig: Rig;
  number: number;
  /** A lone stop is a plain dot, as its number would read as a count of bikes. */
  isAlone: boolean;
}

const SIZE = 26;
const TARGET = {width: SIZE, height: SIZE, lift: 0};

export const StopPin = memo(function StopPinView({
  rig,
  lat,
  lon,
  number,
  isAlone,
}: StopPinProps) {
  const text = useText();
  const palette = usePalette();
  return (
    <Pin
      rig={rig}
      {...project({lat, lon})}
      testID={`stop-${number}`}
      accessible
      role="img"
      aria-label={text.map.stop(number)}
      level="stop"
      target={TARGET}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={SIZE / 2 - 1}
          fill={palette.text}
          stroke={palette.background}
          strokeWidth={2}
        />
      </Svg>
      {!isAlone && (
        <Count
          value={number}
          color={palette.background}
          fontSize={13}
          width={SIZE}
          height={SIZE}
        />
      )}
    </Pin>
  );
});
