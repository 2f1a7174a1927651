import {pollFeed} from '../../src/core/feed';
import {describeWithData} from '../../test/support/describeWithData';
import {dataPath} from '../../tools/dataFolder';
import {
  createFakeFeed,
  createFeedRoutes,
  recordedSource,
  stationListSource,
} from '.';

const NOW = Date.UTC(2031, 4, 1, 12);
const HOUR = 3_600_000;
const BASE = 'http://127.0.0.1/feeds/test/';
const station = {
  id: 'a',
  name: 'A',
  lat: 1,
  lon: 2,
  ebikes: 2,
  classic: 0,
  docks: 9,
};
const oneStation = () => stationListSource(() => [station]);

/** Reads a fake feed as the app does. */
const poll = (feed, now = NOW) =>
  pollFeed({
    feedUrl: `${BASE}gbfs.json`,
    async get(url) {
      const {body, headers} = feed.answer(new URL(url), now);
      return {text: body, servedAt: Date.parse(headers.date), receivedAt: now};
    },
  });

describe('a fake feed', () => {
  let feed;
  const ask = (file = 'station_status.json') =>
    feed.answer(new URL(BASE + file), NOW);

  beforeEach(() => {
    feed = createFakeFeed(oneStation());
  });

  it.each([NOW, NOW + 30 * HOUR])('is fresh at %d', async now => {
    const {board, counts} = await poll(feed, now);
    expect(board.free).toMatchObject([{id: 'a', ebikes: 2, docksAvailable: 9}]);
    expect(counts.asOf).toBe(now);
  });

  it('fails after N calls to each file, until it is mended', () => {
    feed.setFault('error', 2);
    expect(
      [ask(), ask(), ask('gbfs.json'), ask()].map(each => each.status),
    ).toEqual([200, 200, 200, 503]);
    feed.setFault('none');
    expect(ask().status).toBe(200);
  });

  it('hangs, except for a peek', () => {
    feed.setFault('hang');
    expect(ask()).toBeNull();
    expect(ask('station_status.json?peek').status).toBe(200);
  });

  it.each(['broken', 'login'])('answers 200 without JSON when %s', kind => {
    feed.setFault(kind);
    expect(ask().status).toBe(200);
    expect(() => JSON.parse(ask().body)).toThrow(/JSON/);
  });

  it('sends an empty list', () => {
    feed.setFault('empty');
    expect(JSON.parse(ask().body).data.stations).toEqual([]);
  });
});

describe('the feed routes', () => {
  let send;

  beforeEach(() => {
    const respond = createFeedRoutes(new Map([['test', oneStation]]));
    send = (method, path) => respond(method, new URL(path, BASE));
  });

  it('take a fault and new counts', () => {
    send('PUT', 'counts?id=a&ebikes=1&classic=3&docks=7');
    send('PUT', 'fault?kind=error&after=1');
    expect(
      JSON.parse(send('GET', 'station_status.json').body).data.stations,
    ).toMatchObject([
      {num_bikes_available: 4, num_ebikes_available: 1, num_docks_available: 7},
    ]);
    expect(send('GET', 'station_status.json').status).toBe(503);
    expect(send('GET', 'fault').body).toBe('error\n');
  });

  it.each([
    ['PUT', 'fault?kind=toString', 400, 'kind=none|error'],
    ['PUT', 'fault?kind=error&after=-1', 400, 'after=N'],
    ['PUT', 'counts?id=a&ebikes=1', 400, 'classic=N'],
    ['PUT', 'counts?id=b&ebikes=1&classic=1&docks=1', 400, 'no station "b"'],
    ['POST', 'fault?kind=error', 405, 'PUT'],
    ['GET', '../other/gbfs.json', 404, '/feeds/test/gbfs.json'],
    ['GET', '..%2F..%2Fpackage.json', 404, 'No such file'],
  ])('refuse %s %s and stay healthy', (method, path, status, hint) => {
    expect(send(method, path)).toMatchObject({
      status,
      body: expect.stringContaining(hint),
    });
    expect(send('GET', 'station_status.json').status).toBe(200);
  });
});

describeWithData('a recorded feed', () => {
  const open = name => createFakeFeed(recordedSource(dataPath('feeds', name)));

  it.each([
    ['new-york-2027-01-02', 285],
    ['new-york-v2.3', 225],
    ['new-york-closed', 0],
    ['new-york-orphan-id', 186],
    ['chicago', 278],
    ['montreal', 59],
    ['bogota-v3.0', 0],
    ['oslo', 0],
  ])('%s is fresh with %d free', async (name, free) => {
    const {board, counts} = await poll(open(name));
    expect(board.free).toHaveLength(free);
    expect(counts.asOf).toBe(NOW);
  });

  it.each([NOW, NOW + 30 * HOUR])('stays frozen at %d', async now => {
    const {counts} = await poll(open('new-york-frozen'), now);
    expect(Math.round((now - counts.asOf) / HOUR)).toBe(8);
  });

  it.each(['new-york-2027-01-02', 'new-york-v2.3', 'bogota-v3.0'])(
    'takes new counts in the dialect of %s',
    async name => {
      const feed = open(name);
      const [{id}] = (await poll(feed)).board.withEbikes;
      feed.setCounts(id, {ebikes: 41, classic: 42, docks: 43});
      expect((await poll(feed)).board.byId.get(id)).toMatchObject({
        ebikes: 41,
        classic: 42,
        docksAvailable: 43,
      });
    },
  );
});
