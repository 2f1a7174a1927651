import {act} from '@testing-library/react-native';
import fc from 'fast-check';
import {NOW_S, stationFile, statusRow} from '../../../test/feed/gbfs';
import {pass, setUpFeed} from '../../../test/feed/openFeed';

let host, phone;
beforeEach(() => {
  ({host, phone} = setUpFeed());
});

const pollTimes = () =>
  host.requests
    .filter(({file}) => file === 'station_status')
    .map(({at}) => Math.round(at / 1000 - NOW_S));

describe('polling', () => {
  it('opens in two round trips, then asks for the status alone each minute', async () => {
    host.latencyMs = 1000;
    await phone.open();
    expect(phone.feed.board).toBeNull();
    await pass(2);
    expect(phone.freeIds).toEqual(['a']);

    host.requests.length = 0;
    host.status = [statusRow('a', {num_bikes_available: 3})];
    await pass(125);
    expect(pollTimes()).toEqual([62, 123]);
    expect(host.requests).toHaveLength(2);
    expect(phone.freeIds).toEqual([]);
  });

  it.each([
    [0, 60],
    [undefined, 60],
    [10, 60],
    [120, 120],
    ['90', 90],
    [86400, 60],
  ])('takes a ttl of %p as %p seconds', async (ttl, seconds) => {
    host.statusFields = {ttl};
    await phone.open();
    await pass(seconds + 1);
    expect(pollTimes()).toEqual([0, seconds]);
  });

  it('pauses in the background and fetches at once on return', async () => {
    await phone.open();
    await phone.setAppState('background');
    await pass(130);
    await phone.setAppState('active');
    await pass(61);
    expect(pollTimes()).toEqual([0, 130, 190]);
  });

  it('drops a request that the background interrupts, with no error', async () => {
    host.faults.all = 'hang';
    await phone.open();
    await phone.setAppState('background');
    expect(host.inFlight).toEqual([]);
    await pass(30);
    expect(phone.onError).not.toHaveBeenCalled();
    expect(phone.feed.health.failure).toBeNull();
  });

  it('waits while offline and fetches when the connection is back', async () => {
    await phone.open();
    await phone.setConnected(false);
    await pass(100);
    expect(phone.feed.health.offline).toBe(true);
    await phone.setConnected(true);
    expect(pollTimes()).toEqual([0, 100]);
    expect(phone.onError).not.toHaveBeenCalled();
  });

  it('sends no cookies', async () => {
    await phone.open();
    const flags = host.requests.map(({config}) => config.withCredentials);
    expect(flags).toEqual([false, false, false, false]);
  });
});

describe('an outage', () => {
  it('is retried after 15, 30, 60 and 60 seconds, and reported once', async () => {
    await phone.open();
    host.faults.all = 503;
    await pass(226);
    expect(pollTimes()).toEqual([0, 60, 75, 105, 165, 225]);
    expect(phone.onError.mock.calls).toEqual([['refused']]);

    host.faults = {};
    await pass(60);
    expect(phone.feed.health.failure).toBeNull();
    host.faults.all = 'drop';
    await pass(75);
    expect(pollTimes().slice(6)).toEqual([285, 345, 360]);
    expect(phone.onError.mock.calls).toEqual([['refused'], ['unreachable']]);
  });

  it.each([
    ['a 404', 404, 'refused'],
    ['a dropped connection', 'drop', 'unreachable'],
    ['a Wi-Fi login page', {body: '<html>Sign in</html>'}, 'unreadable'],
    ['an empty body', {body: ''}, 'unreadable'],
    [
      'a body cut short',
      {body: stationFile([statusRow('a')]).slice(0, -9)},
      'unreadable',
    ],
    ['an empty station list', {body: stationFile([])}, 'empty'],
    ['too many stations', {body: stationFile(Array(30_001))}, 'tooLarge'],
  ])('keeps the old data after %s', async (_, fault, failure) => {
    await phone.open();
    const {board, health} = phone.feed;
    host.faults.station_status = fault;
    await pass(61);
    expect(phone.feed.board).toBe(board);
    expect(phone.feed.health).toEqual({...health, failure});
  });

  it('times out at 15 seconds, and stays known while the retry runs', async () => {
    host.faults.all = 'hang';
    await phone.open();
    await pass(14);
    expect(phone.feed.health.failure).toBeNull();
    await pass(1);
    expect(phone.feed.health.failure).toBe('timeout');
    await pass(16);
    expect(host.inFlight).toEqual(['gbfs']);
    expect(phone.feed.health.failure).toBe('timeout');
  });

  it('stops a download as soon as it shows itself too large', async () => {
    host.faults.all = 'hang';
    await phone.open();
    const {onDownloadProgress} = host.requests[0].config;
    setTimeout(() => onDownloadProgress({loaded: 8192, total: 500_000_000}));
    await pass(0);
    expect(host.inFlight).toEqual([]);
    expect(phone.feed.health.failure).toBe('tooLarge');
  });
});

