import {
  createAppStore,
  riderDataCleared,
  savedDeleted,
  savedRestored,
  settingsChanged,
  stationSaved,
  storageSkipped,
  walkRouted,
} from '.';
import {free} from '../../test/fakes/stations';
import {memoryStorage} from '../../test/fakes/storage';

const KEY = 'persist:rider';

// As riders' phones hold it. Never edit this: add a fixture for each new format.
const FORMAT_1 = String.raw`{"settings":"{\"isMember\":true,\"longWalkMin\":20,\"units\":\"km\",\"onboarded\":true,\"filter\":\"free\",\"theme\":\"light\",\"language\":\"es\"}","saved":"[{\"id\":\"0b9f6c52-6f0e-4a55-9d0c-2f1f3f1c7a10\",\"stationId\":\"1786000000000000001\",\"stationName\":\"Elm St\",\"lat\":40.7,\"lon\":-74,\"label\":\"Café 🚲\",\"createdAt\":\"2027-01-08T12:00:00.000Z\"}]","_persist":"{\"version\":1,\"rehydrated\":true}"}`;

const oak = free('Oak', {lat: 40.71, lon: -74});
const settle = () => jest.advanceTimersByTimeAsync(100);

async function open(storage, usesMetric = false) {
  const onWriteFailure = jest.fn();
  const store = createAppStore({
    storage,
    locale: {usesMetric: () => usesMetric},
    onWriteFailure,
  });
  await settle();
  return {...store, onWriteFailure};
}

beforeEach(() => {
  jest.useFakeTimers();
  // redux-persist logs each fault that these tests cause.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

test('format 1 opens whole', async () => {
  const {getState} = await open(memoryStorage({[KEY]: FORMAT_1}));
  expect(getState().storage).toBe('ready');
  expect(getState().settings).toEqual(
    JSON.parse(JSON.parse(FORMAT_1).settings),
  );
  expect(getState().saved).toEqual(JSON.parse(JSON.parse(FORMAT_1).saved));
});

test.each([
  [true, 'km'],
  [false, 'mi'],
])('a metric region (%s) starts in %s', async (usesMetric, units) => {
  expect(
    (await open(memoryStorage(), usesMetric)).getState().settings.units,
  ).toBe(units);
});

test('a read that takes a minute is waited for', async () => {
  const storage = memoryStorage();
  storage.getItem.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 60_000, FORMAT_1)),
  );
  const {getState} = await open(storage);
  await jest.advanceTimersByTimeAsync(59_000);
  expect(storage.setItem).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(2000);
  expect(getState().saved).toHaveLength(1);
});

test.each([
  ['fails', FORMAT_1, true],
  ['is cut short', FORMAT_1.slice(0, 200)],
  ['has a broken station', FORMAT_1.replace('40.7', 'null')],
  ['has an unknown theme', FORMAT_1.replace('light', 'neon')],
  ['is from a later release', FORMAT_1.replace('version\\":1', 'version\\":2')],
])(
  'a read that %s is written over only by clearing',
  async (_, stored, fails = false) => {
    const storage = memoryStorage({[KEY]: stored});
    if (fails) {
      storage.getItem.mockRejectedValue(new Error('busy'));
    }
    const {getState, dispatch} = await open(storage);
    expect(getState().storage).toBe('unreadable');

    [
      storageSkipped(),
      settingsChanged({onboarded: true}),
      stationSaved(oak),
    ].forEach(dispatch);
    await settle();
    expect(storage.items.get(KEY)).toBe(stored);

    dispatch(riderDataCleared({units: 'mi'}));
    await settle();
    expect(JSON.parse(storage.items.get(KEY)).saved).toBe('[]');
  },
);

test('a failed write is reported, and can be tried again', async () => {
  const storage = memoryStorage();
  const {dispatch, onWriteFailure} = await open(storage);
  storage.setItem.mockRejectedValueOnce(new Error('full'));
  dispatch(stationSaved(oak));
  await settle();
  expect(storage.items.get(KEY)).not.toContain('Oak');

  onWriteFailure.mock.calls[0][0]();
  expect(storage.items.get(KEY)).toContain('Oak');
});

test('a station is saved once, and an undone delete returns to its place', async () => {
  jest.setSystemTime(new Date('2027-02-01'));
  const {getState, dispatch} = await open(memoryStorage({[KEY]: FORMAT_1}));
  const [elm] = getState().saved;
  [
    stationSaved(oak),
    stationSaved(oak),
    savedDeleted(elm.id),
    savedRestored(elm),
  ].forEach(dispatch);
  expect(getState().saved.map(({label}) => label)).toEqual(['Café 🚲', 'Oak']);
});

test('the start of a routed walk is never stored', async () => {
  const storage = memoryStorage();
  const {dispatch} = await open(storage);
  dispatch(
    walkRouted({
      from: {lat: 40.1234, lon: -73.5678},
      stationId: 'oak',
      distanceM: 1,
      durationS: 1,
    }),
  );
  dispatch(stationSaved(oak));
  await settle();
  expect(storage.items.get(KEY)).toContain('Oak');
  expect(storage.items.get(KEY)).not.toContain('40.1234');
});
