import assert from 'node:assert/strict';
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {demoCity, ensureDemoPack} from '../../dev/demoTown';
import {newYork} from '../../src/configs/city';
import type {City} from '../../src/core/city';
import {hasDataFolder} from '../../tools/dataFolder';
import {ensureNewYorkPack, packFolder} from '../../tools/pack';
import {bundle, compile, type PhonePlatform} from './bundle';
import {entryForCity, entryWithoutPack, GENERATED_ENTRY} from './entry';
import {checkFonts} from './fonts';
import {checkNativeLibraries} from './nativeLibraries';
import {checkSources} from './sources';

const MAX_APP_MB = 6;

const scratch = mkdtempSync(path.join(tmpdir(), 'dockluck-release-'));
const inScratch = (name: string) => path.join(scratch, name);

async function checkBundle(platform: PhonePlatform, city: City) {
  const entry = city === newYork ? 'index.js' : entryForCity(city);
  const sources = await bundle(entry, platform, inScratch('whole.js'));
  checkSources(sources, entry, city.id);
  await bundle(entryWithoutPack(), platform, inScratch('app.js'));
  const [wholeMb, appMb] = await Promise.all([
    compile(inScratch('whole.js')),
    compile(inScratch('app.js')),
  ]);
  console.log(
    `${platform}: ${sources.length} source files, all the app's own or its libraries'. ` +
      `Bytecode ${appMb.toFixed(2)} MB, ${wholeMb.toFixed(2)} MB with ${city.name}'s pack.`,
  );
  assert(appMb <= MAX_APP_MB, `The bytecode is over ${MAX_APP_MB} MB`);
}

async function checkBadPacksAreRefused() {
  const refusal = (message: RegExp) =>
    assert.rejects(bundle('index.js', 'ios', inScratch('refused.js')), message);
  const demoPack = packFolder(demoCity.id);

  process.env.DOCKLUCK_PACKS = inScratch('packs');
  await refusal(/is missing. Run `npm run map:build`/);
  cpSync(demoPack, inScratch(`packs/${newYork.id}`), {recursive: true});
  await refusal(/is outdated. Run `npm run map:build`/);
  console.log("index.js does not bundle without New York's current pack.");
}

async function checkRelease() {
  checkFonts();
  const libraries = await checkNativeLibraries(scratch);
  console.log(`${libraries} native libraries are autolinked and pass codegen.`);

  await ensureDemoPack();
  const city = hasDataFolder() ? newYork : demoCity;
  if (city === newYork) {
    await ensureNewYorkPack();
  } else {
    console.log(
      'No data folder: checking a copy of index.js with the demo town.',
    );
  }
  await checkBundle('ios', city);
  await checkBundle('android', city);
  await checkBadPacksAreRefused();
}

checkRelease()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => {
    rmSync(scratch, {recursive: true});
    rmSync(GENERATED_ENTRY, {force: true});
  });
