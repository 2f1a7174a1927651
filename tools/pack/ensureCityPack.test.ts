import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {sliceIntoTiles} from '../../dev/demoTown/townBasemap';
import {createTileReader} from '../../src/core/map';
import {readBundledPack} from '../../src/core/pack';
import {createStreets} from '../../src/core/routing';
import {
  inspectLabels,
  osmFile,
  pmtilesFile,
  riverTown,
  riverTownFeatures,
  riverTownWays,
  startSourceServer,
  townPoint,
} from '../../test/mapSources';
import {assertPackIsCurrent, openPack, packFolder} from '.';
import {ensureCityPack} from './ensureCityPack';

const basemap = sliceIntoTiles(riverTownFeatures);
const streets = osmFile(riverTownWays);
const settings = process.env;
let tiles, scratch, server, progress;

beforeAll(async () => {
  tiles = await pmtilesFile(basemap, riverTown.bounds);
});

beforeEach(async () => {
  scratch = fs.mkdtempSync(path.join(tmpdir(), 'dockluck-'));
  process.env = {
    ...settings,
    DOCKLUCK_PACKS: path.join(scratch, 'packs'),
    DOCKLUCK_DATA: scratch,
  };
  server = await startSourceServer({
    tiles,
    streets,
    'new-tiles': tiles,
    'new-streets': streets,
  });
  progress = jest.spyOn(process.stderr, 'write').mockReturnValue(true);
});

afterEach(async () => {
  progress.mockRestore();
  process.env = settings;
  await server.close();
  fs.rmSync(scratch, {recursive: true});
});

function build(names = {}, city = riverTown) {
  const source = part => ({
    file: `map/${part}`,
    url: `${server.origin}/${names[part] ?? part}`,
  });
  return ensureCityPack(city, {
    tiles: source('tiles'),
    streets: source('streets'),
  });
}

const inPack = (...names) => path.join(packFolder(riverTown.id), ...names);
const requested = () => [
  ...new Set(server.requests.splice(0).map(({name}) => name)),
];
const savedManifest = () =>
  JSON.parse(fs.readFileSync(inPack('manifest.json'), 'utf8'));

async function expectWorking(pack = openPack(riverTown.id)) {
  const {labels} = await inspectLabels(
    createTileReader(pack.tiles),
    riverTown.centre,
    16,
    256,
  );
  expect(labels.map(({text}) => text)).toContain('12th Ave');
  const walk = await createStreets(pack.streets).route(
    'walk',
    townPoint(0, 0),
    townPoint(130, 650),
  );
  expect(walk.distanceM).toBeCloseTo(663, -1);
}

describe('from the addresses', () => {
  test('builds a working pack, reading the archive by ranges alone', async () => {
    await build();
    await expectWorking();
    expect(server.requests.filter(({range}) => !range)).toEqual([
      {name: 'streets'},
    ]);
    expect(progress.mock.calls.join()).toMatch(/River Town tiles: built in/);
  });

  test('rides out a passing server error', async () => {
    server.faults.tiles = 'failsOnce';
    await build();
    await expectWorking();
  });

  const fault = kind => name => (server.faults[name] = kind);
  const serve = make => async name => (server.files[name] = await make());
  test.each([
    ['tiles', 'are not found', serve(() => null), /answered 404/],
    ['tiles', 'come with no ranges', fault('ignoresRanges'), /range requests/],
    ['tiles', 'break off', fault('cutsOff'), /other side closed/],
    ['tiles', 'are cut short', serve(() => tiles.subarray(0, -9)), /cut short/],
    ['tiles', 'are a web page', serve(() => Buffer.from('<html>')), /PMTiles/],
    [
      'tiles',
      'lack a zoom',
      serve(() => pmtilesFile(basemap, riverTown.bounds, [11, 12])),
      /zooms 11 to 14/,
    ],
    [
      'tiles',
      'are of elsewhere',
      serve(() => pmtilesFile(sliceIntoTiles([]), riverTown.bounds)),
      /no streets/,
    ],
    ['tiles', 'are unreachable', () => server.close(), /ECONNREFUSED/],
    ['streets', 'are not found', serve(() => null), /answered 404/],
    ['streets', 'break off', fault('cutsOff'), /download was cut short/],
    [
      'streets',
      'are cut short',
      serve(() => streets.subarray(0, -9)),
      /cut off/,
    ],
    ['streets', 'are unreachable', () => server.close(), /fetch failed/],
  ])(
    'says so and keeps the last pack when the %s %s',
    async (part, _, spoil, reason) => {
      const good = await build();
      await spoil(`new-${part}`);
      const attempt = build({[part]: `new-${part}`});
      await expect(attempt).rejects.toThrow(
        `the ${part} of River Town from ${server.origin}/new-${part}`,
      );
      await expect(attempt).rejects.toThrow(reason);
      expect(savedManifest()).toEqual(good);
      await expectWorking();
    },
  );

  test('after a bad download, builds only the streets again', async () => {
    server.files.streets = Buffer.from('<html>Sign in to this network</html>');
    await expect(build()).rejects.toThrow(/not an OpenStreetMap/);
    expect(() => assertPackIsCurrent(riverTown)).toThrow(
      /missing. Run `npm run map:build`/,
    );
    progress.mockClear();
    server.files.streets = streets;
    await build();
    expect(progress.mock.calls.join().match(/\w+: built/g)).toEqual([
      'streets: built',
    ]);
    await expectWorking();
  });
});

