import {once} from 'node:events';
import {createServer} from 'node:http';
import axios from 'axios';
import {createOsrmRouter, RouteError} from '.';

const FROM = {lat: 40.7359123, lon: -73.9911456};
const TO = {lat: 40.74, lon: -73.98};
const step = (type, modifier, name, distance) => ({
  name,
  distance,
  maneuver: {type, modifier, bearing_after: 30},
});
const ANSWER = {
  code: 'Ok',
  waypoints: [{distance: 4}, {distance: 9}],
  routes: [
    {
      geometry: '_p~iF~ps|U_ulLnnqC',
      legs: [
        {
          steps: [
            step('depart', 'right', 'Broadway', 300.4),
            step('turn', 'slight left', '', 99.4),
            step('new name', undefined, 'Park Avenue', 400.2),
            step('arrive', 'left', 'Park Avenue', 0),
          ],
        },
      ],
    },
  ],
};

let respond;
let requests;
let router;
const server = createServer((request, response) => {
  requests.push(request);
  respond(response);
});
const reply = (status, body) => response =>
  response
    .writeHead(status)
    .end(typeof body === 'string' ? body : JSON.stringify(body));

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  router = createOsrmRouter({walk: `${origin}/on-foot`, ride: `${origin}/`});
});
beforeEach(() => {
  requests = [];
  respond = reply(200, ANSWER);
});
afterAll(() => server.close().closeAllConnections());

test('sends the two points and nothing else', async () => {
  await router.route('walk', FROM, TO);
  await router.route('ride', FROM, TO);
  const query =
    '-73.99115,40.73591;-73.98000,40.74000?steps=true&overview=full';
  expect(requests.map(({url}) => url)).toEqual([
    `/on-foot/route/v1/foot/${query}`,
    `/route/v1/bike/${query}`,
  ]);
});

test('reads the route, and times it at the pace of the app', async () => {
  expect(await router.route('walk', FROM, TO)).toMatchObject({
    distanceM: 800,
    durationS: 600,
    polyline: ANSWER.routes[0].geometry,
    steps: [
      {maneuver: 'depart', street: 'Broadway', bearing: 30, distanceM: 300},
      {maneuver: 'slightLeft', street: null, way: 'path', distanceM: 100},
      {maneuver: 'straight', street: 'Park Avenue', distanceM: 400},
    ],
  });
});

test.each([
  ['no route', reply(400, {code: 'NoRoute'}), 'unreachable'],
  [
    'an end moved far away',
    reply(200, {...ANSWER, waypoints: [{distance: 4}, {distance: 9000}]}),
    'endOffMap',
  ],
  [
    'a route by ferry',
    reply(200, {...ANSWER, routes: [{legs: [{steps: [{mode: 'ferry'}]}]}]}),
    'unreachable',
  ],
  ['a refused query', reply(400, {code: 'InvalidQuery'}), 'connection'],
  ['a busy server', reply(429, ''), 'connection'],
  ['a Wi-Fi login page', reply(200, '<html>'), 'connection'],
  [
    'a route with no steps',
    reply(200, {...ANSWER, routes: [{geometry: '', legs: [{steps: []}]}]}),
    'connection',
  ],
  ['a dropped connection', response => response.destroy(), 'connection'],
])('gives the reason for %s', async (_, behaviour, reason) => {
  respond = behaviour;
  await expect(router.route('walk', FROM, TO)).rejects.toMatchObject({reason});
});

test('gives up on a slow server', async () => {
  respond = () => {};
  const hurry = axios.interceptors.request.use(config => ({
    ...config,
    timeout: config.timeout / 200,
  }));
  await expect(router.route('walk', FROM, TO)).rejects.toMatchObject({
    reason: 'connection',
  });
  axios.interceptors.request.eject(hurry);
});

test('a cancelled request is not a failure of the connection', async () => {
  const controller = new AbortController();
  respond = () => controller.abort();
  await expect(
    router.route('walk', FROM, TO, controller.signal),
  ).rejects.not.toBeInstanceOf(RouteError);
});
