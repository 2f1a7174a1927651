import {ensureDemoPack} from '../../dev/demoTown';
import {dataPath, hasDataFolder} from '../../tools/dataFolder';
import {ensureNewYorkPack} from '../../tools/pack';

/** Run once before a suite, so that no test spends its time building a pack. */
export async function ensurePacks(): Promise<void> {
  await ensureDemoPack();
  if (hasDataFolder()) {
    await ensureNewYorkPack();
  } else {
    console.log(
      `\nSkipping the tests on New York's data: there is no data folder at ${dataPath()}.`,
    );
  }
}
