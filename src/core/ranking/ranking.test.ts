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

test('a cut-off station stands where its walk belongs', () => {
  const walks = [
    [null, true],
    [3000, true],
    [900, false],
    [3500, false],
  ];
  const checked = new Map(
    walks.map(([walkM, cutOff], i) => [`s${i}`, {walkM, cutOff}]),
  );
  expect(
    withCutOffDemoted(stations.slice(0, 5), checked).map(({id}) => id),
  ).toEqual(['s2', 's1', 's3', 's0', 's4']);
});

test('unreadable streets leave the straight-line answer', async () => {
  const damaged = {nearest: () => Promise.reject(new Error('damaged'))};
  expect(await orStraightLines(damaged).nearest(here, stations)).toEqual({
    place: stations[0],
    walkM: null,
    cutOff: false,
  });
});
