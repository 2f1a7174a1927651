import {recordedBoard, recordedText} from '../../../test/feed/recordings';
import {describeWithData} from '../../../test/support/describeWithData';
import {encodeSnapshot} from './cacheFormat';
import {readCounts} from './counts';
import {readEnvelope} from './envelope';
import {readDiscovery} from './readDiscovery';
import {readStations} from './readStations';
import {isStale} from './schedule';
import {toSnapshot} from './snapshot';

/** As if fetched at the moment of recording. */
function countsOf(recording) {
  const text = recordedText(recording, 'station_status');
  const now = readEnvelope(text).lastUpdated * 1000;
  const reply = {text, servedAt: now, receivedAt: now};
  return {now, counts: readCounts(reply, new Map())};
}

describeWithData('recorded feeds', () => {
  it.each([
    ['new-york-2027-01-02', 2520, 285, 1850, 'open'],
    ['new-york-v2.3', 2411, 225, 1713, 'open'],
    ['new-york-closed', 2357, 0, 0, 'closed'],
    ['new-york-frozen', 2306, 158, 1435, 'open'],
    ['new-york-orphan-id', 2217, 186, 1555, 'open'],
    ['chicago', 1811, 278, 412, 'open'],
    ['montreal', 1032, 59, 590, 'open'],
    ['bogota-v3.0', 6, 0, 1, 'open'],
    ['oslo', 250, 0, 0, 'noEbikeCounts'],
  ])('%s has %d stations, %d free and %d paid', (recording, ...expected) => {
    const {stations, free, withEbikes, condition} = recordedBoard(recording);
    const paid = withEbikes.length - free.length;
    expect([stations.length, free.length, paid, condition]).toEqual(expected);
  });

  it.each([
    ['W 56 St & 8 Ave', 'paid'],
    ['8 Ave & W 55 St', 'free'],
    ['E 25 St & 2 Ave', 'none'],
  ])('where two counts disagree, %s is %s', (name, category) => {
    const {stations} = recordedBoard('new-york-v2.3');
    expect(stations.find(each => each.name === name).category).toBe(category);
  });

  it.each([
    ['new-york-frozen', true],
    ['new-york-2027-01-02', false],
    ['new-york-closed', false],
    ['montreal', false],
  ])('%s is stale on arrival: %p', (recording, expected) => {
    const {now, counts} = countsOf(recording);
    expect(isStale(counts.asOf, now)).toBe(expected);
  });

  it.each([
    ['new-york-v2.3', '/bkn/en/vehicle_types.json'],
    ['bogota-v3.0', '/v3.0/vehicle_types'],
  ])('%s lists its files', (recording, path) => {
    const text = recordedText(recording, 'gbfs');
    const {vehicleTypes} = readDiscovery(text, 'https://feed.example');
    expect(vehicleTypes).toContain(path);
  });

  it('New York’s cache is far below Android’s cap', () => {
    const recording = 'new-york-2027-01-02';
    const text = recordedText(recording, 'station_information');
    const catalog = {stations: readStations(text), kinds: new Map()};
    const snapshot = toSnapshot(catalog, countsOf(recording).counts);
    expect(encodeSnapshot(snapshot).length).toBeLessThan(350_000);
  });
});
