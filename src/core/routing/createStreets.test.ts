import {at, drawStreets, street} from '../../../test/streets/drawStreets';

// Ten streets each way, one through the middle of each piece.
const MARKS = Array.from({length: 10}, (_, i) => 500 + i * 1000);
const GRID = MARKS.flatMap(mark => [
  street(`Street ${mark}`, MARKS.map(x => `${x},${mark}`).join(' ')),
  street(`Avenue ${mark}`, MARKS.map(y => `${mark},${y}`).join(' ')),
]);
const SHORT = ['walk', at(600, 500), at(1400, 500)] as const;
const LONG = ['walk', at(500, 500), at(9500, 9500)] as const;

/** Every look at the clock finds that a whole slice of time has gone. */
function slowPhone() {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
}

afterEach(() => jest.restoreAllMocks());

test('reads only the pieces that a search reaches, and each once', async () => {
  const {streets, reads} = drawStreets(GRID);
  expect(reads).toEqual([]);
  await Promise.all([streets.route(...SHORT), streets.route(...SHORT)]);
  expect(reads).toEqual(['walk-0', 'walk-1']);
});

test('lets go of the pieces that it used longest ago', async () => {
  const {streets, reads} = drawStreets(GRID);
  for (const place of MARKS.flatMap(y => MARKS.map(x => at(x, y)))) {
    await streets.survey(place, []);
  }
  reads.length = 0;
  await streets.survey(at(9500, 9500), []);
  await streets.survey(at(500, 500), []);
  expect(reads).toEqual(['walk-0']);
});

test('a failed read fails that call and no later one', async () => {
  const {streets, part} = drawStreets(GRID);
  jest.spyOn(part, 'read').mockRejectedValueOnce(new Error('Unreadable'));
  await expect(streets.route(...SHORT)).rejects.toThrow('Unreadable');
  expect((await streets.route(...SHORT)).distanceM).toBe(800);
});

test('a long search lets timers run, and stops when one cancels it', async () => {
  const {streets, reads} = drawStreets(GRID);
  const controller = new AbortController();
  const timer = setInterval(() => reads.length > 5 && controller.abort(), 0);
  slowPhone();
  await expect(streets.route(...LONG, controller.signal)).rejects.toThrow(
    'cancelled',
  );
  clearInterval(timer);
  expect(reads.length).toBeLessThan(10);
});

test('a call that is already cancelled reads nothing', async () => {
  const {streets, reads} = drawStreets(GRID);
  await expect(streets.route(...SHORT, AbortSignal.abort())).rejects.toThrow(
    'cancelled',
  );
  expect(reads).toEqual([]);
});

test('interleaved calls give what each gives alone', async () => {
  const places = [at(4500, 3200), at(700, 2500)];
  const calls = [
    streets => streets.route(...LONG),
    streets => streets.route('walk', ...places),
    streets => streets.survey(at(2500, 2500), places),
    streets => streets.nearest(at(3500, 500), places),
  ];
  const alone = [];
  for (const call of calls) {
    alone.push(await call(drawStreets(GRID).streets));
  }
  const {streets} = drawStreets(GRID);
  slowPhone();
  expect(await Promise.all(calls.map(call => call(streets)))).toEqual(alone);
});
