import {gbfsFile} from '../../../test/feed/gbfs';
import {readDiscovery} from './readDiscovery';

const listAt = base => ({
  feeds: ['station_information', 'station_status'].map(name => ({
    name,
    url: `${base}/${name}`,
  })),
});
const statusUrl = (data, feedUrl = 'https://feed.example/gbfs.json') =>
  readDiscovery(gbfsFile(data), feedUrl).status;

const wanted = listAt('https://feed.example');
const other = listAt('https://other.example');

it.each([
  ['the one list of 3.0', wanted],
  ['English among languages', {fr: other, en: wanted}],
  ['the first whole list otherwise', {en: {feeds: []}, nb: wanted, fr: other}],
  ['an http address over https', listAt('http://feed.example')],
])('reads %s', (_, data) => {
  expect(statusUrl(data)).toBe('https://feed.example/station_status');
});

it('follows http only from a feed that is itself on http', () => {
  const base = 'http://feed.example';
  expect(statusUrl(listAt(base), base)).toBe(`${base}/station_status`);
});

it.each([{}, {en: {feeds: wanted.feeds.slice(1)}}, listAt('file:///feed')])(
  'refuses %j',
  data => expect(() => statusUrl(data)).toThrow('unreadable'),
);
