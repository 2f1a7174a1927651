import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {WorldPoint} from '../../../core/map';
import {useText} from '../../LanguageProvider';
import {usePalette} from '../../ThemeProvider';
import type {Rig} from '../camera/rig';
import {asButton} from '../../asButton';
import {Count} from './Count';
import {Pin} from './Pin';

interface ClusterPinProps extends WorldPoint {
  rig: Rig;
  stations: number;
  free: number;
  dimmed: boolean;
  onOpen: (cluster: WorldPoint) => void;
}

const WIDTH = 32;
const HEIGHT = 28;
const HEXAGON = 'M8.5 1.5h15L30.5 14l-7 12.5h-15L1.5 14z';

/** A hexagon, so that its count of stations is not read as one of e-bikes. */
export const ClusterPin = memo(function ClusterPinView({
  stations,
  free,
  onOpen,
  ...pin
}: ClusterPinProps) {
  const text = useText();
  const palette = usePalette();
  const hasFree = free > 0;
  return (
    <Pin
      {...pin}
      {...asButton(text.map.cluster(stations, free), () => onOpen(pin))}
      testID={hasFree ? 'cluster-free' : 'cluster-paid'}
      level="cluster">
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={HEXAGON}
          fill={hasFree ? palette.paidFill : palette.card}
          stroke={hasFree ? palette.freeInk : palette.handle}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Count
        value={stations}
        color={hasFree ? palette.text : palette.muted}
        fontSize={stations < 100 ? 12 : 11}
        width={WIDTH}
        height={HEIGHT}
      />
    </Pin>
  );
});
