import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {newYork} from '../../../src/configs/city';
import {at, BOUNDS} from '../../../test/streets/drawStreets';
import {headerBlock, nodeBlock, wayBlock} from '../../../test/streets/osmPbf';
import {describeWithData} from '../../../test/support/describeWithData';
import {dataPath} from '../../dataFolder';
import {readOsmStreets} from './readOsmStreets';

const FIRST_ID = 2 ** 33;
const ids = (...numbers) => numbers.map(n => FIRST_ID + n);
const nodes = nodeBlock(
  [1, 2, 3, 5, 6, 7].map(n => ({
    id: FIRST_ID + n,
    ...at(n === 7 ? -50 : n * 100, 100),
  })),
);
const ways = wayBlock([
  {tags: {highway: 'path', name: 'Peña Walk'}, refs: ids(1, 2, 3, 4, 5, 6, 7)},
  {tags: {building: 'yes'}, refs: ids(1, 2, 3, 1)},
]);
const whole = Buffer.concat([headerBlock(), nodes, ways]);

const folder = mkdtempSync(path.join(tmpdir(), 'dockluck-osm-'));
afterAll(() => rmSync(folder, {recursive: true}));

async function read(bytes, onProgress?) {
  const file = path.join(folder, 'city.osm.pbf');
  writeFileSync(file, bytes);
  return [...(await readOsmStreets(file, BOUNDS, onProgress))];
}

test('reads highways alone, split at missing and out-of-bounds nodes', async () => {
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

test('reads the same when ways come before their nodes', async () => {
  const unsorted = Buffer.concat([headerBlock(), ways, nodes]);
  expect(await read(unsorted)).toEqual(await read(whole));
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
