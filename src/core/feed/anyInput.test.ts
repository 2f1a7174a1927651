import fc from 'fast-check';
import {
  gbfsFile,
  NOW_S,
  stationFile,
  VEHICLE_TYPES_FILE,
} from '../../../test/feed/gbfs';
import {decodeSnapshot, encodeSnapshot, FeedError, pollFeed} from '.';

const RUNS = {seed: 11, numRuns: 500};
const FILES = ['station_information', 'station_status', 'vehicle_types'];

const anyJson = fc.jsonValue({maxDepth: 2});
const mostly = (usual, otherwise = anyJson) =>
  fc.oneof({arbitrary: usual, weight: 12}, otherwise);
const rows = fields =>
  fc.array(
    mostly(
      fc.record(
        Object.fromEntries(
          Object.entries(fields).map(([key, usual]) => [key, mostly(usual)]),
        ),
      ),
    ),
  );
const fileOf = fields =>
  fc
    .tuple(rows(fields), mostly(time), mostly(count))
    .map(([list, last_updated, ttl]) => stationFile(list, {last_updated, ttl}));

const id = fc.constantFrom('1', 1, '2', '__proto__');
const count = fc.constantFrom(0, 0, 1, 2, '3', 2.5, -1, null, undefined);
const flag = fc.constantFrom(1, 1, true, '1', 0, false);
const time = fc.constantFrom(NOW_S, NOW_S * 1000, 86400, NOW_S * 2, undefined);
const link = mostly(fc.constantFrom('https://scan.example', 'tel:555'));

const feeds = fc.record({
  gbfs: mostly(
    fc.constant(gbfsFile({feeds: FILES.map(name => ({name, url: name}))})),
    anyJson.map(data => gbfsFile(data)),
  ),
  vehicle_types: mostly(
    fc.constant(VEHICLE_TYPES_FILE),
    anyJson.map(vehicle_types => gbfsFile({vehicle_types})),
  ),
  station_information: mostly(
    fileOf({
      station_id: id,
      name: fc.string({unit: 'binary'}),
      lat: fc.double({min: -90, max: 90}),
      lon: fc.integer({min: -190, max: 190}),
      capacity: count,
      rental_uris: fc.record({ios: link, android: link}),
    }),
    fc.json(),
  ),
  station_status: mostly(
    fileOf({
      station_id: id,
      num_bikes_available: count,
      num_ebikes_available: count,
      num_docks_available: count,
      vehicle_types_available: rows({
        vehicle_type_id: fc.constantFrom('classic', 'ebike', 'scooter', 'new'),
        count,
      }),
      is_renting: flag,
      is_returning: flag,
      last_reported: time,
    }),
    fc.json(),
  ),
});

/** Null when the feed is refused. Any other error fails the test. */
function load(files) {
  const get = async url => ({
    text: files[url],
    servedAt: null,
    receivedAt: NOW_S * 1000,
  });
  return pollFeed({feedUrl: 'gbfs', get}).catch(error => {
    expect(error).toBeInstanceOf(FeedError);
    return null;
  });
}

function expectSound({board, counts}) {
  expect(board.byId.size).toBe(board.stations.length);
  expect(Number.isFinite(counts.asOf + counts.clockOffsetMs)).toBe(true);
  expect(counts.ttl).toBeLessThanOrEqual(3600);
  for (const station of board.stations) {
    const {ebikes, classic, docksAvailable, isRenting, category} = station;
    for (const value of [ebikes, classic, docksAvailable]) {
      expect(Number.isInteger(value) && value >= 0).toBe(true);
    }
    expect(category === 'free').toBe(isRenting && ebikes >= 1 && classic === 0);
    expect(category === 'paid').toBe(isRenting && ebikes >= 1 && classic >= 1);
    expect(board.free.includes(station)).toBe(category === 'free');
    expect(board.withEbikes.includes(station)).toBe(category !== 'none');
    expect(Math.abs(station.lon)).toBeLessThanOrEqual(180);
    expect(station.name).toMatch(/^[^\n]+$/);
    for (const url of Object.values(station.scannerLinks)) {
      expect(url ?? 'https://').toMatch(/^https:\/\//);
    }
  }
}

it('refuses any feed or reads it by the rules, and the cache returns it whole', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(feeds, async files => {
      const snapshot = await load(files);
      seen.add(snapshot?.board.stations[0].category ?? 'refused');
      if (snapshot) {
        expectSound(snapshot);
        const {board, catalog} = decodeSnapshot(encodeSnapshot(snapshot));
        expect(snapshot).toMatchObject({board, catalog});
      }
    }),
    RUNS,
  );
  expect(seen).toEqual(new Set(['refused', 'free', 'paid', 'none']));
});

it('drops a cache that is cut short, and is not misled by a value of the wrong type', async () => {
  const VALUE = /"(?:[^"\\]|\\.)*"|[\w.+-]+/g;
  const wrong = fc.constantFrom('null', '[]', '{}');
  await fc.assert(
    fc.asyncProperty(feeds, fc.nat(), wrong, async (files, place, damage) => {
      const snapshot = await load(files);
      fc.pre(snapshot !== null);
      const text = encodeSnapshot(snapshot);
      expect(decodeSnapshot(text.slice(0, place % text.length))).toBeNull();

      let before = place % text.match(VALUE).length;
      const damaged = text.replace(VALUE, value => (before-- ? value : damage));
      expectSound(decodeSnapshot(damaged) ?? snapshot);
    }),
    RUNS,
  );
});
