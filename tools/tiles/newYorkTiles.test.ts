import {readFileSync} from 'node:fs';
import {
  createTileReader,
  LABEL_SETS,
  loadNeighbourhoods,
  project,
} from '../../src/core/map';
import {inspectLabels} from '../../test/mapSources';
import {describeWithData} from '../../test/support/describeWithData';
import {dataPath} from '../dataFolder';
import {openPack} from '../pack';
import {scaled, squaresOf} from './geometry';

describeWithData("New York's tiles", () => {
  let tiles;
  let stations;

  beforeAll(() => {
    tiles = openPack('new-york').tiles;
    const file = dataPath('feeds/new-york-2027-01-02/station_information.json');
    stations = JSON.parse(readFileSync(file, 'utf8')).data.stations;
  });

  test('every stored tile can be read', async () => {
    const reader = createTileReader(tiles);
    for (const [z, range] of Object.entries(tiles.index.ranges)) {
      for (const tile of squaresOf(range)) {
        await expect(
          reader.read({z: Number(z), ...tile}),
        ).resolves.toHaveProperty('paths');
      }
    }
  });

  test.each(LABEL_SETS)(
    'no label is cut off, upside down or colliding in set $name',
    async ({zoom: z, tileSize}) => {
      const reader = createTileReader(tiles);
      for (const station of stations.filter((_, i) => i % 400 === 0)) {
        const {faults} = await inspectLabels(reader, station, z, tileSize);
        expect(faults).toEqual([]);
      }
    },
  );

  test.each([
    [14, 362],
    [15, 362],
    [16, 362],
    [17, 362],
    [18, 256],
  ])(
    'a screen on a station names a street at zoom %i with the largest tiles',
    async (z, size) => {
      const reader = createTileReader(tiles);
      const sample = stations.filter((_, i) => i % 25 === 0);
      let named = 0;
      for (const station of sample) {
        const centre = scaled(project(station), size * 2 ** z);
        const {labels} = await inspectLabels(reader, station, z, size);
        named += Number(
          labels.some(
            ({kind, x, y}) =>
              kind === 'street' &&
              Math.abs(x - centre.x) < 170 &&
              Math.abs(y - centre.y) < 230,
          ),
        );
      }
      expect(named / sample.length).toBeGreaterThan(0.97);
    },
  );

  test('every station has a neighbourhood, and none from across the Hudson', async () => {
    const neighbourhoodOf = await loadNeighbourhoods(tiles);
    const namesIn = (...regions) =>
      stations
        .filter(station => regions.includes(station.region_id))
        .map(neighbourhoodOf);
    const newJersey = new Set(namesIn('70', '311'));
    expect(stations.map(neighbourhoodOf)).not.toContain(null);
    expect(newJersey).toContain('Hoboken');
    expect(namesIn('71').filter(name => newJersey.has(name))).toEqual([]);
  });

  test.each([
    ['W 21 St & 6 Ave', 'Flatiron District'],
    ['6 Ave & 21 St', 'South Slope'],
    ['Clinton St & Newark St', 'Downtown Hoboken'],
    ['Roosevelt Island Tramway', 'Roosevelt Island'],
    ['Soissons Landing', 'Governors Island'],
    ['55 Ave & Center Blvd', 'Hunters Point'],
    ['Pier 61 at Chelsea Piers', 'Chelsea'],
  ])('%s is in %s', async (name, neighbourhood) => {
    const neighbourhoodOf = await loadNeighbourhoods(tiles);
    expect(
      neighbourhoodOf(stations.find(station => station.name === name)),
    ).toBe(neighbourhood);
  });
});
