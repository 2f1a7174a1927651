import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {newYork} from '../../../src/configs/city';
import {at, BOUNDS} from '../../../test/streets/drawStreets';
import {osmFile} from '../../../test/mapSources/osmFile';
import {describeWithData} from '../../../test/support/describeWithData';
import {dataPath} from '../../dataFolder';
import {readOsmStreets} from './readOsmStreets';

// Ids that differ only above 32 bits.
const ID_STEP = 2 ** 33;
const ids = (...numbers) => numbers.map(n => ID_STEP * n);
const nodes = (...numbers) =>
  numbers.map(n => ({id: ID_STEP * n, ...at(n * 100, 100)}));
// A node out of bounds is never kept, so it is missing when its way is read.
const whole = osmFile([
  {
    tags: {highway: 'path', name: 'Peña Walk'},
    nodes: nodes(1, 2, 3, -4, 5, 6, -7, 8),
  },
  {tags: {building: 'yes'}, nodes: nodes(1, 2, 3, 1)},
]);

const folder = mkdtempSync(path.join(tmpdir(), 'dockluck-osm-'));
afterAll(() => rmSync(folder, {recursive: true}));

async function read(bytes, onProgress?) {
  const file = path.join(folder, 'city.osm.pbf');
  writeFileSync(file, bytes);
  return [...(await readOsmStreets(file, BOUNDS, onProgress))];
}

test('reads highways alone, split at missing nodes', async () => {
  const onProgress = jest.fn();
  const parts = await read(whole, onProgress);
  expect(parts.map(part => part.nodes.map(({id}) => id))).toEqual([
    ids(1, 2, 3),
    ids(5, 6),
  ]);
  expect(parts[0].tags.name).toBe('Peña Walk');
  expect(parts[0].nodes[0].lon).toBeCloseTo(at(100, 100).lon, 6);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('refuses a file that is cut off at any byte', async () => {
  for (let length = 0; length < whole.length; length++) {
    await expect(read(whole.subarray(0, length))).rejects.toThrow(
      /city\.osm\.pbf: it (is cut off|has no streets in the city)\.$/,
    );
  }
});

test.each([
  ['a web page', '<!doctype html><h1>Not found</h1>', 'not an OpenStreetMap'],
  ['a damaged block', Buffer.from(whole).fill(7, whole.length - 20), 'damaged'],
  ['zeros', Buffer.alloc(100), 'damaged'],
])('refuses %s', async (_, bytes, message) => {
  await expect(read(bytes)).rejects.toThrow(message);
});

test('names a missing file', async () => {
  await expect(
    readOsmStreets(path.join(folder, 'absent.pbf'), BOUNDS),
  ).rejects.toThrow('absent.pbf: there is no such file');
});

describeWithData('an unfiltered extract', () => {
  test('gives its streets and nothing else', async () => {
    const file = dataPath('map/lower-manhattan.osm.pbf');
    const found = [...(await readOsmStreets(file, newYork.bounds))];
    expect(found.some(({tags}) => tags.name === 'Broadway')).toBe(true);
    expect(found.every(({tags}) => tags.highway)).toBe(true);
  });
});
