import fc from 'fast-check';
import {distanceBetween, isRealMove, nearestFirst} from '.';
import {offset} from '../../../test/fakes/stations';

const here = {lat: 40.7, lon: -74};
const point = fc.record({
  lat: fc.integer({min: 4059000, max: 4093000}).map(n => n / 1e5),
  lon: fc.integer({min: -7412000, max: -7380000}).map(n => n / 1e5),
});

test('nearestFirst orders as sorting by great-circle distance does', () => {
  fc.assert(
    fc.property(
      point,
      fc.array(point, {maxLength: 200, size: 'max'}),
      (from, places) => {
        const metres = place => distanceBetween(from, place);
        expect([...nearestFirst(from, places)].map(metres)).toEqual(
          places.map(metres).sort((a, b) => a - b),
        );
      },
    ),
    {seed: 1},
  );
});

test.each([
  ['wandering within its error', 10, 40, 10, false],
  ['a block further on', 10, 80, 10, true],
  ['a rough fix some way off', 10, 150, 500, false],
  ['a sharp fix after a rough one', 500, 20, 10, true],
])('isRealMove: %s', (_, settledError, metres, error, expected) => {
  const settled = {...here, source: 'gps', accuracyM: settledError};
  expect(
    isRealMove(settled, {
      ...offset(here, metres),
      source: 'gps',
      accuracyM: error,
    }),
  ).toBe(expected);
});
