import assert from 'node:assert/strict';
import {readFileSync, writeFileSync} from 'node:fs';
import type {City} from '../../src/core/city';

/** Where Metro can see it and git does not. */
export const GENERATED_ENTRY = 'packs/releaseCheck.js';

const PACK_IMPORT = "import * as newYorkPack from './packs/new-york';";

// An edited copy of index.js, so that all else that it imports is checked too.
function writeEntry(edits: Record<string, string>): string {
  let source = readFileSync('index.js', 'utf8');
  for (const [before, after] of Object.entries(edits)) {
    assert(source.includes(before), `index.js no longer has: ${before}`);
    source = source.replace(before, after);
  }
  writeFileSync(GENERATED_ENTRY, source.replaceAll("'./", "'../"));
  return GENERATED_ENTRY;
}

export function entryForCity(city: City): string {
  return writeEntry({
    [PACK_IMPORT]: PACK_IMPORT.replace('new-york', city.id),
    '(newYork,': `(${JSON.stringify(city)},`,
  });
}

export function entryWithoutPack(): string {
  return writeEntry({[PACK_IMPORT]: 'const newYorkPack = null;'});
}
