import {at, drawStreets, street} from '../../../test/streets/drawStreets';

// Two banks 300 m apart, joined at their south ends, and an island.
const TOWN = [
  street('West Bank', '500,500 500,8500'),
  street('Bridge Street', '500,500 800,500'),
  street('East Bank', '800,500 800,8500'),
  street('Island Road', '3500,500 3500,2500'),
];
const {streets} = drawStreets(TOWN);
const island = at(3500, 1500);

test.each([
  ['a direct walk', 3000, at(500, 4000), 1000, false],
  [
    'over twice as far, but under 10 minutes longer',
    890,
    at(800, 890),
    1080,
    false,
  ],
  [
    'over twice as far, and over 10 minutes longer',
    910,
    at(800, 910),
    1120,
    true,
  ],
  [
    'over 10 minutes longer, but under twice as far',
    1000,
    at(800, 3000),
    3300,
    false,
  ],
  ['no walk', 1000, island, null, true],
  ['a place off the map', 1000, at(9000, 9000), null, true],
])('survey judges %s', async (_, y, place, walkM, cutOff) => {
  expect(await streets.survey(at(500, y), [place])).toEqual([
    {place, walkM, cutOff},
  ]);
});

test('nearest keeps to the straight line when that place is not cut off', async () => {
  const across = at(800, 700);
  expect(await streets.nearest(at(500, 700), [at(500, 1100), across])).toEqual({
    place: across,
    walkM: 700,
    cutOff: false,
  });
});

test('nearest otherwise takes the shortest walk, not the next in line', async () => {
  const places = [at(800, 2000), at(800, 510), at(500, 3700)];
  expect((await streets.nearest(at(500, 2000), places)).place).toBe(places[2]);
});

test('nearest gives a cut-off place when no walk is shorter', async () => {
  const places = [at(800, 5000), at(800, 4500), island];
  expect(await streets.nearest(at(500, 5000), places)).toEqual({
    place: places[1],
    walkM: 8800,
    cutOff: true,
  });
});

test('nearest says that none can be walked to, without reading their pieces', async () => {
  const town = drawStreets(TOWN);
  const places = [1500, 3500, 5500, 7500].map(y => at(500, y));
  expect(await town.streets.nearest(island, places)).toBeNull();
  expect(town.reads).toHaveLength(2);
  expect(await town.streets.nearest(island, [])).toBeNull();
});

test('from off the map, nothing is called cut off', async () => {
  const unknown = {place: island, walkM: null, cutOff: false};
  const atSea = at(9000, 1500);
  expect(await streets.nearest(atSea, [at(500, 500), island])).toEqual(unknown);
  expect(await streets.survey(atSea, [island])).toEqual([unknown]);
});
