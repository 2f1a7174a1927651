import fc from 'fast-check';
import {project} from '../mercator';
import {SMALLEST_TILE_SIZE} from '../tileFormat';
import {
  boxOfBounds,
  cameraAt,
  centreMove,
  dragBy,
  frameMove,
  keepOverCity,
  revealMove,
  sharpSpan,
  spanAt,
  tileScaleAt,
  toScreen,
  zoomAt,
  zoomMove,
} from '.';

const viewport = {width: 390, height: 844, top: 110, bottom: 260};
const city = {
  bounds: {west: -74.12, south: 40.59, east: -73.8, north: 40.93},
  centre: {lat: 40.7359, lon: -73.9911},
};
const start = cameraAt(city.centre, 15, viewport);
const park = {lat: 40.672, lon: -73.97};
const london = {lat: 51.5, lon: -0.12};
const spotOf = (camera, point) => toScreen(camera, project(point));
const near = (x, y) => ({x: expect.closeTo(x), y: expect.closeTo(y)});

describe('framing', () => {
  it('leaves room for a badge between each point and the insets', () => {
    const camera = frameMove([city.centre, park], city)(start, viewport);
    expect(spotOf(camera, city.centre).y).toBeCloseTo(110 + 56, -0.5);
    expect(spotOf(camera, park).y).toBeCloseTo(844 - 260 - 36, -0.5);
  });

  it('shows one point at zoom 15.5 in the middle of the clear part', () => {
    const camera = frameMove([park], city)(start, viewport);
    expect(zoomAt(camera.span)).toBeCloseTo(15.5);
    expect(spotOf(camera, park)).toEqual(near(195, 347));
  });

  it('goes no closer than it is told', () => {
    const camera = frameMove([park, park], city, 16.5)(start, viewport);
    expect(zoomAt(camera.span)).toBeCloseTo(16.5);
  });

  it('leaves out points outside the city', () => {
    const frame = points => frameMove(points, city)(start, viewport);
    expect(frame([london, park])).toEqual(frame([park]));
    expect(frame([london])).toEqual(frame([city.centre]));
  });
});

it('reveals a covered point by the shortest pan, and a clear one by none', () => {
  expect(revealMove(city.centre)(start, viewport)).toBe(start);
  const below = {lat: 40.72, lon: city.centre.lon};
  const camera = revealMove(below)(start, viewport);
  expect(spotOf(camera, below)).toEqual(near(195, 844 - 260 - 36));
});

it('centres without zooming out', () => {
  expect(zoomAt(centreMove(park, 14)(start, viewport).span)).toBe(15);
  expect(zoomAt(centreMove(park, 16)(start, viewport).span)).toBe(16);
});

it('zooms about a point, from 11 to 18', () => {
  const {x, y} = spotOf(start, park);
  expect(spotOf(zoomMove(9, park)(start, viewport), park)).toEqual(near(x, y));
  expect(zoomAt(zoomMove(9)(start, viewport).span)).toBe(18);
  expect(zoomAt(zoomMove(-9)(start, viewport).span)).toBe(11);
});

it('rests within a hair of any zoom, on tiles of whole points', () => {
  fc.assert(
    fc.property(fc.integer({min: 11_000, max: 18_000}), thousandths => {
      const span = sharpSpan(spanAt(thousandths / 1000));
      const {z, size} = tileScaleAt(span);
      expect(zoomAt(span)).toBeCloseTo(thousandths / 1000);
      expect(1 / (size * 2 ** z)).toBe(span);
      expect(size).toBeGreaterThanOrEqual(SMALLEST_TILE_SIZE);
      expect(size).toBeLessThanOrEqual(362);
    }),
    {seed: 1, numRuns: 2000},
  );
});

describe('the edge of the city', () => {
  const box = boxOfBounds(city.bounds);
  const corner = {lat: city.bounds.north, lon: city.bounds.west};

  it('stops a drag', () => {
    const camera = dragBy(start, {x: 1e6, y: 1e6}, viewport, box);
    expect(spotOf(camera, corner)).toEqual(near(80, 110 + 80));
  });

  it('stops a move', () => {
    const away = centreMove({lat: 45, lon: -80})(start, viewport);
    expect(spotOf(keepOverCity(away, viewport, box), corner)).toEqual(
      near(80, 110 + 80),
    );
  });

  it('does not jerk a drag after the insets shrink', () => {
    const atEdge = dragBy(start, {x: 1e6, y: 1e6}, viewport, box);
    const camera = dragBy(atEdge, {x: 0, y: -5}, {...viewport, top: 0}, box);
    expect(spotOf(camera, corner)).toEqual(near(80, 110 + 75));
  });
});
