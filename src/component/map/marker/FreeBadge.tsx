import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {badgeShape} from '../../../core/map/view';
import {usePalette} from '../../ThemeProvider';
import {Count} from './Count';

interface FreeBadgeProps {
  count: number;
  scale?: number;
  highlighted?: boolean;
}

const BOLT = 'M18.6 6.5l-8 9.4h4.7l-1.5 6.6 8-9.6h-4.7z';
const COUNT_LEFT = 21;
const COUNT_RIGHT = 5;

function outline(width: number): string {
  const cap = 'a13.5 13.5 0 0 1 0';
  return `M14.5 1H${width - 14.5}${cap} 27H${width / 2 + 5.5}l-5.5 6-5.5-6H14.5${cap}-27z`;
}

export function FreeBadge({count, scale = 1, highlighted}: FreeBadgeProps) {
  const palette = usePalette();
  const shape = badgeShape(count);
  const width = Math.round(shape.width * scale);
  const height = Math.round(shape.height * scale);
  return (
    <View style={{width, height}}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${shape.width} ${shape.height}`}>
        <Path
          d={outline(shape.width)}
          fill={palette.free}
          stroke={highlighted ? palette.text : palette.background}
          strokeWidth={highlighted ? 2 : 1.5}
          strokeLinejoin="round"
        />
        <Path d={BOLT} fill={palette.onFree} />
      </Svg>
      <Count
        value={count}
        color={palette.onFree}
        fontSize={15 * scale}
        left={COUNT_LEFT * scale}
        width={width - (COUNT_LEFT + COUNT_RIGHT) * scale}
        height={Math.round((shape.pillHeight + 1) * scale)}
      />
    </View>
  );
}
