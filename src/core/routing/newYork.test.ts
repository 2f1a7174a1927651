import {readFileSync} from 'node:fs';
import {median} from '../../../bench/support/statistics';
import {recordedBoard} from '../../../test/feed/recordings';
import {describeWithData} from '../../../test/support/describeWithData';
import {dataPath} from '../../../tools/dataFolder';
import {ensureNewYorkPack, openPack} from '../../../tools/pack';
import {readTrips, routeTrip} from '../../../tools/streets';
import {distanceBetween, nearestFirst, WALK_M_PER_MIN} from '../geo';
import {createStreets} from '.';

const PACK_BUILD_MS = 600_000;

const place = (lat, lon) => ({lat, lon});
const shareOf = (items, passes) => items.filter(passes).length / items.length;
const metresOf = steps => steps.reduce((sum, step) => sum + step.distanceM, 0);

describeWithData('New York', () => {
  let streets;
  beforeAll(async () => {
    const {cityId} = await ensureNewYorkPack();
    streets = createStreets(openPack(cityId).streets);
  }, PACK_BUILD_MS);

  describe('reference trips', () => {
    const routes = {walk: [], ride: []};
    beforeAll(async () => {
      const csv = readFileSync(dataPath('map/reference-routes.csv'));
      const rows = csv.toString().split('\n').slice(1);
      for (const [i, trip] of readTrips(csv).entries()) {
        const route = await routeTrip(streets, trip);
        const shortestM = Number(rows[i].split(',').at(-1));
        routes[trip.mode].push({...route, ratio: route.distanceM / shortestM});
      }
    });

    test.each([
      ['walk', 0.9, 1.1],
      ['ride', 0.93, 1.25],
    ])(
      '99%% get a %s, and 97%% are %f to %f of the reference',
      (mode, low, high) => {
        const isClose = ({ratio}) => ratio >= low && ratio <= high;
        expect(
          shareOf(routes[mode], ({error}) => !error),
        ).toBeGreaterThanOrEqual(0.99);
        expect(shareOf(routes[mode], isClose)).toBeGreaterThanOrEqual(0.97);
      },
    );

    test('walks are 90% named, with at most 5 steps a kilometre', () => {
      const steps = routes.walk.flatMap(walk => walk.steps);
      const named = steps.filter(step => step.street);
      expect(metresOf(named) / metresOf(steps)).toBeGreaterThanOrEqual(0.9);
      expect(
        median(
          routes.walk.map(walk => (walk.steps.length * 1000) / walk.distanceM),
        ),
      ).toBeLessThanOrEqual(5);
    });
  });

  test('a walk across the grid of Hoboken does not turn at every corner', async () => {
    const {steps} = await streets.route(
      'walk',
      place(40.736, -74.029),
      place(40.75, -74.036),
    );
    expect(steps.length).toBeLessThanOrEqual(10);
  });

  test.each([
    ['Brooklyn Bridge', place(40.7127, -74.0046), place(40.696, -73.989)],
    ['Manhattan Bridge', place(40.7162, -73.9961), place(40.6999, -73.9857)],
    ['Williamsburg Bridge', place(40.7187, -73.9882), place(40.7105, -73.959)],
    ['Queensboro Bridge', place(40.7612, -73.9641), place(40.7505, -73.9402)],
  ])('the %s can be walked and ridden both ways', async (bridge, ...ends) => {
    for (const mode of ['walk', 'ride']) {
      for (const [from, to] of [ends, [...ends].reverse()]) {
        const {steps} = await streets.route(mode, from, to);
        expect(
          metresOf(steps.filter(step => step.street?.includes(bridge))),
        ).toBeGreaterThan(1000);
      }
    }
  });

  test('a rider in a yard on Newtown Creek starts on that bank', async () => {
    // The nearest public street is in Queens, and from it the walk is 1,080 m.
    const inBrooklyn = place(40.7376, -73.9489);
    const [{walkM}] = await streets.survey(inBrooklyn, [
      place(40.7355, -73.9528),
    ]);
    expect(walkM).toBeLessThan(700);
  });

  describe('the nearest free station', () => {
    let board;
    beforeAll(() => {
      board = recordedBoard('new-york-2027-01-02');
    });

    test.each([
      ['Exchange Place', place(40.71637, -74.03434), 'Clinton St & Newark St'],
      ['Greenpoint', place(40.738, -73.95566), 'Skillman Ave & Honeywell St'],
    ])('from %s is not across the water', async (_, rider, name) => {
      expect((await streets.nearest(rider, board.free)).place.name).toBe(name);
    });

    test('from Governors Island cannot be walked to', async () => {
      expect(
        await streets.nearest(place(40.6895, -74.0168), board.free),
      ).toBeNull();
    });

    test('is 10 minutes worse than the best from at most 10 stations', async () => {
      const misses = {straightLine: 0, ours: 0};
      for (const rider of board.stations.filter(
        ({category}) => category !== 'free',
      )) {
        const chosen = await streets.nearest(rider, board.free);
        const rivals = [];
        for (const station of chosen ? nearestFirst(rider, board.free) : []) {
          rivals.push(station);
          if (distanceBetween(rider, station) > chosen.walkM) {
            break;
          }
        }
        const reaches = await streets.survey(rider, rivals);
        const walks = reaches.map(({walkM}) => walkM ?? Infinity);
        const tooFarM = Math.min(...walks) + 10 * WALK_M_PER_MIN;
        misses.straightLine += Number(walks[0] >= tooFarM);
        misses.ours += Number(chosen?.walkM >= tooFarM);
      }
      expect(misses.straightLine).toBeGreaterThan(60);
      expect(misses.ours).toBeLessThanOrEqual(10);
    });
  });
});
