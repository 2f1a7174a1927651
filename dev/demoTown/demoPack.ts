import {createHash} from 'node:crypto';
import type {PackManifest} from '../../src/core/pack';
import {ensurePack} from '../../tools/pack';
import {demoCity} from './geography';
import {drawTown, sliceIntoTiles} from './townBasemap';
import {planTown} from './townPlan';

function identify(content: unknown): string {
  const hash = createHash('sha1').update(JSON.stringify(content));
  return `demo town ${hash.digest('hex')}`;
}

/** Builds the demo town's pack, unless the one on disk is of this same town. */
export function ensureDemoPack(): Promise<PackManifest> {
  const plan = planTown();
  const features = drawTown(plan);
  return ensurePack({
    city: demoCity,
    tiles: {id: identify(features), open: async () => sliceIntoTiles(features)},
    streets: {id: identify(plan.ways), open: async () => plan.ways},
  });
}
