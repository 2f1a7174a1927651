import {mapStyles} from './mapStyle';

function luminance(colour) {
  const [red, green, blue] = colour
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(mapStyles))(
  'every %s label meets WCAG AA on every colour of the map',
  (_, {labels, ...grounds}) => {
    const faint = Object.entries(labels).flatMap(([kind, ink]) =>
      Object.keys(grounds)
        .filter(layer => contrast(ink, grounds[layer]) < 4.5)
        .map(layer => `${kind} on ${layer}`),
    );
    expect(faint).toEqual([]);
  },
);
