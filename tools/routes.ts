import {readFile} from 'node:fs/promises';
import {createStreets} from '../src/core/routing';
import {ensureNewYorkPack, openPack} from './pack';
import {readTrips, routeTrip} from './streets';

async function printRoutes(files: string[]): Promise<void> {
  if (files.length !== 1 || files[0].startsWith('-')) {
    throw new Error('Usage: npm run -s routes -- FILE.csv');
  }
  const rows = readTrips(await readFile(files[0]));
  const {cityId} = await ensureNewYorkPack();
  const streets = createStreets(openPack(cityId).streets);
  for (const row of rows) {
    const outcome = 'error' in row ? row : await routeTrip(streets, row);
    console.log(JSON.stringify(outcome));
  }
}

printRoutes(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