describe('a second build', () => {
  let first;
  beforeEach(async () => {
    first = await build();
    requested();
  });

  test('does nothing, and needs no connection', async () => {
    expect(await build()).toEqual(first);
    expect(requested()).toEqual([]);
  });

  test('mends a damaged half', async () => {
    fs.writeFileSync(inPack(first.tiles.folder, 'neighbourhoods.json'), '{');
    expect(await build()).toEqual(first);
    expect(requested()).toEqual(['tiles']);
    await expect(
      openPack(riverTown.id).tiles.read('neighbourhoods'),
    ).resolves.toHaveProperty('rows');
  });

  test('follows new bounds, reuses the download, and clears the old files', async () => {
    const grown = {...riverTown, bounds: {...riverTown.bounds, north: 10.05}};
    expect(() => assertPackIsCurrent(grown)).toThrow(/outdated/);
    await build({}, grown);
    assertPackIsCurrent(grown);
    expect(requested()).toEqual(['tiles']);
    expect(fs.existsSync(inPack(first.tiles.folder))).toBe(false);
  });

  test('replaces a half in an older format, which the app refuses', async () => {
    for (const file of [inPack('manifest.json'), inPack('tiles.receipt')]) {
      fs.writeFileSync(
        file,
        fs
          .readFileSync(file, 'utf8')
          .replace(/"formatVersion":\d+/, '"formatVersion":0'),
      );
    }
    expect(() => openPack(riverTown.id)).toThrow('npm run map:build');
    expect(() => assertPackIsCurrent(riverTown)).toThrow(/outdated/);
    await build();
    expect(requested()).toEqual(['tiles']);
    await expectWorking();
  });

  test('waits for one in another process, and takes over when that is killed', async () => {
    const script = `require('./tools/pack').ensurePack({
      city: ${JSON.stringify(riverTown)},
      tiles: {id: 'slow', open: () => new Promise(done => setTimeout(done, 60000))},
      streets: {id: 'never reached'},
    })`;
    const rival = spawn(process.execPath, ['-r', 'tsx/cjs', '-e', script], {
      env: process.env,
    });
    expect(String(await once(rival.stderr, 'data'))).toMatch('tiles: building');
    const waiting = build({tiles: 'new-tiles'});
    await expectWorking();
    await new Promise(resolve => setTimeout(resolve, 300));
    expect(requested()).toEqual([]);
    rival.kill('SIGKILL');
    await waiting;
    expect(requested()).toEqual(['new-tiles']);
    expect(fs.readdirSync(inPack()).join()).not.toMatch(/claim|draft/);
  });
});

test('builds that start together do the work once', async () => {
  const [first, ...others] = await Promise.all([build(), build(), build()]);
  expect(others).toEqual([first, first]);
  expect(progress.mock.calls.join().match(/tiles: built/g)).toHaveLength(1);
});

test("the generated index serves a phone's bundle", async () => {
  await build();
  await expectWorking(readBundledPack(require(inPack('index.js'))));
});

test('the data folder is used in place of the addresses, and must be complete', async () => {
  ['map', 'feeds'].forEach(name => fs.mkdirSync(path.join(scratch, name)));
  fs.writeFileSync(path.join(scratch, 'map/tiles'), tiles.subarray(0, -9));
  await expect(build()).rejects.toThrow(/streets is missing/);
  fs.writeFileSync(path.join(scratch, 'map/streets'), streets);
  await expect(build()).rejects.toThrow(/map\/tiles .* cut short/);
  fs.writeFileSync(path.join(scratch, 'map/tiles'), tiles);
  await build();
  await expectWorking();
  expect(requested()).toEqual([]);
});
