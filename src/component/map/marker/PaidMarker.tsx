import Svg, {Circle} from 'react-native-svg';
import {FEATURED_SCALE} from '../../../core/map/view';
import {usePalette} from '../../ThemeProvider';
import {Count} from './Count';

interface PaidMarkerProps {
  /** Without one it is a small ring. */
  count: number | null;
  highlighted?: boolean;
}

/** It has no view of its own, so it must be its parent's only child. */
export function PaidMarker({count, highlighted}: PaidMarkerProps) {
  const palette = usePalette();
  const scale = highlighted ? FEATURED_SCALE : 1;
  const radius = Math.ceil((count === null ? 6 : 13) * scale);
  const size = radius * 2;
  const strokeWidth = highlighted ? 2.5 : 1.5;
  return (
    <>
      <Svg width={size} height={size}>
        <Circle
          cx={radius}
          cy={radius}
          r={radius - strokeWidth / 2}
          fill={palette.paidFill}
          stroke={highlighted ? palette.text : palette.paidOutline}
          strokeWidth={strokeWidth}
        />
      </Svg>
      {count !== null && (
        <Count
          value={count}
          color={palette.text}
          fontSize={(count < 100 ? 12 : 10) * scale}
          width={size}
          height={size}
        />
      )}
    </>
  );
}
