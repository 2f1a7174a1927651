import {NOW_S, statusRow} from '../../../test/feed/gbfs';
import {pass, setUpFeed} from '../../../test/feed/openFeed';

const HOUR_MS = 3_600_000;
const PAID = [statusRow('a', {num_bikes_available: 5})];

let host, phone;
beforeEach(() => {
  ({host, phone} = setUpFeed());
});

const ageS = () => Math.round((Date.now() - phone.feed.health.asOf) / 1000);

describe('the age of the data', () => {
  it('turns stale by itself at 3 minutes, in a single render', async () => {
    await phone.open();
    await phone.setConnected(false);
    phone.renders.length = 0;
    await pass(179);
    expect(phone.renders).toEqual([]);
    await pass(2);
    expect(phone.renders.map(({health}) => health.stale)).toEqual([true]);
  });

  it('counts a sleep, during which no timer ran', async () => {
    await phone.open();
    await phone.setAppState('background');
    host.faults.all = 'hang';
    jest.setSystemTime(Date.now() + 175_000);
    await phone.setAppState('active');
    expect(phone.feed.health.stale).toBe(false);
    await pass(6);
    expect(phone.feed.health.stale).toBe(true);
  });

  it.each([
    ['last_updated 2 minutes behind', 120, 120, 0],
    ['last_updated 4 minutes behind', 240, 240, 240],
    ['reports 9 minutes behind', 0, 540, 0],
    ['reports frozen for 8 hours', 0, 28_800, 28_800],
  ])('with %s', async (_, updatedAgo, reportedAgo, age) => {
    host.statusFields = {last_updated: NOW_S - updatedAgo};
    host.status = [statusRow('a', {last_reported: NOW_S - reportedAgo})];
    await phone.open();
    expect(ageS()).toBe(age);
    expect(phone.feed.health.stale).toBe(age > 0);
  });

  it.each([
    [HOUR_MS, true],
    [-HOUR_MS, true],
    [HOUR_MS, false],
  ])('is right with the feed %p ms ahead (Date: %p)', async (ms, sendsDate) => {
    Object.assign(host, {aheadMs: ms, sendsDate});
    await phone.open();
    expect(ageS()).toBe(0);
    expect(phone.feed.health.stale).toBe(false);
    expect(phone.feed.health.clockOffsetMs).toBeCloseTo(-ms, -3);
  });

  it('is unknown, so stale, once the phone’s clock is set back', async () => {
    await phone.open();
    await phone.setConnected(false);
    jest.setSystemTime(Date.now() - HOUR_MS);
    host.aheadMs = HOUR_MS;
    await phone.open();
    expect(phone.feed.health.stale).toBe(true);
    await phone.setConnected(true);
    expect(phone.feed.health.stale).toBe(false);
  });
});

describe('the order of answers', () => {
  it('ignores one older than the one held, whose age runs on', async () => {
    await phone.open();
    host.aheadMs = -90_000;
    host.status = PAID;
    await pass(61);
    expect(phone.freeIds).toEqual(['a']);
    expect(ageS()).toBe(61);
    expect(phone.onError).not.toHaveBeenCalled();
  });

  it.each([
    ['last_updated', {statusFields: {last_updated: NOW_S + 86_400}}],
    ['the server’s whole clock', {aheadMs: HOUR_MS}],
  ])('takes new answers after %s was in the future', async (_, mistake) => {
    Object.assign(host, mistake);
    await phone.open();
    Object.assign(host, {statusFields: {}, aheadMs: 0, status: PAID});
    await pass(61);
    expect(phone.freeIds).toEqual([]);
  });
});

describe('the cache', () => {
  it('shows the last answer and its age before any reply', async () => {
    await phone.open();
    const {board} = phone.feed;
    phone.close();
    await pass(600);
    host.faults.all = 'hang';
    await phone.open();
    expect(phone.feed.board).toEqual(board);
    expect(ageS()).toBe(600);
    expect(host.inFlight).toEqual(['station_status']);
    const shown = phone.renders.filter(each => each.board === phone.feed.board);
    expect(shown[0].health.stale).toBe(true);
  });

  it('is written after the counts are shown, or on leaving', async () => {
    await phone.open();
    expect(phone.freeIds).toEqual(['a']);
    expect(phone.stored.size).toBe(0);
    await phone.setAppState('background');
    expect(phone.stored.size).toBe(1);
  });

  it('is keyed by the feed’s address', async () => {
    await phone.open();
    await phone.setConnected(false);
    phone.services.feedUrl = 'https://other.example/gbfs.json';
    await phone.open();
    expect(phone.stored.size).toBe(1);
    expect(phone.feed.board).toBeNull();
  });

  it.each([
    ['is damaged', 'getItem', async () => '{"version":1,"header":[]'],
    ['cannot be read', 'getItem', () => Promise.reject(new Error('I/O'))],
    ['never answers', 'getItem', () => new Promise(() => {})],
    ['cannot be written', 'setItem', () => Promise.reject(new Error('Full'))],
  ])('does not stop the feed when it %s', async (_, method, behaviour) => {
    phone.services.storage[method] = behaviour;
    await phone.open();
    await pass(1);
    expect(phone.freeIds).toEqual(['a']);
    expect(phone.onError).not.toHaveBeenCalled();
  });

  it('never replaces a fetched answer, however late it is read', async () => {
    await phone.open();
    await pass(1);
    phone.services.storage.getItem = key =>
      new Promise(resolve => setTimeout(resolve, 9000, phone.stored.get(key)));
    host.status = PAID;
    await phone.open();
    await pass(15);
    expect(phone.freeIds).toEqual([]);
  });

  it('is cleared along with a waiting write, and the screen keeps its data', async () => {
    await phone.open();
    await pass(1);
    expect(phone.stored.size).toBe(1);
    await phone.refresh();
    await phone.feed.clearCache();
    await pass(1);
    await phone.setAppState('background');
    expect(phone.stored.size).toBe(0);
    expect(phone.freeIds).toEqual(['a']);
  });
});
