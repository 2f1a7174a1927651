import {
  arrivalGuidance,
  currentStep,
  findBackups,
  findShortcut,
  finishLeg,
  followRider,
  newsOf,
  planTrip,
  remainderOf,
  rerouteLeg,
  startTrip,
  threatTo,
} from '.';
import {fakeStreets} from '../../../test/fakes/router';
import {
  boardOf,
  classicOnly,
  docksOnly,
  free,
  offset,
  paid,
} from '../../../test/fakes/stations';

const start = {lat: 40.7, lon: -74};
const at = (northM, eastM = 0, accuracyM = 0) => ({
  ...offset(offset(start, northM), eastM, 90),
  source: 'gps',
  accuracyM,
});
const stations = [
  classicOnly('Pickup', at(160)),
  docksOnly('Dock', at(1760)),
  free('Target', at(2000)),
  docksOnly('Spare', at(2000, 300)),
  free('Backup', at(2000, 600)),
  paid('Toll', at(400, 900)),
];
const boardWith = (changes = {}) =>
  boardOf(...stations.map(each => ({...each, ...changes[each.id]})));
const board = boardWith();
const streets = fakeStreets();
const stopsOf = plan =>
  plan.legs.map(({kind, to}) => `${kind} ${to.id}`).join(', ');

async function tripTo(mode, from = board) {
  const {plan} = await planTrip(
    {router: streets, streets, board: from},
    mode,
    start,
    from.byId.get('target'),
  );
  return startTrip(plan);
}

describe('following', () => {
  test('knows the step and what remains', async () => {
    const trip = followRider(await tripTo('walk'), at(1200, 20), board);
    expect(remainderOf(trip).distanceM).toBeCloseTo(800, -1);
    expect(remainderOf(trip).durationS).toBeCloseTo(600, -1);
    expect(currentStep(trip.legs[0], trip.shareDone)).toEqual({
      index: 1,
      leftM: expect.closeTo(800, -1),
    });
  });

  test.each([
    [28, 0, 1],
    [45, 0, 0],
    [45, 20, 1],
    [900, 3000, 0],
  ])(
    '%i m short with an error of %i m is on leg %i',
    async (short, error, legIndex) => {
      expect(
        followRider(await tripTo('walk'), at(2000 - short, 0, error), board),
      ).toMatchObject({legIndex});
    },
  );

  test.each([
    [45, 0, false],
    [60, 0, true],
    [60, 15, false],
  ])(
    '%i m aside with an error of %i m has strayed: %s',
    async (aside, error, strayed) => {
      expect(
        followRider(await tripTo('walk'), at(500, aside, error), board)
          .strayedAt !== null,
      ).toBe(strayed);
    },
  );

  test('a new route for a leg that has since ended is dropped', async () => {
    const trip = await tripTo('bikeNearby');
    const riding = finishLeg(trip);
    expect(rerouteLeg(riding, trip.legs[0], {})).toBe(riding);
  });

  test('an empty pickup or a full dock does not end its leg', async () => {
    const trip = await tripTo('bikeNearby');
    expect(followRider(trip, at(160), board).legIndex).toBe(1);
    expect(
      followRider(trip, at(160), boardWith({pickup: {classic: 0}})).legIndex,
    ).toBe(0);
    expect(
      followRider(finishLeg(trip), at(1760), boardWith({dock: {docks: 0}}))
        .legIndex,
    ).toBe(1);
  });

  test('a phone unlocked mid-ride is on the ride, though its rider took the last classic', async () => {
    expect(
      followRider(
        await tripTo('bikeNearby'),
        at(900),
        boardWith({pickup: {classic: 0}}),
      ).legIndex,
    ).toBe(1);
  });

  test('riding past the target is not arriving', async () => {
    expect(
      followRider(finishLeg(await tripTo('bikeNearby')), at(2000), board)
        .legIndex,
    ).toBe(1);
  });
});

