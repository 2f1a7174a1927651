import {planTrip, totalOf} from '.';
import {fakeRouter, fakeStreets} from '../../../test/fakes/router';
import {
  boardOf,
  classicOnly,
  docksOnly,
  free,
  offset,
  paid,
} from '../../../test/fakes/stations';

const rider = {lat: 40.7, lon: -74};
const north = metres => offset(rider, metres);
const pickup = classicOnly('Pickup', north(160));
const dock = docksOnly('Dock', north(1760));
const target = free('Target', north(2000));

async function plan(stations, {cutOff, router = fakeRouter()} = {}) {
  const board = boardOf(...stations);
  const trip = await planTrip(
    {router, streets: fakeStreets(cutOff), board},
    'bikeNearby',
    rider,
    board.byId.get('target'),
  );
  return {
    ...trip,
    stops: trip.plan.legs.map(({kind, to}) => `${kind} ${to.id}`).join(', '),
  };
}

test('walks, rides and walks, with a minute each to unlock and dock', async () => {
  const trip = await plan([pickup, dock, target]);
  expect(trip.stops).toBe('walk pickup, ride dock, walk target');
  expect(totalOf(trip.plan.legs).durationS / 60).toBeCloseTo(
    2 + 1 + 8 + 1 + 3,
    1,
  );
});

test.each([
  ['is free too', free('Closer', north(1900))],
  ['is full', docksOnly('Closer', north(1900), {docks: 0})],
  [
    'lists docks but takes no returns',
    docksOnly('Closer', north(1900), {returning: false}),
  ],
  ['is cut off', docksOnly('Over', north(1900))],
  [
    'has classics but is not renting',
    classicOnly('Closer', north(50), {renting: false}),
  ],
  ['has classics but is cut off', classicOnly('Over', north(50))],
])('passes over a closer station that %s', async (_, closer) => {
  const {stops} = await plan([pickup, dock, target, closer], {
    cutOff: ['over'],
  });
  expect(stops).toBe('walk pickup, ride dock, walk target');
});

test('docks at another free station when nothing else is within 500 m', async () => {
  const {stops} = await plan([
    pickup,
    target,
    free('Other', north(1800)),
    docksOnly('Far', north(1490)),
  ]);
  expect(stops).toBe('walk pickup, ride other, walk target');
});

test('a paid target is its own dock', async () => {
  const {stops} = await plan([pickup, dock, paid('Target', target)]);
  expect(stops).toBe('walk pickup, ride target');
});

test.each([
  ['noClassic', [dock, target]],
  ['noDock', [pickup, target]],
  ['walkingFaster', [classicOnly('Both', north(1800)), target]],
  // The ride gains 90 s, and unlocking and docking take 120.
  ['walkingFaster', [classicOnly('Pickup', north(1560)), dock, target]],
])('gives the walk and %s', async (noRide, stations) => {
  expect(await plan(stations)).toMatchObject({noRide, stops: 'walk target'});
});

test('a refusing router is not mistaken for a missing bike route', async () => {
  const router = Object.assign(fakeRouter(), {fault: 'refuse'});
  await expect(plan([pickup, dock, target], {router})).rejects.toMatchObject({
    reason: 'connection',
  });
});
