import {G, Text} from 'react-native-svg';
import {fonts} from '../../../constant';
import {
  LABEL_LINE_HEIGHT,
  LABEL_TYPE,
  type LabelKind,
  type TileLabel,
} from '../../../core/map';

interface TileLabelsProps {
  kind: LabelKind;
  labels: TileLabel[];
  color: string;
  /** The picture's corner in tile units, and points to a unit. */
  corner: {x: number; y: number};
  scale: number;
}

/** Half of Poppins' capital height, in ems. Platforms differ on "middle". */
const BASELINE_DROP = 0.35;

/**
 * Text is set in points, outside the scaled group: phones lay it out at its
 * nominal size, so a tiny font scaled up would be badly spaced.
 */
export function TileLabels({
  kind,
  labels,
  color,
  corner,
  scale,
}: TileLabelsProps) {
  const {fontSize, letterSpacing} = LABEL_TYPE[kind];
  return (
    <G
      fill={color}
      fontFamily={fonts.regular}
      fontSize={fontSize}
      letterSpacing={letterSpacing}
      textAnchor="middle">
      {labels.flatMap(({text, x, y, angle}, i) => {
        const cos = Math.cos((angle * Math.PI) / 180);
        const sin = Math.sin((angle * Math.PI) / 180);
        const left = (x - corner.x) * scale;
        const top = (y - corner.y) * scale;
        const lines = text.split('\n');
        const firstDrop =
          BASELINE_DROP - ((lines.length - 1) * LABEL_LINE_HEIGHT) / 2;
        return lines.map((line, row) => (
          <Text
            key={`${i}.${row}`}
            y={fontSize * (firstDrop + row * LABEL_LINE_HEIGHT)}
            transform={[cos, sin, -sin, cos, left, top]}>
            {line}
          </Text>
        ));
      })}
    </G>
  );
}
