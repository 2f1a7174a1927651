import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

const ROOT_FILES = ['App.tsx', 'app.json', 'package.json'];

/** The lock file marks what only development needs, however indirectly. */
function devOnlyFolders(): string[] {
  const {
    packages,
  }: {packages: Record<string, {dev?: boolean; devOptional?: boolean}>} =
    JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.entries(packages)
    .filter(([, {dev, devOptional}]) => dev || devOptional)
    .map(([folder]) => `${folder}/`);
}

/** Allows only the app, so dev/, test/, tools/, bench/ and its peers all fail. */
export function checkSources(sources: string[], entry: string, cityId: string) {
  const devOnly = devOnlyFolders();

  function belongs(source: string): boolean {
    if (source.startsWith('node_modules/')) {
      return !devOnly.some(folder => source.startsWith(folder));
    }
    return (
      source === entry ||
      ROOT_FILES.includes(source) ||
      source.startsWith(`packs/${cityId}/`) ||
      (source.startsWith('src/') && !source.includes('.test.'))
    );
  }

  const strays = sources.filter(source => !belongs(source));
  assert(!strays.length, `Not part of the app:\n${strays.join('\n')}`);
  for (const needed of [
    'App.tsx',
    'src/device/phoneServices.ts',
    `packs/${cityId}/index.js`,
  ]) {
    assert(sources.includes(needed), `The bundle lacks ${needed}`);
  }
}
