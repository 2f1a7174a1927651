import assert from 'node:assert/strict';
import {devDependencies} from '../../package.json';

const ROOT_FILES = ['App.tsx', 'app.json', 'package.json'];

/** Allows only the app, so dev/, test/, tools/, bench/ and its peers all fail. */
export function checkSources(sources: string[], entry: string, cityId: string) {
  function belongs(source: string): boolean {
    if (source.startsWith('node_modules/')) {
      return !Object.keys(devDependencies).some(name =>
        source.startsWith(`node_modules/${name}/`),
      );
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
