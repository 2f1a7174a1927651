import {existsSync} from 'node:fs';
import path from 'node:path';

/** A path in the folder of recorded feeds and map sources. */
export function dataPath(...parts: string[]): string {
  return path.resolve(process.env.DOCKLUCK_DATA || '../shared', ...parts);
}

export function hasDataFolder(): boolean {
  return existsSync(dataPath('map')) && existsSync(dataPath('feeds'));
}
