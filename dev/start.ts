import {parseArgs} from 'node:util';
import {dataPath, hasDataFolder} from '../tools/dataFolder';
import {demoCity} from './demoTown';
import {serveSource, USUAL_RECORDING, type Scene} from './server';

const DESCRIPTIONS: Record<Scene, string> = {
  live: "Showing New York with the live feed and this browser's location.",
  'new-york': `Showing New York with the recorded feed ${USUAL_RECORDING}.
For live counts, run \`npm run dev:live\`.`,
  'demo-town': `Showing ${demoCity.name}, a made-up demo town, as there is no data folder at ${dataPath()}.
For the real New York, run \`npm run dev:live\`, which downloads its map.`,
};

async function start() {
  const {values} = parseArgs({
    options: {port: {type: 'string', default: '5173'}, live: {type: 'boolean'}},
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(
      `--port takes a number from 1 to 65535, not "${values.port}".`,
    );
  }
  const offlineScene = hasDataFolder() ? 'new-york' : 'demo-town';
  const scene = values.live ? 'live' : offlineScene;
  const url = await serveSource(scene, port);
  console.log(`\n${DESCRIPTIONS[scene]}\n\nDockluck is running at ${url}/\n`);
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
