// Runs src/core on the Hermes VM, which lacks APIs that Node and Chromium have.
import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {readPackFiles, runJitless, runOnHermes} from '../../bench/support';
import {demoFeedSource, ensureDemoPack} from '../../dev/demoTown';
import {gbfsFile, NOW_S} from '../feed/gbfs';
import type {Outcomes} from './job';
import type {TownFiles} from './town';

const JOB = path.join(__dirname, 'job.ts');

async function generateTown(): Promise<TownFiles> {
  const source = demoFeedSource();
  const feeds = source.fileNames.map(name => ({name, url: name}));
  const texts = source.fileNames.map(name => [
    name,
    JSON.stringify(source.read(name, NOW_S)),
  ]);
  return {
    pack: readPackFiles(await ensureDemoPack(), ['tiles', 'streets']),
    feed: {gbfs: gbfsFile({feeds}), ...Object.fromEntries(texts)},
    now: NOW_S * 1000,
  };
}

/** The engines' trigonometry may differ in its last bits. */
function rounded(result: unknown): unknown {
  return JSON.parse(JSON.stringify(result ?? null), (_, value) =>
    typeof value === 'number' && !Number.isInteger(value)
      ? Number(value.toFixed(6))
      : value,
  );
}

async function main() {
  const town = await generateTown();
  const [onHermes, onNode] = await Promise.all([
    runOnHermes<Outcomes>(JOB, town),
    runJitless<Outcomes>(JOB, town),
  ]);

  for (const [module, {checks, result}] of Object.entries(onHermes)) {
    for (const [name, actual, expected] of checks) {
      const title = `${module} ${name}`;
      assert.deepEqual({[title]: actual}, {[title]: expected});
    }
    assert.deepEqual(
      {[module]: rounded(result)},
      {[module]: rounded(onNode[module].result)},
    );
    console.log(`✓ ${module}: ${checks.map(([name]) => name).join(', ')}`);
  }

  for (const entry of readdirSync('src/core', {withFileTypes: true})) {
    assert.ok(
      !entry.isDirectory() || entry.name in onHermes,
      `src/core/${entry.name} has no exercise in test/hermes.`,
    );
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