describe('a manual refresh', () => {
  it('fetches during a backoff, and reports each of its failures once', async () => {
    host.faults.all = 500;
    await phone.open();
    expect(await phone.refresh()).toEqual({result: false});
    expect(await phone.refresh()).toEqual({result: false});
    expect(phone.onError).toHaveBeenCalledTimes(3);

    host.faults = {};
    expect(await phone.refresh()).toEqual({result: true});
    expect(phone.freeIds).toEqual(['a']);
    host.faults.all = 500;
    await phone.refresh();
    await pass(20);
    expect(phone.onError).toHaveBeenCalledTimes(4);
    expect(new Set(phone.renders.map(({refresh}) => refresh)).size).toBe(1);
  });

  it('ends no sooner than its counts are shown', async () => {
    await phone.open();
    phone.rerender();
    host.status = [statusRow('a', {num_bikes_available: 3})];
    // No timer runs here, so a render that waits for one would be too late.
    await act(() => phone.feed.refresh());
    expect(phone.freeIds).toEqual([]);
  });

  it('replaces a poll that hangs', async () => {
    host.faults.all = 'hang';
    await phone.open();
    host.faults = {};
    expect(await phone.refresh()).toEqual({result: true});
    expect(host.inFlight).toEqual([]);
  });

  it('shares one fetch between quick taps', async () => {
    await phone.open();
    host.latencyMs = 2000;
    const taps = [await phone.refresh(), await phone.refresh()];
    await pass(3);
    expect(taps).toEqual([{result: true}, {result: true}]);
    expect(host.count('station_status')).toBe(2);
  });

  it('fails at once when offline', async () => {
    await phone.open();
    await phone.setConnected(false);
    expect(await phone.refresh()).toEqual({result: false});
    expect(phone.onError.mock.calls).toEqual([['unreachable']]);
    expect(host.count('station_status')).toBe(1);
  });

  it('is not a good fetch when the background interrupts it', async () => {
    await phone.open();
    host.latencyMs = 2000;
    const outcome = await phone.refresh();
    await phone.setAppState('background');
    expect(outcome).toEqual({result: false});
    expect(phone.onError).not.toHaveBeenCalled();
  });
});

it('never runs two polls, and always recovers, in any order of events', async () => {
  const events = {
    wait5: () => pass(5),
    wait20: () => pass(20),
    wait60: () => pass(60),
    leave: () => phone.setAppState('background'),
    return: () => phone.setAppState('active'),
    disconnect: () => phone.setConnected(false),
    connect: () => phone.setConnected(true),
    refresh: () => phone.refresh(),
    restart: () => phone.open(),
    clear: () => phone.feed.clearCache(),
    fail: () => (host.faults = {all: 500}),
    hang: () => (host.faults = {station_status: 'hang'}),
    loseNames: () => (host.faults.station_information = 500),
    move: () => (host.folder += 'x'),
    heal: () => (host.faults = {}),
  };
  const order = fc.array(fc.constantFrom(...Object.keys(events)), {
    maxLength: 25,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(order, async names => {
      ({host, phone} = setUpFeed());
      host.latencyMs = 3000;
      phone.stored.set('saved', 'the rider’s own');
      await phone.open();
      for (const name of [...names, 'heal', 'connect', 'return']) {
        await events[name]();
        const polls = host.inFlight.filter(file => file === 'station_status');
        expect(polls.length).toBeLessThanOrEqual(1);
      }

      await pass(100);
      expect(phone.feed.health).toMatchObject({failure: null, stale: false});
      host.requests.length = 0;
      await pass(130);
      const [first, second] = pollTimes();
      expect(second - first).toBe(63);
      expect(phone.stored.get('saved')).toBe('the rider’s own');

      phone.close();
      host.requests.length = 0;
      await pass(70);
      expect(host.requests).toEqual([]);
    }),
    {seed: 7, numRuns: 60},
  );
});
