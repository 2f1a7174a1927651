import type {GlyphName} from '../../component/Glyph';
import type {Maneuver} from '../../core/routing';

export const maneuverGlyphs: Record<Maneuver, GlyphName> = {
  depart: 'straight',
  straight: 'straight',
  slightLeft: 'slightLeft',
  left: 'left',
  sharpLeft: 'left',
  slightRight: 'slightRight',
  right: 'right',
  sharpRight: 'right',
  uTurn: 'uTurn',
};
