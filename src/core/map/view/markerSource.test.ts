import Supercluster from 'supercluster';
import {distanceBetween} from '../../geo';
import {unproject} from '../mercator';
import {cameraAt, createMarkerSource, markerAt, toWorld} from '.';

const viewport = {width: 390, height: 844, top: 100, bottom: 244};
const centre = {lat: 40.75, lon: -73.98};
const at = zoom => cameraAt(centre, zoom, viewport);

/** A station at this spot of the screen at zoom 15. */
const station = (id, x, y, category = 'paid') => ({
  id,
  category,
  ebikes: 2,
  ...unproject(toWorld(at(15), {x, y})),
});
const grid = Array.from({length: 140}, (_, i) =>
  station(`s${i}`, 13 + (i % 10) * 39, 7 + Math.floor(i / 10) * 61),
);
const nearest30 = from =>
  new Set(
    grid
      .slice(0, 100)
      .sort((a, b) => distanceBetween(from, a) - distanceBetween(from, b))
      .slice(0, 30)
      .map(({id}) => id),
  );

describe('clusters', () => {
  const stations = [
    station('a', 190, 300),
    station('b', 200, 300, 'free'),
    station('c', 195, 305),
    station('d', 190, 800),
    station('e', 200, 800),
  ];

  it('form below zoom 15 and count their free stations', () => {
    expect(
      createMarkerSource(stations, []).markersAround(at(14.9), viewport),
    ).toMatchObject([
      {kind: 'cluster', stations: 3, free: 1},
      {kind: 'cluster', stations: 2, free: 0},
    ]);
  });

  it('spare a featured station', () => {
    expect(
      createMarkerSource(stations, ['b']).markersAround(at(11), viewport),
    ).toMatchObject([
      {kind: 'cluster', stations: 4, free: 0},
      {station: {id: 'b'}, featured: true},
    ]);
  });

  it('are worked out once for a zoom that is shown, and never from 15 up', () => {
    const load = jest.spyOn(Supercluster.prototype, 'load');
    const source = createMarkerSource(stations, []);
    expect(source.markersAround(at(15), viewport)).toHaveLength(5);
    expect(load).not.toHaveBeenCalled();
    source.markersAround(at(13.2), viewport);
    source.markersAround(at(13.21), viewport);
    expect(load).toHaveBeenCalledTimes(1);
  });

  it('need no stations', () => {
    expect(createMarkerSource([], []).markersAround(at(12), viewport)).toEqual(
      [],
    );
  });
});

it('draws only the stations on or near the screen', () => {
  const source = createMarkerSource(
    [station('near', -40, 300), station('far', -400, 300)],
    [],
  );
  expect(source.markersAround(at(15), viewport)).toMatchObject([
    {station: {id: 'near'}},
  ]);
});

describe('counts', () => {
  const source = createMarkerSource(
    [...grid, station('free', 21, 581, 'free')],
    [],
  );

  it('go to the 30 visible paid stations nearest a rider on screen', () => {
    const rider = station('rider', 20, 580);
    expect(source.countedIds(at(15), viewport, rider)).toEqual(
      nearest30(rider),
    );
  });

  it.each([null, station('rider', 900, 300)])(
    'go by the centre otherwise',
    rider => {
      expect(source.countedIds(at(15), viewport, rider)).toEqual(
        nearest30(centre),
      );
    },
  );

  it('go to none below zoom 15', () => {
    expect(source.countedIds(at(14.9), viewport, centre).size).toBe(0);
  });
});

describe('a tap', () => {
  const markers = createMarkerSource(
    [
      station('a', 100, 100),
      station('b', 120, 100),
      station('free', 200, 300, 'free'),
    ],
    [],
  ).markersAround(at(15), viewport);
  const tap = (x, y) => markerAt({x, y}, at(15), markers)?.station.id;

  it('has 44 points to aim at', () => {
    expect([tap(79, 79), tap(79, 121), tap(77, 100)]).toEqual([
      'a',
      'a',
      undefined,
    ]);
  });

  it('takes the nearer of two targets', () => {
    expect([tap(109, 100), tap(111, 100)]).toEqual(['a', 'b']);
  });

  it('finds a badge above its tip', () => {
    expect([tap(200, 263), tap(200, 310)]).toEqual(['free', undefined]);
  });
});
