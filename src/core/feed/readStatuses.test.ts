import {
  NOW_S,
  perType,
  stationFile,
  statusRow,
  VEHICLE_TYPES_FILE,
} from '../../../test/feed/gbfs';
import {MAX_FILE_SIZE} from './limits';
import {readStatuses} from './readStatuses';
import {readVehicleTypes} from './readVehicleTypes';

const kinds = readVehicleTypes(VEHICLE_TYPES_FILE);
const read = (...rows) => readStatuses(stationFile(rows), kinds);
const readOne = fields => read(statusRow('a', fields)).statusById.get('a');
const idsOf = file => Array.from(file.statusById.keys());

describe('the counts rule', () => {
  it.each([
    ['subtracts', 7, 2, undefined, [2, 5]],
    ['floors at 0', 1, 2, undefined, [2, 0]],
    ['takes missing and negative as 0', null, -3, undefined, [0, 0]],
    ['prefers the per-type classics', 2, 2, {classic: 1, ebike: 1}, [2, 1]],
    ['believes a per-type 0', 3, 2, {classic: 0, ebike: 3}, [2, 0]],
    ['subtracts beside an unknown type', 5, 2, {classic: 0, new: 3}, [2, 3]],
    ['subtracts when no type is listed', 5, 2, {}, [2, 3]],
    ['reads types alone', 9, null, {classic: 1, ebike: 3, scooter: 5}, [3, 1]],
    ['takes scooters for neither', 8, null, {ebike: 3, scooter: 5}, [3, 0]],
  ])('%s', (_, total, ebikeField, types, expected) => {
    const {ebikes, classic} = readOne({
      num_bikes_available: total,
      num_ebikes_available: ebikeField,
      ...(types && perType(types)),
    });
    expect([ebikes, classic]).toEqual(expected);
  });

  it('does not take a misspelt bicycle for a scooter', () => {
    const misspelt = readVehicleTypes(
      VEHICLE_TYPES_FILE.replace('bicycle', 'bike'),
    );
    const fields = {
      num_bikes_available: 3,
      num_ebikes_available: undefined,
      ...perType({classic: 1, ebike: 2}),
    };
    const {statusById} = readStatuses(
      stationFile([statusRow('a', fields)]),
      misspelt,
    );
    expect(statusById.get('a').classic).toBe(1);
  });

  it('tells no e-bikes from no e-bike counts', () => {
    const has = count =>
      read(statusRow('a', {num_ebikes_available: count})).hasEbikeCounts;
    expect([has(0), has(undefined)]).toEqual([true, false]);
  });
});

describe('the same record in another form', () => {
  it.each([
    {num_bikes_available: '2', num_ebikes_available: ' 2 '},
    {num_docks_available: '9.0'},
    {num_bikes_available: undefined, num_vehicles_available: 2},
    {is_renting: true, is_returning: true},
    {is_renting: '1', is_returning: 'True'},
    {station_id: ' a '},
    {last_reported: NOW_S * 1000 + 999},
    {last_reported: String(NOW_S)},
    {last_reported: '2027-01-15T08:00:00Z'},
    {last_reported: '2027-01-15T13:30:00+0530'},
    {last_reported: '2027-01-15 03:00:00.591234-05:00'},
  ])('%j', fields => {
    expect(readOne({last_reported: NOW_S, ...fields})).toEqual({
      stationId: 'a',
      ebikes: 2,
      classic: 0,
      docksAvailable: 9,
      isRenting: true,
      isReturning: true,
      lastReported: NOW_S,
    });
  });

  it('after a byte-order mark', () => {
    const text = `\ufeff${stationFile([statusRow('a')])}`;
    expect(idsOf(readStatuses(text, kinds))).toEqual(['a']);
  });

  it('with ids as numbers, even past 2^53', () => {
    const ids = ['7', '1854538169357726138', '1854538169357726139'];
    const quoted = stationFile(ids.map(id => statusRow(id)));
    const bare = quoted.replace(/"(\d+)"/g, '$1');
    expect(idsOf(readStatuses(bare, kinds))).toEqual(ids);
  });
});

it.each([undefined, null, 0, 86400, 'soon', '2027-01-15T08:00:00', 1e300])(
  'takes a last_reported of %p as never',
  time => expect(readOne({last_reported: time}).lastReported).toBeNull(),
);

it('has a station that is not installed neither rent nor take returns', () => {
  expect(readOne({is_installed: 0})).toMatchObject({
    isRenting: false,
    isReturning: false,
  });
});

it('counts a repeated id once, by its later report', () => {
  const rows = [0, 30].map(n =>
    statusRow('a', {last_reported: NOW_S + n, num_docks_available: n}),
  );
  for (const file of [read(rows[0], rows[1]), read(rows[1], rows[0])]) {
    expect([...file.statusById.values()]).toMatchObject([{docksAvailable: 30}]);
  }
});

it('skips malformed records one by one', () => {
  const malformed = [
    null,
    'text',
    [],
    statusRow(undefined),
    statusRow('no flag', {is_renting: undefined}),
    statusRow('no count', {num_bikes_available: 'many'}),
    statusRow('absurd', {num_ebikes_available: 1e9}),
  ];
  expect(idsOf(read(...malformed, statusRow('good')))).toEqual(['good']);
  expect(() => read(...malformed)).toThrow('unreadable');
});

it('refuses an oversized file without parsing it', () => {
  const text = '['.repeat(MAX_FILE_SIZE + 1);
  expect(() => readStatuses(text, kinds)).toThrow('tooLarge');
});
