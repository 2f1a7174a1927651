import {at, drawStreets, street, way} from '../../../test/streets/drawStreets';
import {distanceBetween} from '../geo';
import {decodeLine} from '.';

const MAIN = street('Main Street', '500,500 1500,500 2500,500');

const route = (ways, mode, from, to, shores?) =>
  drawStreets(ways, shores).streets.route(mode, from, to);
const streetsOf = async (...trip: Parameters<typeof route>) =>
  (await route(...trip)).steps.map(step => step.street);

test('joins the nearest edge between its junctions, from point to point', async () => {
  const walk = await route([MAIN], 'walk', at(700, 520), at(1460, 480));
  expect(walk).toMatchObject({distanceM: 800, durationS: 600});
  const line = decodeLine(walk.polyline);
  expect(distanceBetween(line[0], at(700, 520))).toBeLessThan(1);
  expect(distanceBetween(line[1], at(700, 500))).toBeLessThan(1);
  expect(distanceBetween(line.at(-1), at(1460, 480))).toBeLessThan(1);
});

test('rides at 200 m a minute', async () => {
  expect(
    await route([MAIN], 'ride', at(600, 500), at(1600, 500)),
  ).toMatchObject({
    distanceM: 1000,
    durationS: 300,
  });
});

test.each([0, 12])(
  'goes straight to a point %i m away, both far from the street',
  async metres => {
    const walk = await route(
      [MAIN],
      'walk',
      at(700, 600),
      at(700 + metres, 600),
    );
    expect(walk.distanceM).toBe(metres);
    expect(walk.steps).toHaveLength(1);
  },
);

test('rides round the block to a point behind on a one-way street', async () => {
  const block = [
    way('residential oneway=yes', '100,100 300,100 300,200 100,200 100,100'),
  ];
  const trip = [at(250, 100), at(150, 100)] as const;
  expect((await route(block, 'walk', ...trip)).distanceM).toBe(100);
  expect((await route(block, 'ride', ...trip)).distanceM).toBe(500);
});

test.each([
  [600, 'Bike Street'],
  [1500, 'Main Street'],
])('with a bike lane out at y = %i, rides on %s', async (y, name) => {
  const lane = way(
    'residential cycleway=track',
    `500,500 550,${y} 2450,${y} 2500,500`,
    'Bike Street',
  );
  expect(
    await streetsOf([MAIN, lane], 'ride', at(500, 500), at(2500, 500)),
  ).toEqual([name]);
});

describe('snapping', () => {
  const bridge = way(
    'footway bridge=yes',
    '2500,500 2400,520 1000,520 1000,900',
    'High Bridge',
  );

  test('prefers the ground to a bridge overhead', async () => {
    expect(
      await streetsOf([MAIN, bridge], 'walk', at(1200, 520), at(600, 500)),
    ).toEqual(['Main Street']);
  });

  test('takes the bridge when there is nothing else to stand on', async () => {
    const [first] = await streetsOf(
      [MAIN, bridge],
      'walk',
      at(1005, 800),
      at(600, 500),
    );
    expect(first).toBe('High Bridge');
  });

  test('passes over a fragment that leads nowhere', async () => {
    const yard = way('footway', '500,530 2400,530');
    expect(
      await streetsOf([MAIN, yard], 'walk', at(700, 530), at(900, 500)),
    ).toEqual(['Main Street']);
  });

  test.each([
    ['on the near bank', 640, 'Main Street'],
    ['on a boat by the far bank', 690, 'Far Quay'],
  ])('%s, stays on that side of the creek', async (_, y, name) => {
    const quay = street('Far Quay', '2500,500 2500,720 500,720');
    const creek = [
      at(400, 650),
      at(400, 700),
      at(2000, 700),
      at(2000, 650),
      at(400, 650),
    ];
    const [first] = await streetsOf(
      [MAIN, quay],
      'walk',
      at(700, y),
      at(900, 500),
      [creek],
    );
    expect(first).toBe(name);
  });

  test('finds a nearer street over the border of a piece', async () => {
    const ring = street('Border Road', '1500,500 1500,1010 500,1010');
    const [first] = await streetsOf(
      [MAIN, ring],
      'walk',
      at(700, 800),
      at(2000, 500),
    );
    expect(first).toBe('Border Road');
  });
});

test.each([
  ['startOffMap', at(700, 950), at(700, 500)],
  ['startOffMap', {lat: NaN, lon: NaN}, at(700, 500)],
  ['endOffMap', at(700, 500), {lat: 51.5, lon: 0}],
  ['unreachable', at(700, 500), at(700, 3500)],
])('answers %s without searching', async (reason, from, to) => {
  const island = street('Island Road', '500,3500 2000,3500');
  const {streets, reads} = drawStreets([MAIN, island]);
  await expect(streets.route('walk', from, to)).rejects.toMatchObject({reason});
  expect(reads.length).toBeLessThanOrEqual(2);
});
