import {
  infoRow,
  perType,
  stationFile,
  statusRow,
} from '../../../test/feed/gbfs';
import {pass, setUpFeed} from '../../../test/feed/openFeed';

let host, phone;
beforeEach(() => {
  ({host, phone} = setUpFeed());
});

const nameOfA = () => phone.feed.board.byId.get('a').name;

function listStations(...ids) {
  host.info = ids.map(id => infoRow(id));
  host.status = ids.map(id => statusRow(id));
}

async function reopenAfterHours(hours) {
  jest.setSystemTime(Date.now() + hours * 3_600_000);
  await phone.open();
}

describe('station information', () => {
  it('is kept for 24 hours, across restarts', async () => {
    await phone.open();
    host.info = [infoRow('a', {name: 'Renamed'})];
    await reopenAfterHours(23.9);
    expect(nameOfA()).toBe('Station a');
    await reopenAfterHours(0.2);
    expect(nameOfA()).toBe('Renamed');
    expect(host.count('station_information')).toBe(2);
  });

  it('stays, and holds no counts back, while its replacement fails', async () => {
    await phone.open();
    host.faults.station_information = 'hang';
    await reopenAfterHours(25);
    expect(phone.feed.health.stale).toBe(false);
    await pass(300);
    expect(nameOfA()).toBe('Station a');
    expect(phone.onError).not.toHaveBeenCalled();
    expect(host.count('station_information')).toBe(2);
  });

  it('stays when its replacement lacks most of the stations', async () => {
    listStations('a', 'b', 'c');
    await phone.open();
    host.info.length = 1;
    await reopenAfterHours(25);
    expect(host.count('station_information')).toBe(2);
    expect(phone.freeIds).toEqual(['a', 'b', 'c']);
  });

  it('is fetched early for a new station', async () => {
    await phone.open();
    listStations('a', 'new');
    await pass(61);
    expect(phone.freeIds).toEqual(['a', 'new']);
    expect(host.count('station_status')).toBe(2);
  });

  it('is fetched only each 10 minutes for an id that stays unknown', async () => {
    host.status.push(statusRow('orphan'));
    await phone.open();
    await pass(590);
    expect(host.count('station_information')).toBe(1);
    await pass(300);
    expect(host.count('station_information')).toBe(2);
  });

  it('never leaves the map blank when every id changes', async () => {
    await phone.open();
    phone.renders.length = 0;
    listStations('z');
    host.faults.station_information = 500;
    await pass(61);
    expect(phone.freeIds).toEqual(['a']);
    expect(phone.feed.health.failure).toBe('refused');
    host.faults = {};
    await pass(15);
    expect(phone.freeIds).toEqual(['z']);
    expect(phone.renders.every(({board}) => board.free.length)).toBe(true);
  });

  it('is an error when it shares no id with the counts', async () => {
    host.status = [statusRow('z')];
    await phone.open();
    expect(phone.feed.board).toBeNull();
    expect(phone.feed.health.failure).toBe('empty');
  });
});

describe('a file that has moved', () => {
  it.each([
    ['is gone', 404, 61, []],
    ['hangs', 'hang', 106, [['timeout']]],
    ['is frozen', {body: stationFile([statusRow('a')])}, 241, []],
  ])('is found when its old address %s', async (_, fault, seconds, errors) => {
    await phone.open();
    host.folder = 'v2';
    host.faults.moved = fault;
    host.status = [statusRow('a', {num_bikes_available: 9})];
    await pass(seconds);
    expect(phone.feed.board.byId.get('a').classic).toBe(7);
    expect(phone.feed.health.failure).toBeNull();
    expect(phone.onError.mock.calls).toEqual(errors);
  });
});

describe('when vehicle_types.json fails', () => {
  beforeEach(() => {
    host.faults.vehicle_types = 404;
  });

  it('subtraction stands in until it is back', async () => {
    host.status = [statusRow('a', perType({classic: 1, ebike: 2}))];
    await phone.open();
    expect(phone.feed.board.byId.get('a').classic).toBe(0);
    host.faults = {};
    await pass(661);
    expect(phone.feed.board.byId.get('a').classic).toBe(1);
  });

  it('a feed that depends on it fails, and is not said to lack e-bikes', async () => {
    const fields = {num_ebikes_available: undefined, ...perType({ebike: 2})};
    host.status = [statusRow('a', fields)];
    await phone.open();
    expect(phone.feed.board).toBeNull();
    expect(phone.feed.health.failure).toBe('refused');
  });
});
