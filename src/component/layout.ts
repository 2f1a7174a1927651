import {StyleSheet} from 'react-native';
import {space} from '../constant';

export const layout = StyleSheet.create({
  fill: {flex: 1},

  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  /** A row whose last part drops to a line of its own when text is large. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  stack: {gap: space.md},
  centredText: {textAlign: 'center'},
  /** Lifts a control off the map, which matters most in the light theme. */
  floating: {boxShadow: '0 1px 6px rgba(8, 16, 65, 0.25)'},
});
