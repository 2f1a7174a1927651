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
  threatsTo,
  withTargetTurnedFree,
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

  test('a leg ends on leaving its stop, unless the stop was of no use', async () => {
    const trip = await tripTo('bikeNearby');
    const pass = counts =>
      [at(160), at(230)].reduce(
        (each, fix) => followRider(each, fix, counts),
        trip,
      );
    expect(followRider(trip, at(140), board)).toMatchObject({
      legIndex: 0,
      standingAt: 'stop',
    });
    expect(pass(board)).toMatchObject({legIndex: 1, standingAt: null});
    expect(pass(boardWith({pickup: {classic: 0}})).legIndex).toBe(0);
  });

  test('reaching a paid target that is its own dock is arriving', async () => {
    const counts = boardWith({target: {classic: 1}});
    const riding = finishLeg(await tripTo('bikeNearby', counts));
    expect(followRider(riding, at(2000), counts)).toMatchObject({
      legIndex: 2,
      standingAt: null,
    });
  });

  test('a target that turned free is not docked at unasked', async () => {
    const riding = finishLeg(
      await tripTo('bikeNearby', boardWith({target: {classic: 1}})),
    );
    expect(followRider(riding, at(1980), board)).toMatchObject({
      legIndex: 1,
      standingAt: 'target',
    });
  });

  test('a rough fix near the pickup does not end the walk to it', async () => {
    const trip = followRider(await tripTo('bikeNearby'), at(70, 0, 65), board);
    expect(followRider(trip, at(75, 0, 5), board)).toMatchObject({
      legIndex: 0,
      standingAt: null,
    });
  });

  test('a wandering fix takes no progress back, and turning round does', async () => {
    const trip = followRider(await tripTo('walk'), at(1010), board);
    expect(followRider(trip, at(990), board).shareDone).toBe(trip.shareDone);
    expect(followRider(trip, at(900), board).shareDone).toBeCloseTo(0.45);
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

  test('reaching the target with no dock seen is not yet arriving', async () => {
    const trip = await tripTo('bikeNearby');
    for (const pocketed of [
      trip,
      followRider(trip, at(160), board),
      finishLeg(trip),
    ]) {
      expect(followRider(pocketed, at(2000), board)).toMatchObject({
        legIndex: 1,
        standingAt: 'target',
      });
    }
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
    [{dock: {ebikes: 1}}, 'dockTurnedFree'],
    [{target: {classic: 1}, dock: {docks: 0}}, 'targetPaid,dockFull'],
    [{target: {ebikes: 1}}, ''],
  ])('%j is %s', async (changes, threats) => {
    expect(
      threatsTo(await tripTo('bikeNearby'), boardWith(changes), true).join(),
    ).toBe(threats);
  });

  test('a pickup left behind and a non-member’s lost free ride are none', async () => {
    const riding = finishLeg(await tripTo('bikeNearby'));
    expect(
      threatsTo(
        riding,
        boardWith({pickup: {classic: 0}, target: {classic: 1}}),
        false,
      ),
    ).toEqual([]);
  });

  test('a paid target that turns free is no dock, and can be lost again', async () => {
    const whenPaid = boardWith({target: {classic: 1}});
    const trip = withTargetTurnedFree(
      await tripTo('bikeNearby', whenPaid),
      board,
    );
    expect(threatsTo(trip, board, true)).toEqual(['dockTurnedFree']);
    expect(threatsTo(trip, whenPaid, true)).toEqual(['targetPaid']);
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

  test.each([
    ['pickup', 0, 160, {target: {ebikes: 0}}, /^ride /],
    ['pickup', 0, 160, {pickup: {classic: 0}}, /^walk /],
    ['dock', 1, 1740, {dock: {docks: 0}}, /^ride /],
  ])(
    'at the %s (leg %i, %i m) with %j all match %s',
    async (_, legIndex, metres, changes, opening) => {
      const trip = followRider(
        {...(await tripTo('bikeNearby')), legIndex},
        at(metres),
        board,
      );
      const plans = await backups(trip, at(metres), changes);
      expect(plans).toEqual([
        expect.stringMatching(opening),
        expect.stringMatching(opening),
      ]);
    },
  );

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
