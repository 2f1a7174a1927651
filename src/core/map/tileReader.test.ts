import {createTileReader, packRange, project, unproject} from '.';

const NORTH_WEST = packRange({minX: 0, minY: 0, maxX: 0, maxY: 0});
const SOUTH_EAST = packRange({minX: 3, minY: 3, maxX: 3, maxY: 3});
const tile = {
  paths: {street: {[NORTH_WEST]: 'M9 9l90-5', [SOUTH_EAST]: 'M1900 1900l9 9'}},
  captions: [['Elm St', 40]],
  labels: {16: {street: [0, 1000, 300, 0]}},
};

function open(block = [tile]) {
  const read = jest.fn(async () => block);
  const ranges = {15: {minX: 0, minY: 0, maxX: 999, maxY: 0}};
  return {read, reader: createTileReader({index: {ranges}, read})};
}

test('projects as Web Mercator does, and back', () => {
  const {x, y} = project({lat: 40.7359, lon: -73.9911});
  expect([x, y].map(share => Math.floor(share * 2 ** 14))).toEqual([
    4824, 6158,
  ]);
  expect(unproject({x, y})).toEqual({
    lat: expect.closeTo(40.7359, 9),
    lon: expect.closeTo(-73.9911, 9),
  });
});

test('a deep tile gets only the paths near it, from one read of the file', async () => {
  const {read, reader} = open();
  expect(await reader.read({z: 18, x: 7, y: 7})).toMatchObject({
    view: {x: 1792, y: 1792, side: 256},
    paths: [{layer: 'street', d: 'M1900 1900l9 9'}],
  });
  expect((await reader.read({z: 18, x: 4, y: 4})).paths).toEqual([]);
  expect(read.mock.calls).toEqual([['15-0-0']]);
});

test('a label across an edge is in both tiles and no other', async () => {
  const {reader} = open();
  const pictures = await Promise.all(
    [
      [0, 0],
      [1, 0],
      [0, 1],
    ].map(([x, y]) => reader.read({z: 16, x, y})),
  );
  expect(pictures.map(({labelGroups}) => labelGroups.length)).toEqual([
    1, 1, 0,
  ]);
});

test('a tile outside the pack is empty and reads nothing', async () => {
  const {read, reader} = open();
  expect(await reader.read({z: 17, x: 0, y: 40})).toMatchObject({
    paths: [],
    labelGroups: [],
  });
  expect(read).not.toHaveBeenCalled();
});

test.each([
  ['no tiles', null],
  ['a page of text', '<html>'],
  ['no paths', [{}]],
  ['a cut-off path', [{...tile, paths: {street: {0: 'M9 9l90'}}}]],
  ['a label with no caption', [{...tile, captions: []}]],
  ['a cut-off label', [{...tile, labels: {16: {street: [0, 1]}}}]],
])(
  'a file with %s rejects, and is read again next time',
  async (_, damaged) => {
    const {read, reader} = open();
    read.mockResolvedValueOnce(damaged);
    const id = {z: 16, x: 0, y: 0};
    await expect(reader.read(id)).rejects.toThrow('15-0-0 is damaged');
    expect((await reader.read(id)).paths).toHaveLength(1);
  },
);

test('keeps recent pictures and lets old ones go', async () => {
  const {reader} = open();
  const at = x => reader.read({z: 15, x, y: 0});
  const [old, recent] = [await at(0), await at(2)];
  for (let x = 4; x < 999; x += 2) {
    await Promise.all([at(x), at(2)]);
  }
  expect(await at(2)).toBe(recent);
  expect(await at(0)).not.toBe(old);
});