describe('threats', () => {
  test.each([
    [{target: {classic: 1}}, 'targetPaid'],
    [{target: {ebikes: 0}}, 'targetEmpty'],
    [{target: {renting: false}}, 'targetClosed'],
    [{target: {id: 'gone'}}, 'targetClosed'],
    [{pickup: {classic: 0}}, 'pickupEmpty'],
    [{dock: {docks: 0}}, 'dockFull'],
    [{target: {ebikes: 1}}, null],
  ])('%j is %s', async (changes, threat) => {
    expect(threatTo(await tripTo('bikeNearby'), boardWith(changes), true)).toBe(
      threat,
    );
  });

  test('a pickup left behind and a non-member’s lost free ride are none', async () => {
    const riding = finishLeg(await tripTo('bikeNearby'));
    expect(
      threatTo(
        riding,
        boardWith({pickup: {classic: 0}, target: {classic: 1}}),
        false,
      ),
    ).toBeNull();
  });

  test('a paid target that turns free must no longer be its own dock', async () => {
    const trip = await tripTo('bikeNearby', boardWith({target: {classic: 1}}));
    expect(threatTo(trip, board, true)).toBe('dockTurnedFree');
  });

  test.each([
    [{}, null],
    [{ebikes: 1}, {kind: 'taken', count: 1}],
    [{ebikes: 5}, {kind: 'added', count: 3}],
    [{classic: 1}, {kind: 'turnedPaid'}],
  ])('news of %j', (target, news) => {
    expect(
      newsOf(board.byId.get('target'), boardWith({target}).byId.get('target')),
    ).toEqual(news);
  });
});

describe('backups', () => {
  const situation = (trip, from, changes) => ({
    streets,
    trip,
    from,
    board: boardWith(changes),
    isMember: true,
    longWalkMin: 12,
  });
  const backups = async (...parts) =>
    (await findBackups(situation(...parts))).map(stopsOf);

  test('are the best free and the closest paid station from here', async () => {
    const trip = await tripTo('walk');
    expect(await backups(trip, at(300), {target: {classic: 1}})).toEqual([
      'walk backup',
      'walk toll',
    ]);
    expect(await backups(trip, at(1900), {target: {classic: 1}})).toEqual([
      'walk backup',
      'walk target',
    ]);
  });

  test('lead a rider on the bike to a dock first, however far off it is', async () => {
    const riding = finishLeg(await tripTo('bikeNearby'));
    const changes = {target: {ebikes: 0}, spare: {docks: 0}};
    expect(await backups(riding, at(1990, 590), changes)).toEqual([
      'ride target, walk backup',
      'ride toll',
    ]);
  });

  test('keep the target when only the dock has failed', async () => {
    const riding = finishLeg(await tripTo('bikeNearby'));
    expect((await backups(riding, at(900), {dock: {docks: 0}}))[0]).toBe(
      'ride spare, walk target',
    );
  });

  test.each([
    [700, 'walk toll'],
    [850, null],
  ])(
    'a newly free station must save three minutes: %i m along gives %s',
    async (along, stops) => {
      const trip = followRider(await tripTo('walk'), at(along), board);
      const now = situation(trip, at(along), {toll: {classic: 0}});
      const plan = await findShortcut(now, [now.board.byId.get('toll')]);
      expect(plan && stopsOf(plan)).toBe(stops);
    },
  );
});

test.each([
  ['target', 'fresh', true, 'free'],
  ['target', 'fresh', false, 'nonMember'],
  ['target', 'checking', true, 'checking'],
  ['target', 'unconfirmed', true, 'unconfirmed'],
  ['toll', 'fresh', true, 'paid'],
  ['dock', 'fresh', false, 'none'],
  ['gone', 'fresh', true, 'none'],
])(
  'arriving at %s with %s counts (member: %s) says %s',
  (id, counts, isMember, guidance) => {
    expect(arrivalGuidance(board.byId.get(id), counts, isMember)).toBe(
      guidance,
    );
  },
);
