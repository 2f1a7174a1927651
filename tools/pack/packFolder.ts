import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import type {City} from '../../src/core/city';
import {
  hasCurrentFormat,
  readPack,
  type MapPack,
  type PackManifest,
} from '../../src/core/pack';

export const MANIFEST_FILE = 'manifest.json';
export const BUNDLE_ENTRY_FILE = 'index.js';

export function packFolder(cityId: string): string {
  return path.resolve(process.env.DOCKLUCK_PACKS || 'packs', cityId);
}

function readJson(cityId: string, file: string): unknown {
  return JSON.parse(readFileSync(path.join(packFolder(cityId), file), 'utf8'));
}

/** Null when it is missing or unreadable: either way the cure is to build. */
function readManifest(cityId: string): PackManifest | null {
  try {
    return readJson(cityId, MANIFEST_FILE) as PackManifest;
  } catch {
    return null;
  }
}

function coversCity(manifest: PackManifest, city: City): boolean {
  return isDeepStrictEqual({...manifest.bounds}, {...city.bounds});
}

function buildFirst(name: string, state: string): Error {
  return new Error(
    `The map pack of ${name} is ${state}. Run \`npm run map:build\`.`,
  );
}

export function assertPackIsCurrent(city: City): void {
  const manifest = readManifest(city.id);
  if (
    !manifest ||
    !existsSync(path.join(packFolder(city.id), BUNDLE_ENTRY_FILE))
  ) {
    throw buildFirst(city.name, 'missing');
  }
  if (!hasCurrentFormat(manifest) || !coversCity(manifest, city)) {
    throw buildFirst(city.name, 'outdated');
  }
}

/** Reads files synchronously, as a phone does. */
export function openPack(cityId: string): MapPack {
  const manifest = readManifest(cityId);
  if (!manifest) {
    throw buildFirst(cityId, 'missing');
  }
  return readPack(manifest, async file => readJson(cityId, file));
}
