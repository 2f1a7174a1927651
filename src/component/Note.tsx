import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Palette} from '../constant';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {layout} from './layout';

interface NoteProps {
  glyph: GlyphName;
  tone?: keyof Palette;
  children: ReactNode;
}

export function Note({glyph, tone = 'accentInk', children}: NoteProps) {
  return (
    <View style={layout.row}>
      <Glyph name={glyph} tone={tone} />
      <AppText style={layout.fill}>{children}</AppText>
    </View>
  );
}
