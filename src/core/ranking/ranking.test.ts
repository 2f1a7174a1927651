import {checkNearest, orStraightLines, withCutOffDemoted} from '.';
import {fakeStreets} from '../../../test/fakes/router';
import {free, offset} from '../../../test/fakes/stations';

const here = {lat: 40.7, lon: -74};
const stations = Array.from({length: 60}, (_, i) =>
  free(`s${i}`, offset(here, 100 + i * 100)),
);

test('checking goes on past cut-off stations until enough can be walked to', async () => {
  const overTheRiver = stations.slice(0, 20).map(({id}) => id);
  const checked = await checkNearest(
    fakeStreets(overTheRiver),
    here,
    stations,
    3,
  );
  expect(checked.size).toBeLessThan(30);
  expect(
    withCutOffDemoted(stations, checked)
      .slice(0, 3)
      .map(({id}) => id),
  ).toEqual(['s20', 's21', 's22']);
});

test.each([
  [
    'by distance, with the cut-off one last',
    [500, 3000, 1200, 900],
    's0 s2 s3 s1 s4',
  ],
  [
    'by walk when the nearest is cut off',
    [null, 3000, 1200, 900],
    's3 s2 s1 s0 s4',
  ],
])('checked stations are listed %s', (_, walks, order) => {
  const checked = new Map(
    walks.map((walkM, i) => [
      `s${i}`,
      {walkM, cutOff: walkM === null || walkM === 3000},
    ]),
  );
  expect(
    withCutOffDemoted(stations.slice(0, 5), checked)
      .map(({id}) => id)
      .join(' '),
  ).toBe(order);
});

test('unreadable streets leave the straight-line answer', async () => {
  const damaged = {nearest: () => Promise.reject(new Error('damaged'))};
  expect(await orStraightLines(damaged).nearest(here, stations)).toEqual({
    place: stations[0],
    walkM: null,
    cutOff: false,
  });
});
