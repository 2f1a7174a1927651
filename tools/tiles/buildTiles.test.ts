import {sliceIntoTiles} from '../../dev/demoTown/townBasemap';
import {
  createTileReader,
  loadNeighbourhoods,
  project,
  SMALLEST_TILE_SIZE,
} from '../../src/core/map';
import {
  inspectLabels,
  parsePath,
  riverTown,
  riverTownFeatures,
  townPoint,
} from '../../test/mapSources';
import {buildTiles} from '.';
import {clipLine} from './clip';
import {isInside, scaled} from './geometry';

const ZOOMS = [11, 12, 13, 14, 15, 16, 17, 18];
let part;
let reader;

beforeAll(async () => {
  const files = new Map();
  const index = await buildTiles(
    sliceIntoTiles(riverTownFeatures),
    riverTown.bounds,
    (name, json) => files.set(name, JSON.stringify(json)),
    () => {},
  );
  part = {index, read: async name => JSON.parse(files.get(name))};
  reader = createTileReader(part);
});

/** A tile's shapes by layer, in tiles from the world's corner. */
async function shapesOf(z, x, y) {
  const {view, paths} = await reader.read({z, x, y});
  return Object.fromEntries(
    paths.map(({layer, d}) => [
      layer,
      parsePath(d).map(line =>
        line.map(at => ({
          x: x + (at.x - view.x) / view.side,
          y: y + (at.y - view.y) / view.side,
        })),
      ),
    ]),
  );
}

async function lookAt(east, north, z) {
  const point = scaled(project(townPoint(east, north)), 2 ** z);
  return {
    point,
    shapes: await shapesOf(z, Math.floor(point.x), Math.floor(point.y)),
  };
}

test.each(ZOOMS)('the river is where the source has it at zoom %i', async z => {
  for (const [east, isWet] of [
    [0, true],
    [90, false],
    [-90, false],
  ]) {
    const {point, shapes} = await lookAt(east, 310, z);
    expect(isInside(point, shapes.water ?? [])).toBe(isWet);
  }
});

test('water covers parks, and only parks have paths', async () => {
  expect(Object.keys((await lookAt(-30, 50, 14)).shapes).slice(0, 2)).toEqual([
    'park',
    'water',
  ]);
  expect((await lookAt(-240, 45, 17)).shapes.path).toHaveLength(1);
  expect(Object.keys((await lookAt(550, 10, 17)).shapes)).toEqual(['street']);
});

test.each([14, 15, 17])(
  'streets meet across a tile edge at zoom %i',
  async z => {
    const {point} = await lookAt(0, 0, z);
    const [edge, y] = [Math.round(point.x), Math.floor(point.y)];
    const [west, east] = await Promise.all(
      [edge - 1, edge].map(async x =>
        (await shapesOf(z, x, y)).street
          .flatMap(line =>
            clipLine(line, {
              minX: edge - 1e-6,
              maxX: edge + 1e-6,
              minY: y,
              maxY: y + 1,
            }),
          )
          .map(([crossing]) => (crossing.y - y) * 256)
          .sort((a, b) => a - b),
      ),
    );
    expect(west.length).toBeGreaterThan(0);
    expect(east).toHaveLength(west.length);
    east.forEach((points, i) =>
      expect(Math.abs(points - west[i])).toBeLessThan(1),
    );
  },
);

test.each(ZOOMS)('labels are whole, upright and apart at zoom %i', async z => {
  for (const size of [SMALLEST_TILE_SIZE, 290, 362]) {
    const {labels, faults} = await inspectLabels(
      reader,
      townPoint(400, 0),
      z,
      size,
    );
    expect(labels.length).toBeGreaterThan(0);
    expect(faults).toEqual([]);
  }
});

test('places are named from afar, and every street from near', async () => {
  const textsAt = async z =>
    new Set(
      (await inspectLabels(reader, riverTown.centre, z, 256)).labels.map(
        ({text}) => text,
      ),
    );
  expect(await textsAt(14)).toContain('EASTFIELD\nWATERFRONT DISTRICT');
  const near = await textsAt(16);
  expect(near).toContain('W 12th St');
  expect(near.size).toBe(34);
});

test.each([
  ['its own bank', -300, 0, 'Westbank'],
  [
    'the far bank, though that point is much farther',
    80,
    0,
    'Eastfield Waterfront District',
  ],
  ['a pier off the far bank', 40, 0, 'Eastfield Waterfront District'],
  ['a name that any town could have', -900, 1000, 'Uptown Riverton'],
  ['another part of the world', 90_000, 0, null],
])('finds the neighbourhood for %s', async (_, east, north, name) => {
  expect((await loadNeighbourhoods(part))(townPoint(east, north))).toBe(name);
});
