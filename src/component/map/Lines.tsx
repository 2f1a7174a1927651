import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {project, type WorldPoint} from '../../core/map';
import {
  boxInView,
  cutLine,
  OFFSCREEN_MARGIN,
  overlaps,
  toScreen,
  type LinePiece,
  type Stage,
} from '../../core/map/view';
import {inBrowser} from '../inBrowser';
import {usePalette} from '../ThemeProvider';
import {Sheet} from './Ground';
import type {MapLine} from './mapProps';
import {useStaged} from './useStaged';

interface LinesProps {
  lines: readonly MapLine[];
  stage: Stage;
  origin: WorldPoint;
}

interface PieceProps {
  kind: MapLine['kind'];
  piece: LinePiece;
  span: number;
  origin: WorldPoint;
}

const DOT_SPACING = 10;
const PIECE_POINTS = 10 * DOT_SPACING;
const LINE_WIDTH = {walk: 5.5, ride: 4.5};
const CASING = 1.5;
const PADDING = 5;
// A dash of no length is not drawn on every platform.
const DOTS = [0.01, DOT_SPACING - 0.01];

export const Lines = memo(function LinesView({
  lines,
  stage,
  origin,
}: LinesProps) {
  const scene = useStaged(stage, state => state.overlay);
  const span = scene?.camera.span;
  const pieces = useMemo(
    () =>
      span
        ? lines.flatMap(({kind, points}) =>
            cutLine(points.map(project), PIECE_POINTS * span).map(piece => ({
              kind,
              piece,
            })),
          )
        : [],
    [lines, span],
  );
  if (!span) {
    return null;
  }
  const view = boxInView(scene.camera, scene.viewport, OFFSCREEN_MARGIN);
  return (
    <Sheet key={span} span={span}>
      {pieces.map(
        ({kind, piece}, i) =>
          overlaps(piece.box, view) && (
            <Piece
              key={i}
              kind={kind}
              piece={piece}
              span={span}
              origin={origin}
            />
          ),
      )}
    </Sheet>
  );
});

const Piece = memo(function PieceView({
  kind,
  piece: {points, box},
  span,
  origin,
}: PieceProps) {
  const palette = usePalette();
  const left = Math.floor((box.left - origin.x) / span) - PADDING;
  const top = Math.floor((box.top - origin.y) / span) - PADDING;
  const width = Math.ceil((box.right - origin.x) / span) + PADDING - left;
  const height = Math.ceil((box.bottom - origin.y) / span) + PADDING - top;
  const corner = {x: origin.x + left * span, y: origin.y + top * span, span};
  const d = `M${points
    .map(point => toScreen(corner, point))
    .map(({x, y}) => `${x.toFixed(2)} ${y.toFixed(2)}`)
    .join('L')}`;
  const isWalk = kind === 'walk';
  return (
    <View testID={`line-${kind}`} style={[styles.piece, {left, top}]}>
      <Svg width={width} height={height}>
        <G
          fill="none"
          strokeLinejoin="round"
          strokeDasharray={isWalk ? DOTS : undefined}>
          {/* A round end on a solid casing would cut into the piece before. */}
          <Path
            d={d}
            stroke={palette.onAccent}
            strokeWidth={LINE_WIDTH[kind] + 2 * CASING}
            strokeLinecap={isWalk ? 'round' : 'butt'}
          />
          <Path
            d={d}
            stroke={palette.accent}
            strokeWidth={LINE_WIDTH[kind]}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  piece: {position: 'absolute', ...inBrowser({backfaceVisibility: 'hidden'})},
});
