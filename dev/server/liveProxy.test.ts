import {once} from 'node:events';
import {createServer} from 'node:http';
import {createLiveProxy, LIVE_FEED_PATH} from './liveProxy';

const PREVIEW = 'http://127.0.0.1:5173';
const DATE = 'Tue, 22 Oct 2024 10:00:00 GMT';

let server, origin, asked, files, get;

const proxied = path =>
  `${PREVIEW}/live/file?url=${encodeURIComponent(origin + path)}`;

beforeEach(async () => {
  asked = [];
  server = createServer(({url}, response) => {
    asked.push(url);
    response.writeHead(files[url] ? 200 : 503, {date: DATE}).end(files[url]);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
  const feeds = [{name: 'station_status', url: `${origin}/en/status.json`}];
  files = {
    '/gbfs.json': JSON.stringify({data: {en: {feeds}}}),
    '/en/status.json': '{"name":"Peñón"}',
    '/unlisted.json': '{}',
  };
  const proxy = createLiveProxy(`${origin}/gbfs.json`);
  get = address => proxy('GET', new URL(address, PREVIEW));
});

afterEach(() => server.close().closeAllConnections());

it("leads to the listed files, and passes on the feed's Date", async () => {
  const [{url}] = JSON.parse((await get(LIVE_FEED_PATH)).body).data.en.feeds;
  expect(url).toBe(proxied('/en/status.json'));
  expect(await get(`${url}&at=40.7,-74`)).toMatchObject({
    status: 200,
    headers: {date: DATE},
    body: '{"name":"Peñón"}',
  });
  expect(asked).toEqual(['/gbfs.json', '/en/status.json']);
});

it('serves an address that the app kept from an earlier run', async () => {
  expect((await get(proxied('/en/status.json'))).status).toBe(200);
});

it('refuses a file that gbfs.json does not list, without asking for it', async () => {
  expect((await get(proxied('/unlisted.json'))).status).toBe(403);
  expect(asked).toEqual(['/gbfs.json']);
});

it("passes on the feed's own failure", async () => {
  files = {};
  expect((await get(LIVE_FEED_PATH)).status).toBe(503);
});

it.each([
  ['is not JSON', () => (files['/gbfs.json'] = '<html>')],
  [
    'drops the connection',
    () => server.on('connection', socket => socket.destroy()),
  ],
])('answers 502 when the feed %s', async (_, breakFeed) => {
  breakFeed();
  expect((await get(LIVE_FEED_PATH)).status).toBe(502);
});
