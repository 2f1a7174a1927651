import type {RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import {size, space} from '../constant';
import {GlyphButton} from './GlyphButton';
import {useText} from './LanguageProvider';
import {layout} from './layout';
import type {MapHandle} from './map';

interface MapButtonsProps {
  map: RefObject<MapHandle | null>;
  insets: {top: number; bottom: number};
  mapHeight: number;
  onRecentre: () => void;
}

const COLUMN_HEIGHT = 3 * (size.touch + space.sm) + space.md;

export function MapButtons({
  map,
  insets,
  mapHeight,
  onRecentre,
}: MapButtonsProps) {
  const text = useText().home;
  const clearHeight = mapHeight - insets.top - insets.bottom;
  const buttons = [
    {glyph: 'plus', label: text.zoomIn, onPress: () => map.current?.zoomBy(1)},
    {
      glyph: 'minus',
      label: text.zoomOut,
      onPress: () => map.current?.zoomBy(-1),
    },
    {glyph: 'locate', label: text.recentre, onPress: onRecentre},
  ] as const;

  return (
    <View
      style={[
        styles.buttons,
        clearHeight < COLUMN_HEIGHT && styles.inRow,
        {bottom: insets.bottom + space.md},
      ]}>
      {buttons.map(button => (
        <GlyphButton
          key={button.glyph}
          fill="card"
          style={layout.floating}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  // Raised, as a row would otherwise cover the map's credit.
  inRow: {flexDirection: 'row', marginBottom: space.lg},
});
