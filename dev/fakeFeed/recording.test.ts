import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {createFakeFeed, listRecordings, recordedSource} from '.';

const THEN = 1_700_000_000;
const NOW = 1_900_000_000;
const asText = seconds => new Date(seconds * 1000).toISOString();
const fileOf = (updated, ...reports) => ({
  last_updated: updated,
  data: {stations: reports.map(time => ({last_reported: time}))},
});

let parent;

beforeEach(() => {
  parent = mkdtempSync(path.join(tmpdir(), 'recordings-'));
});

afterEach(() => rmSync(parent, {recursive: true}));

function record(files) {
  const folder = path.join(parent, 'town');
  mkdirSync(folder);
  for (const [name, content] of Object.entries(files)) {
    const json = JSON.stringify(content);
    writeFileSync(
      path.join(folder, name),
      name.endsWith('.gz') ? gzipSync(json) : json,
    );
  }
  const feed = createFakeFeed(recordedSource(folder));
  return name =>
    JSON.parse(
      feed.answer(new URL(`http://127.0.0.1/town/${name}.json`), NOW * 1000)
        .body,
    );
}

it('moves every time by one offset, but for "never"', () => {
  const get = record({
    'station_information.json': fileOf(THEN - 60),
    'station_status.json': fileOf(THEN, THEN - 5, THEN - 30_000, 86400),
  });
  expect(get('station_information')).toEqual(fileOf(NOW - 60));
  expect(get('station_status')).toEqual(
    fileOf(NOW, NOW - 5, NOW - 30_000, 86400),
  );
});

it('keeps RFC 3339 times as text', () => {
  const get = record({
    'station_status.json': fileOf(asText(THEN), asText(THEN - 5)),
  });
  expect(get('station_status')).toEqual(fileOf(asText(NOW), asText(NOW - 5)));
});

it('writes its own gbfs.json, which names no live host', () => {
  const get = record({
    'gbfs.json': {data: {en: {feeds: [{url: 'https://live.example/a.json'}]}}},
    'gbfs_versions.json': fileOf(THEN),
    'station_information.json': fileOf(THEN),
    'station_status.json': fileOf(THEN),
  });
  expect(get('gbfs').data.en.feeds.map(({url}) => url)).toEqual([
    'http://127.0.0.1/town/station_status.json',
    'http://127.0.0.1/town/station_information.json',
  ]);
});

it('steps through snapshots, one a call, and starts over', () => {
  const get = record({
    '100_status.json.gz': fileOf(THEN, THEN - 1),
    '200_status.json.gz': fileOf(THEN + 900, THEN + 898),
  });
  const nextAge = () =>
    NOW - get('station_status').data.stations[0].last_reported;
  expect([nextAge(), nextAge(), nextAge()]).toEqual([1, 2, 1]);
});

it('lists only the folders that hold a feed', () => {
  record({'station_status.json': fileOf(THEN)});
  mkdirSync(path.join(parent, 'schemas'));
  writeFileSync(path.join(parent, 'README.md'), '');
  expect(listRecordings(parent)).toEqual(['town']);
});
