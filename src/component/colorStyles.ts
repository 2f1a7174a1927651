import {StyleSheet, type TextStyle} from 'react-native';

/** One style object a colour, so that a redraw finds it unchanged at a glance. */
function sharedStyles<Property extends keyof TextStyle>(property: Property) {
  const known: Record<string, Pick<TextStyle, Property>> = {};
  return (color: string) =>
    (known[color] ??= StyleSheet.create<{style: TextStyle}>({
      style: {[property]: color},
    }).style);
}

export const inkStyle = sharedStyles('color');
export const fillStyle = sharedStyles('backgroundColor');
