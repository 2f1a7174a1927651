import {readSwitches} from './switches';

const read = query => readSwitches(`http://127.0.0.1:5173/?${query}`);

it.each(['40.7,-74', ' 40.7 , -74.0 ', '%2B40.7%2C-74'])(
  'reads at=%s as a point',
  at => {
    expect(read(`at=${at}`)).toEqual({
      locationState: 'precise',
      position: {lat: 40.7, lon: -74},
    });
  },
);

it.each(['denied', 'Blocked', 'approximate', 'NOFIX'])('reads at=%s', at => {
  expect(read(`at=${at}`)).toEqual({locationState: at.toLowerCase()});
});

it.each(['home', '40.7', '40.7,', '91,0', '0,181', '40,7,-74,0'])(
  'refuses at=%s, saying what is allowed',
  at => {
    expect(() => read(`at=${at}`)).toThrow(/LAT,LON.*denied/);
  },
);

it('takes a feed by its address or its path', () => {
  expect(read('feed=https://feed.example/gbfs.json').feedUrl).toBe(
    'https://feed.example/gbfs.json',
  );
  expect(read('feed=/feeds/oslo/gbfs.json').feedUrl).toBe(
    'http://127.0.0.1:5173/feeds/oslo/gbfs.json',
  );
});

it.each(['localhost:8080/gbfs.json', 'http://'])('refuses feed=%s', feed => {
  expect(() => read(`feed=${feed}`)).toThrow(/http or https/);
});

it('sets nothing without switches', () => {
  expect(read('')).toEqual({});
});
