import {render} from '@testing-library/react-native';
import {processColor} from 'react-native';
import {mapStyles} from '../../../constant/mapStyle';
import {ThemeProvider} from '../../ThemeProvider';
import {MapTile} from '.';

/** Gives the props that reach each native view. */
function draw({z = 16, size = 256, theme = 'navy', crop = undefined}) {
  const picture = {
    z,
    view: {x: 1024, y: 0, side: 1024},
    paths: [{layer: 'street', d: 'M0 0l2048 512'}],
    labelGroups: [
      {
        kind: 'street',
        minSize: 181,
        labels: [{text: 'Elm St', x: 1536, y: 256, angle: 0}],
      },
      {
        kind: 'street',
        minSize: 290,
        labels: [{text: 'Oak St', x: 1536, y: 330, angle: 0}],
      },
    ],
  };
  const {root} = render(
    <ThemeProvider name={theme}>
      <MapTile picture={picture} size={size} crop={crop} />
    </ThemeProvider>,
  );
  const [, shapes, labels] = root.findAllByType('RNSVGGroup');
  const street = root.findByType('RNSVGPath').props;
  return {
    svg: root.props,
    street,
    streetWidth: street.strokeWidth * shapes.props.matrix[0],
    font: labels.props.font,
    labelAt: root.findAllByType('RNSVGText')[0].props.matrix.slice(4),
    texts: root.findAllByType('RNSVGTSpan').map(({props}) => props.content),
  };
}

test('a label moves with the map and keeps its size', () => {
  const [small, large] = [draw({size: 200}), draw({size: 360})];
  expect([small.labelAt, large.labelAt]).toEqual([
    [100, 50],
    [180, 90],
  ]);
  expect(small.font).toMatchObject({
    fontFamily: 'Poppins-Regular',
    textAnchor: 'middle',
  });
  expect(large.font).toEqual(small.font);
});

test('a label waits for a tile large enough to have room for it', () => {
  expect(draw({size: 289}).texts).toEqual(['Elm St']);
  expect(draw({size: 290}).texts).toEqual(['Elm St', 'Oak St']);
});

test('streets widen with the zoom, with no jump where the tiles change', () => {
  const before = draw({z: 16, size: 362}).streetWidth;
  expect(before).toBeGreaterThan(draw({z: 16, size: 256}).streetWidth);
  expect(draw({z: 17, size: 181}).streetWidth).toBeCloseTo(before);
});

test('takes its colours from the theme', () => {
  expect(draw({theme: 'light'}).street.stroke.payload).toBe(
    processColor(mapStyles.light.street),
  );
});

test('a cropped tile is only as large as its crop', () => {
  const {svg} = draw({crop: {x: 56, y: 0, width: 200, height: 90}});
  expect(svg).toMatchObject({
    bbWidth: 200,
    bbHeight: 90,
    minX: 56,
    vbWidth: 200,
  });
});
