import {readStations, readStatuses} from '../../src/core/feed';
import {distanceBetween, isWithin} from '../../src/core/geo';
import {createStreets} from '../../src/core/routing';
import {buildBoard} from '../../src/core/stations';
import {openPack} from '../../tools/pack';
import {demoCity, demoFeedSource, ensureDemoPack, landmarks} from '.';
import {planTown} from './townPlan';

const NOW_S = 1_900_000_000;
const {townHall, library, westQuay, eastQuay, island} = landmarks;
const source = demoFeedSource();

function boardAt(nowS) {
  const text = name => JSON.stringify(source.read(name, nowS));
  const {statusById} = readStatuses(text('station_status'), new Map());
  return buildBoard(
    readStations(text('station_information')),
    statusById,
    true,
  );
}

describe("the demo town's feed", () => {
  const {stations} = boardAt(NOW_S);

  it('has a few hundred stations in town, each with its own name', () => {
    expect(stations.length).toBeGreaterThan(250);
    expect(new Set(stations.map(({name}) => name)).size).toBe(stations.length);
    expect(stations.filter(each => !isWithin(each, demoCity.bounds))).toEqual(
      [],
    );
  });

  it('has between 5% and 25% of them free at every hour', () => {
    for (let hour = 0; hour < 24; hour++) {
      const share = boardAt(NOW_S + hour * 3600).free.length / stations.length;
      expect(Math.abs(share - 0.15)).toBeLessThan(0.1);
    }
  });

  it('drifts by at most one e-bike a minute', () => {
    const later = boardAt(NOW_S + 60).byId;
    const changes = stations.map(
      ({id, ebikes}) => later.get(id).ebikes - ebikes,
    );
    expect(new Set(changes)).toEqual(new Set([-1, 0, 1]));
  });

  it('is the same on every run', () => {
    expect(demoFeedSource().read('station_information', NOW_S)).toEqual(
      source.read('station_information', NOW_S),
    );
  });
});

describe("the demo town's streets", () => {
  let streets;

  beforeAll(async () => {
    await ensureDemoPack();
    streets = createStreets(openPack(demoCity.id).streets);
  });

  it('are all named, but for park paths', () => {
    const unnamed = planTown().ways.filter(({tags}) => !tags.name);
    expect(new Set(unnamed.map(({tags}) => tags.highway))).toEqual(
      new Set(['footway']),
    );
  });

  it('lead fairly straight from the town hall to the library', async () => {
    expect(distanceBetween(townHall, library)).toBeCloseTo(2000, -2);
    const walk = await streets.route('walk', townHall, library);
    expect(walk.distanceM).toBeLessThan(3000);
  });

  it('join the quays only by a distant bridge', async () => {
    expect(distanceBetween(westQuay, eastQuay)).toBeLessThan(500);
    const walk = await streets.route('walk', westQuay, eastQuay);
    expect(walk.distanceM).toBeGreaterThan(3800);
  });

  it.each(['walk', 'ride'])(
    "reach every station but the island's by %s",
    async mode => {
      const {stations} = boardAt(NOW_S);
      const unreached = [];
      for (const station of stations) {
        await streets
          .route(mode, townHall, station)
          .catch(() => unreached.push(station));
      }
      expect(unreached).not.toEqual([]);
      expect(unreached).toEqual(
        stations.filter(each => distanceBetween(each, island) < 600),
      );
    },
  );
});
