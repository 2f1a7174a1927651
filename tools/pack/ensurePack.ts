import {mkdirSync} from 'node:fs';
import type {City} from '../../src/core/city';
import type {Bounds} from '../../src/core/geo';
import {TILE_FORMAT_VERSION} from '../../src/core/map';
import type {PackManifest, PartManifest} from '../../src/core/pack';
import {STREET_FORMAT_VERSION} from '../../src/core/routing';
import {buildStreets, readShores, type StreetWay} from '../streets';
import {buildTiles, type Basemap} from '../tiles';
import {withFolderLock} from './folderLock';
import {packFolder} from './packFolder';
import {withProgress, type Report} from './progress';
import {findPart, publish, writePart, type WriteFile} from './writePack';

export interface PackSource<Data> {
  /** Names the source, and changes when it does. */
  id: string;
  /** Called only when its half of the pack has to be built. */
  open(report: Report): Promise<Data>;
}

export interface PackRecipe {
  city: City;
  tiles: PackSource<Basemap>;
  streets: PackSource<Iterable<StreetWay>>;
}

interface PartBuilder<Data, Index> {
  part: 'tiles' | 'streets';
  formatVersion: number;
  build(
    data: Data,
    bounds: Bounds,
    write: WriteFile,
    report: Report,
  ): Index | Promise<Index>;
}

/** Our own errors are whole sentences. `fetch` keeps its reason in `cause`. */
function reasonFor(error: unknown): string {
  const {message, code, cause} = error as NodeJS.ErrnoException;
  const reason = message || code || 'the data is damaged';
  return cause && !reason.endsWith('.')
    ? `${reason}: ${reasonFor(cause)}`
    : reason;
}

async function ensurePart<Data, Index>(
  city: City,
  source: PackSource<Data>,
  {part, formatVersion, build}: PartBuilder<Data, Index>,
): Promise<PartManifest<Index>> {
  const pack = packFolder(city.id);
  const order = {part, formatVersion, source: source.id, bounds: city.bounds};
  return (
    findPart<Index>(pack, order) ??
    withProgress(`${city.name} ${part}`, report =>
      writePart(pack, order, async write =>
        build(await source.open(report), city.bounds, write, report),
      ).catch(cause => {
        throw new Error(
          `Could not build the ${part} of ${city.name} from ${source.id}: ${reasonFor(cause)}`,
          {cause},
        );
      }),
    )
  );
}

/**
 * Builds each half of a city's pack that is missing, outdated or damaged. Until
 * both are done, the last good pack stays as it was.
 */
export async function ensurePack({
  city,
  tiles,
  streets,
}: PackRecipe): Promise<PackManifest> {
  const {id: cityId, bounds} = city;
  const pack = packFolder(cityId);
  mkdirSync(pack, {recursive: true});
  let basemap: Promise<Basemap> | undefined;
  const openBasemap = (report: Report) => (basemap ??= tiles.open(report));
  // The streets need the basemap too, so that no point snaps across water.
  const streetsAndShores = {
    id: `${streets.id} and the shores of ${tiles.id}`,
    open: async (report: Report) => ({
      ways: await streets.open(report),
      shores: await readShores(await openBasemap(report), bounds),
    }),
  };
  return withFolderLock(pack, async () => {
    const manifest = {
      cityId,
      bounds,
      tiles: await ensurePart(
        city,
        {id: tiles.id, open: openBasemap},
        {
          part: 'tiles',
          formatVersion: TILE_FORMAT_VERSION,
          build: buildTiles,
        },
      ),
      streets: await ensurePart(city, streetsAndShores, {
        part: 'streets',
        formatVersion: STREET_FORMAT_VERSION,
        build: ({ways, shores}, _, write, report) => {
          report('joining them into a network');
          return buildStreets(ways, bounds, write, shores);
        },
      }),
    };
    publish(pack, manifest);
    return manifest;
  });
}
