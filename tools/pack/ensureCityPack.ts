import {existsSync, statSync} from 'node:fs';
import path from 'node:path';
import {newYork, newYorkMapSources} from '../../src/configs/city';
import type {City} from '../../src/core/city';
import type {PackManifest} from '../../src/core/pack';
import {dataPath, hasDataFolder} from '../dataFolder';
import {openLocalArchive, openRemoteArchive, readDownload} from '../sources';
import {readOsmStreets} from '../streets';
import {ensurePack, type PackRecipe, type PackSource} from './ensurePack';
import {packFolder} from './packFolder';
import type {Report} from './progress';
import {DOWNLOADS_FOLDER} from './writePack';

type MapSources = typeof newYorkMapSources;

function readStreets(file: string, {bounds}: City, report: Report) {
  return readOsmStreets(file, bounds, fraction =>
    report(`reading, ${Math.round(fraction * 100)}%`),
  );
}

function dataFile<Data>(
  name: string,
  read: (file: string, report: Report) => Promise<Data>,
): PackSource<Data> {
  const file = dataPath(name);
  if (!existsSync(file)) {
    throw new Error(
      `${file} is missing. Put it back, or set DOCKLUCK_DATA to an empty folder to download the map instead.`,
    );
  }
  const {size, mtime} = statSync(file);
  return {
    id: `${name} (${size} bytes, ${mtime.toISOString()})`,
    open: report => read(file, report),
  };
}

function fromDataFolder(city: City, {tiles, streets}: MapSources): PackRecipe {
  return {
    city,
    tiles: dataFile(tiles.file, openLocalArchive),
    streets: dataFile(streets.file, (file, report) =>
      readStreets(file, city, report),
    ),
  };
}

// An address is its own identity, so a finished pack needs no connection.
function fromAddresses(city: City, {tiles, streets}: MapSources): PackRecipe {
  const downloads = path.join(packFolder(city.id), DOWNLOADS_FOLDER);
  return {
    city,
    tiles: {id: tiles.url, open: () => openRemoteArchive(tiles.url)},
    streets: {
      id: streets.url,
      open: report =>
        readDownload(streets.url, downloads, report, file =>
          readStreets(file, city, report),
        ),
    },
  };
}

/** Reads the data folder when it is there, and otherwise the public addresses. */
export async function ensureCityPack(
  city: City,
  sources: MapSources,
): Promise<PackManifest> {
  return ensurePack(
    (hasDataFolder() ? fromDataFolder : fromAddresses)(city, sources),
  );
}

export function ensureNewYorkPack(): Promise<PackManifest> {
  return ensureCityPack(newYork, newYorkMapSources);
}
